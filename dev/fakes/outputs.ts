import type { FileCache, Haptics, ScreenLock, Sharing, SoundPlayer } from '@/shared/adapters/types';

export interface FakeSound extends SoundPlayer {
  getChimeCount(): number;
}

export interface FakeHaptics extends Haptics {
  readonly triggeredKinds: Parameters<Haptics['trigger']>[0][];
}

export interface FakeScreenLock extends ScreenLock {
  isKeptAwake(): boolean;
}

export interface FakeSharing extends Sharing {
  readonly sharedTexts: string[];
  readonly sharedFiles: { fileName: string; text: string }[];
}

export interface FakeFileCache extends FileCache {
  isCleared(): boolean;
}

export function createFakeSound(): FakeSound {
  let chimeCount = 0;
  return {
    playChime() {
      chimeCount += 1;
    },
    getChimeCount: () => chimeCount,
  };
}

export function createFakeHaptics(): FakeHaptics {
  const triggeredKinds: FakeHaptics['triggeredKinds'] = [];
  return { triggeredKinds, trigger: (kind) => void triggeredKinds.push(kind) };
}

export function createFakeScreenLock(): FakeScreenLock {
  let isKeptAwake = false;
  return {
    setKeepAwake(isEnabled) {
      isKeptAwake = isEnabled;
    },
    isKeptAwake: () => isKeptAwake,
  };
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: FakeSharing['sharedFiles'] = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareCsv(fileName, content) {
      sharedFiles.push({ fileName, text: new TextDecoder().decode(new Uint8Array(content)) });
    },
  };
}

export function createFakeFileCache(): FakeFileCache {
  let isCleared = false;
  return {
    async clear() {
      isCleared = true;
    },
    isCleared: () => isCleared,
  };
}
