import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { SoundPlayer } from '../types';
import { ignoreRejection } from './ignore-rejection';

export const CHIME_ASSET: number = require('../../../../assets/chime.wav');

async function loadPlayer(): Promise<AudioPlayer> {
  // iOS throws when `playsInSilentMode: false` is combined with `duckOthers`.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  return createAudioPlayer(CHIME_ASSET);
}

export function createSoundPlayer(): SoundPlayer {
  let playerPromise: Promise<AudioPlayer> | undefined;

  async function playFromStart(): Promise<void> {
    const player = await (playerPromise ??= loadPlayer());
    if (player.currentTime > 0) await player.seekTo(0);
    player.play();
  }

  return { playChime: () => ignoreRejection(playFromStart()) };
}
