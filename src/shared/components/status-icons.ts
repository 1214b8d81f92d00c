import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/shared/theme';

/** The icon that accompanies a message, so that color is never its only signal. */
export const STATUS_ICONS: Record<Tone, LucideIcon> = {
  success: CircleCheck,
  error: CircleAlert,
  warning: TriangleAlert,
  info: Info,
  neutral: Info,
  work: Info,
  shortBreak: Info,
  longBreak: Info,
  streak: Info,
};
