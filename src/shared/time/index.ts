export * from './interval';
export * from './local-date';
export * from './period-start';
export * from './wall-clock';
