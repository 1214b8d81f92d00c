export { expect } from '@playwright/test';

export type { TestUser } from '../../dev/api';
export { START_TIME } from '../../dev/testing/start-time';
export { createUsername } from './backend';
export { test } from './fixtures';
export type { Phone } from './phone';
export { pressButton } from './press-button';
export { defineScene, type SceneContext } from './scenes';
