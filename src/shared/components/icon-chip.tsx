import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type Tone } from '@/shared/theme';

interface IconChipProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function IconChip({ icon: Icon, tone, size = 36 }: IconChipProps): ReactElement {
  const { color, tint } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size / 3,
        backgroundColor: tint,
      }}
    >
      <Icon size={size / 2} color={color} />
    </View>
  );
}
