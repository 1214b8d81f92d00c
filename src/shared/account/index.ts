export * from './account-scope';
export * from './hooks';
