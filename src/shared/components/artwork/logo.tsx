import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/shared/theme';

import { Tomato } from './tomato';

/** The drawing of assets/logo.svg, in the theme's colors. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" fill="none">
      <Path
        d="M5 10C30 4 66 10 70 46M14 9v10M39 11v15"
        stroke={colors.stem}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Tomato x={14} y={28} scale={0.475} ripeness="unripe" />
      <Tomato x={39} y={40} scale={0.65} ripeness="ripening" />
      <Tomato x={70} y={69} scale={1.075} />
    </Svg>
  );
}
