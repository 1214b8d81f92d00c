import type { KeyValueStorage } from '@/shared/adapters/types';

import type { World } from './world';

const MAX_WRITE_LATENCY_MS = 40;

export interface StorageOwner {
  isAlive(): boolean;
  isDiskFull(): boolean;
  kill(): void;
}

/** One process's access to `disk`. A write takes time, can fail, and can be the process's last. */
export function createFaultyStorage(
  world: World,
  disk: KeyValueStorage,
  owner: StorageOwner,
): KeyValueStorage {
  const { random, scheduler, counts } = world;

  function chooseKill(): 'before' | 'after' | null {
    if (!world.faultRates) return null;
    const { killPoint } = world.options;
    const writeIndex = counts.get('storage writes') ?? 0;
    counts.add('storage writes');
    if (killPoint?.writeIndex === writeIndex) return killPoint.isAfterEffect ? 'after' : 'before';
    return random.hasChance(world.faultRates.kill) ? random.pickItem(['before', 'after']) : null;
  }

  function scheduleWrite(applyWrite: () => Promise<void>): Promise<void> {
    return new Promise((resolve, reject) =>
      scheduler.scheduleIo(random.getInteger(1, MAX_WRITE_LATENCY_MS), async () => {
        if (!owner.isAlive()) return;
        const kill = chooseKill();
        if (kill) {
          counts.add(`kills ${kill} a write`);
          if (kill === 'after') await applyWrite();
          owner.kill();
        } else if (owner.isDiskFull() || random.hasChance(world.faultRates?.failedWrite ?? 0)) {
          counts.add('failed writes');
          reject(new Error('The simulated disk refused the write.'));
        } else {
          resolve(await applyWrite());
        }
      }),
    );
  }

  return {
    getItemsByPrefix: disk.getItemsByPrefix,
    setItem: (key, value) => scheduleWrite(() => disk.setItem(key, value)),
    removeItems: (keys) => scheduleWrite(() => disk.removeItems(keys)),
  };
}
