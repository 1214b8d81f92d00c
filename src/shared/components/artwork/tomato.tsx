import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { ARTWORK_COLORS, useTheme } from '@/shared/theme';

const CALYX = 'M0-23 4-20 13-20 7-15 10-8 2-13-1-6-4-13-12-10-8-16-13-20-4-20Z';

/** Strokes for the eyes and the mouth. A very short stroke with round caps draws an open eye. */
const FACES = {
  smiling: { eyes: 'M-7 1v1.5M7 1v1.5', eyeWidth: 3.4, mouth: 'M-4 7q4 4.5 8 0' },
  joyful: { eyes: 'M-10 2q3-4 6 0M4 2q3-4 6 0', eyeWidth: 2, mouth: 'M-5 7q5 6 10 0' },
  asleep: { eyes: 'M-10 1q3 3.5 6 0M4 1q3 3.5 6 0', eyeWidth: 2, mouth: 'M-1.5 9h3' },
  worried: { eyes: 'M-7 1v1.5M7 1v1.5', eyeWidth: 3.4, mouth: 'M-3.5 10q3.5-3 7 0' },
};

interface TomatoProps {
  /** The center, in the parent's coordinates. At scale 1 the body is 43 by 39 units. */
  x: number;
  y: number;
  scale: number;
  rotation?: number;
  ripeness?: 'unripe' | 'ripening' | 'ripe';
  face?: keyof typeof FACES;
}

export function Tomato({
  x,
  y,
  scale,
  rotation = 0,
  ripeness = 'ripe',
  face,
}: TomatoProps): ReactElement {
  const { colors } = useTheme();
  const fill = ripeness === 'ripe' ? colors.work : ARTWORK_COLORS[ripeness];
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>
      <Ellipse rx={21.5} ry={19.5} fill={fill} />
      <Path
        d={CALYX}
        fill={colors.stem}
        stroke={colors.stem}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {face && (
        <G fill="none" stroke={ARTWORK_COLORS.face} strokeLinecap="round">
          <Path d={FACES[face].eyes} strokeWidth={FACES[face].eyeWidth} />
          <Path d={FACES[face].mouth} strokeWidth={2} />
          <G fill={ARTWORK_COLORS.highlight} fillOpacity={0.3} stroke="none">
            <Circle cx={-13} cy={7} r={3} />
            <Circle cx={13} cy={7} r={3} />
          </G>
        </G>
      )}
    </G>
  );
}
