import * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '../types';
import { ignoreRejection } from './ignore-rejection';

const effects: Record<Parameters<Haptics['trigger']>[0], () => Promise<void>> = {
  press: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = { trigger: (kind) => ignoreRejection(effects[kind]()) };
