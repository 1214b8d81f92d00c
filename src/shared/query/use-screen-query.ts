import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** `useQuery` that refreshes only while its screen is visible, and at once when it becomes so. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, enabled: useIsFocused() && options.enabled });
}
