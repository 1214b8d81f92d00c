export * from './interval';
export * from './local-date';
export * from './wall-clock';
