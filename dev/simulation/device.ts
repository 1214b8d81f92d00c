import type { Plan } from '@/features/timer';
import type { AccountRuntime } from '@/runtime/account-runtime';
import { startAppRuntime, type AppRuntime } from '@/runtime/app-runtime';
import type { Session } from '@/shared/api';

import { createFakeAdapters, createFakeClock, type FakeAdapters } from '../fakes';
import { DeviceModel } from './device-model';
import { createFaultyNetwork } from './faulty-network';
import { createFaultyStorage } from './faulty-storage';
import { TimerModel } from './model/timer-model';
import { createDeviceUuid, toSessionKey } from './session-keys';
import type { World } from './world';

export type TimerCommand =
  { type: 'start'; plan: Plan } | { type: 'pause' | 'resume' | 'skip' | 'stop' };

/** A phone that runs the real app. Each input goes to the app and to the model. */
export class Device {
  /** The state that outlives a process: disk, token, clock, zone and connection. */
  readonly phone: FakeAdapters;
  readonly model: DeviceModel;
  runtime: AppRuntime | null = null;
  isDiskFull = false;
  private process: { isAlive: boolean } = { isAlive: false };

  constructor(
    private readonly world: World,
    readonly index: number,
    token: string,
  ) {
    this.phone = createFakeAdapters({ token, clock: createFakeClock(() => world.scheduler.nowMs) });
    const timerModel = new TimerModel({
      index,
      getClockSec: () => Math.floor(this.phone.clock.getTimeMs() / 1000),
      getTimeZone: this.phone.locale.getTimeZone,
    });
    this.model = new DeviceModel(timerModel, world.model);
  }

  /** Null while the app is closed or signed out. */
  get account(): AccountRuntime | null {
    return this.runtime?.store.getState().account ?? null;
  }

  get isAttended(): boolean {
    return this.account !== null && this.phone.lifecycle.isForeground();
  }

  /** Launches the app, or brings it to the foreground. */
  async openApp(): Promise<void> {
    if (this.runtime) return this.setForeground(true);
    const { world, phone } = this;
    const process = (this.process = { isAlive: true });
    const owner = {
      isAlive: () => process.isAlive,
      isConnected: phone.network.isConnected,
      isDiskFull: () => this.isDiskFull,
      kill: () => this.killApp(),
    };
    const storage = createFaultyStorage(world, phone.storage, owner);
    const adapters = {
      ...phone,
      storage: world.options.wrapStorage?.(storage) ?? storage,
      http: { baseUrl: world.backend.url, adapter: createFaultyNetwork(world, owner) },
      createUuid: () => createDeviceUuid(this.index),
    };
    phone.lifecycle.setForeground(true);
    this.runtime = await startAppRuntime(adapters, () => world.log('an account switch failed'));
    this.runtime.store.subscribe(() => this.reopenModel());
    this.reopenModel();
  }

  killApp(): void {
    if (!this.runtime) return;
    this.world.log(`device ${this.index} is killed`);
    // The process loses its storage and network first, so stopping it has no effect outside.
    this.process.isAlive = false;
    this.runtime.stop();
    this.runtime = null;
    this.model.rollBack(this.phone.storage.writeLog);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.phone.lifecycle.isForeground()) return;
    if (this.account) this.model.applyEvent({ type: isForeground ? 'reopen' : 'tick' });
    this.phone.lifecycle.setForeground(isForeground);
  }

  sendCommand(command: TimerCommand): void {
    if (!this.account) return;
    this.model.applyEvent(command);
    this.account.timer.dispatch(command);
  }

  deleteSession(session: Session): void {
    if (!this.account) return;
    const key = toSessionKey(session);
    this.world.deletedKeysById.set(session.id, key);
    this.model.recordDeletion(session.id, key);
    this.account.history.deleteSession(session);
  }

  /** Starts a sign-in if the app shows its sign-in screen. A fault can make it fail. */
  async signIn(): Promise<void> {
    const auth = this.runtime?.auth;
    if (!auth || auth.store.getState().credentials) return;
    const { email, backend, counts } = this.world;
    const code = await backend.requestCode(email);
    auth.verifyCode(email, code).then(
      () => counts.add('sign-ins after a 401'),
      () => this.world.log(`device ${this.index} failed to sign in`),
    );
  }

  private reopenModel(): void {
    this.world.log(`device ${this.index} is signed ${this.account ? 'in' : 'out'}`);
    if (!this.account) return;
    this.model.timer.restoreState(this.model.timer.state);
    this.model.applyEvent({ type: 'reopen' });
  }
}
