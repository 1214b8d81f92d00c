import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { settleResponse } from '../api/axios-messages';
import { createErrorResponse } from '../api/http';
import { toSessionKey } from './session-keys';
import type { World } from './world';

const MAX_LATENCY_MS = 200;
/** Above the client's timeout, so a request can arrive after its retry. */
export const MAX_DELAY_MS = 25_000;

const FAULTS = [
  'lost requests',
  'lost responses',
  'delayed requests',
  'delayed responses',
  'duplicated requests',
  '5xx before the commit',
  '5xx after the commit',
] as const;

export interface NetworkOwner {
  isAlive(): boolean;
  isConnected(): boolean;
}

type Outcome = ReturnType<AxiosAdapter>;

/** Delivers a request now, and tells the model what the server accepted. */
async function deliverRequest(world: World, config: InternalAxiosRequestConfig): Outcome {
  const { backend, scheduler, model, counts } = world;
  counts.add('requests');
  await backend.controls.setClock(scheduler.nowMs);
  const response = await backend.adapter({ ...config, proxy: false });
  const [, resource, sessionId = ''] = (config.url ?? '').split('/');
  if (resource !== 'sessions') return response;
  if (config.method === 'post') model.recordUpload(toSessionKey(JSON.parse(config.data)));
  const deletedKey = world.deletedKeysById.get(sessionId);
  if (config.method === 'delete' && deletedKey) model.recordServerDeletion(deletedKey);
  return response;
}

/** One process's network. A request that has left still arrives after its process is killed. */
export function createFaultyNetwork(world: World, owner: NetworkOwner): AxiosAdapter {
  const { random, scheduler, counts } = world;
  const getDelayMs = (isDelayed: boolean): number =>
    random.getInteger(1, isDelayed ? MAX_DELAY_MS : MAX_LATENCY_MS);

  return (config) =>
    new Promise((resolve) => {
      if (!owner.isAlive()) return;
      let isSettled = false;
      const deadlineMs = scheduler.nowMs + (config.timeout ?? Infinity);
      const failRequest = (): Outcome =>
        Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
      const createServerError = async (): Outcome =>
        settleResponse(config, createErrorResponse(random.pickItem(['internal', 'unavailable'])));

      function respond(delayMs: number, getOutcome: () => Outcome): void {
        const untilTimeoutMs = deadlineMs - scheduler.nowMs;
        scheduler.scheduleIo(Math.min(delayMs, untilTimeoutMs), () => {
          if (isSettled || !owner.isAlive()) return;
          isSettled = true;
          resolve(delayMs < untilTimeoutMs && owner.isConnected() ? getOutcome() : failRequest());
        });
      }

      if (!owner.isConnected()) return respond(1, failRequest);
      const fault = random.hasChance(world.faultRates?.request ?? 0)
        ? random.pickItem(FAULTS)
        : null;
      if (fault) counts.add(fault);
      if (fault === 'lost requests') return respond(getDelayMs(true), failRequest);
      if (fault === '5xx before the commit') return respond(getDelayMs(false), createServerError);
      if (fault === 'duplicated requests') {
        scheduler.scheduleIo(getDelayMs(true), () =>
          Promise.allSettled([deliverRequest(world, config)]),
        );
      }

      const requestDelayMs = getDelayMs(fault === 'delayed requests');
      if (scheduler.nowMs + requestDelayMs >= deadlineMs) respond(Infinity, failRequest);
      scheduler.scheduleIo(requestDelayMs, async () => {
        const outcome = deliverRequest(world, config);
        await Promise.allSettled([outcome]);
        world.log(`${config.method} ${config.url} arrives; fault: ${fault ?? 'none'}`);
        if (fault === 'lost responses') respond(getDelayMs(true), failRequest);
        else if (fault === '5xx after the commit') respond(getDelayMs(false), createServerError);
        else respond(getDelayMs(fault === 'delayed responses'), () => outcome);
      });
    });
}
