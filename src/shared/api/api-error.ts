import { isAxiosError } from 'axios';

import type { ApiSchemas } from './types';

/**
 * - `unreachable`: no response (a network error or a timeout).
 * - `transient`: a response that a later retry can change (408, 429, 5xx, `clock_ahead`).
 * - `unauthorized`: 401.
 * - `refused`: any other 4xx.
 */
export type FailureKind = 'unreachable' | 'transient' | 'unauthorized' | 'refused';

export interface ApiFailure {
  kind: FailureKind;
  /** An `ErrorCode`, a code from a newer server, or `unreachable`. */
  code: string;
  message: string;
  field?: string;
  retryAfterSec?: number;
}

function classifyResponse(status: number, code: string): FailureKind {
  if (status === 401) return 'unauthorized';
  const isTransient = status >= 500 || status === 408 || status === 429 || code === 'clock_ahead';
  return isTransient ? 'transient' : 'refused';
}

/** Describes any rejection of an API call. An unexpected error is transient, so no data is lost. */
export function toApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<ApiSchemas['Error']> | null>(error)) {
    return { kind: 'transient', code: 'internal', message: String(error) };
  }
  if (!error.response) return { kind: 'unreachable', code: 'unreachable', message: error.message };
  const { status, data, headers } = error.response;
  const detail = data?.error;
  const code = detail?.code ?? 'unavailable';
  return {
    kind: classifyResponse(status, code),
    code,
    message: detail?.message ?? error.message,
    field: detail?.field,
    retryAfterSec: Number(headers['retry-after']) || undefined,
  };
}
