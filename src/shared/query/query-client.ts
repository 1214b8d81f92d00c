import { QueryClient } from '@tanstack/react-query';

export const REFRESH_INTERVAL_MS = 15_000;

/**
 * Observed queries refresh every 15 seconds in the foreground. The next refresh is the retry, and
 * requests are sent whatever the device reports, since their outcome decides the offline state.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        refetchInterval: REFRESH_INTERVAL_MS,
        // `startAccountScope` invalidates every query on foreground.
        refetchOnWindowFocus: false,
        retry: false,
        networkMode: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** The `refetchInterval` of a query that is not polled: it repeats only while it is failing. */
export function getRetryInterval(query: { state: { error: unknown } }): number | false {
  return query.state.error ? REFRESH_INTERVAL_MS : false;
}
