export { Api } from './api';
export { toApiFailure, type ApiFailure } from './api-error';
export { describeError, describeFailure } from './describe-failure';
export { createHttpClient } from './http-client';
export * from './schemas';
export type * from './types';
