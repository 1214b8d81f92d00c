import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenLock } from '../types';
import { ignoreRejection } from './ignore-rejection';

const KEEP_AWAKE_TAG = 'timer';

export const deviceScreenLock: ScreenLock = {
  setKeepAwake: (isEnabled) =>
    ignoreRejection(
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    ),
};
