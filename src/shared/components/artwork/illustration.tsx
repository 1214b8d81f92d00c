import type { ReactElement } from 'react';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '@/shared/theme';

import { SCENES } from './scenes';

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  /** The height is three quarters of it. */
  width?: number;
}

export function Illustration({ name, width = 176 }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={width} height={width * 0.75} viewBox="0 0 160 120">
      <Circle cx={80} cy={61} r={57} fill={colors.workTint} />
      <G fill="none" strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
        {SCENES[name](colors)}
      </G>
    </Svg>
  );
}
