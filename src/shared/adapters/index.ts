export { AdaptersContext, useAdapters } from './context';
export type * from './types';
