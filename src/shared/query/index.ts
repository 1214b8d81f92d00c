export { createQueryClient, getRetryInterval, REFRESH_INTERVAL_MS } from './query-client';
export { createStoredQuery, type StoredQuery } from './stored-query';
export { useScreenQuery } from './use-screen-query';
