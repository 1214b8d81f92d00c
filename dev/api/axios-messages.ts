import {
  AxiosError,
  AxiosHeaders,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ApiRequest, ApiResponse } from './http';

export function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const [path = '', search] = (config.url ?? '').replace(/^https?:\/\/[^/]+/, '').split('?');
  const authorization = config.headers.get('Authorization');
  const ifNoneMatch = config.headers.get('If-None-Match');
  return {
    method: (config.method ?? 'GET').toUpperCase(),
    path,
    query: { ...(search && Object.fromEntries(new URLSearchParams(search))), ...config.params },
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: typeof authorization === 'string' ? authorization.replace(/^Bearer /, '') : null,
    ifNoneMatch: typeof ifNoneMatch === 'string' ? ifNoneMatch : null,
  };
}

/** Returns or throws as a built-in axios adapter does. Bodies are serialized, so none is shared. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  { status, body = '', headers }: ApiResponse,
): AxiosResponse {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const data = config.responseType === 'arraybuffer' ? new TextEncoder().encode(text).buffer : text;
  const response = { status, statusText: '', data, headers: new AxiosHeaders(headers), config };
  if (config.validateStatus?.(status) ?? true) return response;

  const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}
