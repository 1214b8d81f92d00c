import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { HttpTransport } from '@/shared/adapters/types';
import type { ErrorCode } from '@/shared/api/types';

import { parseRequest, settleResponse } from '../api/axios-messages';
import { createErrorResponse, type ApiRequest } from '../api/http';

/** `refusal` answers every write with a 422; reads still work. */
export type TransportMode = 'online' | 'offline' | 'refusal';

/** `lostResponse` fails after the server has handled the request; the others never reach it. */
export type Fault = 'lostRequest' | 'lostResponse' | { status: number; code?: ErrorCode };

export interface LoggedRequest extends ApiRequest {
  /** The method and the path, such as `POST /sessions`. */
  route: string;
  /** Null while in flight, and when no response arrived. */
  status: number | null;
}

export interface FakeHttpTransport extends HttpTransport {
  adapter: AxiosAdapter;
  readonly requestLog: LoggedRequest[];
  setMode(mode: TransportMode): void;
  /** A latency of at least the request's `timeout` makes it time out. */
  setLatencyMs(latencyMs: number): void;
  /** Applies `fault` to the next `count` requests whose route starts with `routePrefix`. */
  injectFault(routePrefix: string, fault: Fault, count?: number): void;
  /** Chooses a fault for each request that has no injected one. */
  setFaultSelector(selector: (request: LoggedRequest) => Fault | null): void;
  clearFaults(): void;
}

export interface FakeHttpTransportOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  isConnected?: () => boolean;
}

/** Puts latency, outages and refusals between the app and the server behind `adapter`. */
export function createFakeHttpTransport(options: FakeHttpTransportOptions): FakeHttpTransport {
  const requestLog: LoggedRequest[] = [];
  let injections: { routePrefix: string; fault: Fault; count: number }[] = [];
  let selectFault: ((request: LoggedRequest) => Fault | null) | null = null;
  let currentMode: TransportMode = 'online';
  let currentLatencyMs = 0;

  function takeFault(request: LoggedRequest): Fault | null {
    if (currentMode === 'offline' || options.isConnected?.() === false) return 'lostRequest';
    if (currentMode === 'refusal' && request.method !== 'GET') return { status: 422 };
    const injection = injections.find(
      ({ routePrefix, count }) => count > 0 && request.route.startsWith(routePrefix),
    );
    if (!injection) return selectFault?.(request) ?? null;
    injection.count -= 1;
    return injection.fault;
  }

  async function waitForLatency(config: InternalAxiosRequestConfig): Promise<void> {
    const timeoutMs = config.timeout || Infinity;
    const delayMs = Math.min(currentLatencyMs, timeoutMs);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (delayMs === timeoutMs) {
      throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED, config);
    }
  }

  const sendRequest = async (
    config: InternalAxiosRequestConfig,
    fault: Fault | null,
  ): ReturnType<AxiosAdapter> => {
    if (currentLatencyMs > 0) await waitForLatency(config);
    if (fault === null) return options.adapter(config);
    if (typeof fault === 'object') {
      const response = createErrorResponse(fault.code ?? getDefaultCode(fault.status));
      return settleResponse(config, { ...response, status: fault.status });
    }
    if (fault === 'lostResponse') await Promise.allSettled([options.adapter(config)]);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };

  return {
    baseUrl: options.baseUrl,
    requestLog,
    async adapter(config) {
      const request = parseRequest(config);
      const route = `${request.method} ${request.path}`;
      const entry: LoggedRequest = { ...request, route, status: null };
      requestLog.push(entry);
      try {
        const response = await sendRequest(config, takeFault(entry));
        entry.status = response.status;
        return response;
      } catch (error) {
        if (error instanceof AxiosError) entry.status = error.response?.status ?? null;
        throw error;
      }
    },
    setMode(mode) {
      currentMode = mode;
    },
    setLatencyMs(latencyMs) {
      currentLatencyMs = latencyMs;
    },
    injectFault: (routePrefix, fault, count = 1) =>
      void injections.push({ routePrefix, fault, count }),
    setFaultSelector(selector) {
      selectFault = selector;
    },
    clearFaults() {
      injections = [];
      selectFault = null;
    },
  };
}

function getDefaultCode(status: number): ErrorCode {
  if (status === 401) return 'unauthorized';
  if (status === 429) return 'rate_limited';
  return status >= 500 ? 'unavailable' : 'invalid_field';
}
