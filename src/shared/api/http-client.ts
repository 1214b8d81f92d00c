import { create, isCancel, type AxiosInstance } from 'axios';

import type { HttpTransport } from '@/shared/adapters/types';

import { toApiFailure, type ApiFailure } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  token?: string;
  /** Called after each request, with null on success. */
  onOutcome?(failure: ApiFailure | null): void;
}

export function createHttpClient(
  { baseUrl, adapter }: HttpTransport,
  { token, onOutcome }: HttpClientOptions = {},
): AxiosInstance {
  const client = create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(
    (response) => {
      onOutcome?.(null);
      return response;
    },
    (error: unknown) => {
      if (!isCancel(error)) onOutcome?.(toApiFailure(error));
      throw error;
    },
  );
  return client;
}
