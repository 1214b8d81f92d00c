import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { ARTWORK_COLORS, type Colors } from '@/shared/theme';

import { Tomato } from './tomato';

/** Each scene is drawn in a 160 by 120 box, with round strokes 3.5 units wide by default. */
export const SCENES = {
  timer: (colors) => (
    <>
      <Path d="M72 10h16M80 10v9M113 27l5-5" stroke={colors.stem} strokeWidth={5} />
      <Circle cx={80} cy={64} r={41} fill={colors.card} stroke={colors.chartBar} strokeWidth={7} />
      <Path d="M80 23a41 41 0 0 1 35.5 61.5" stroke={colors.work} strokeWidth={7} />
      <Tomato x={80} y={66} scale={1.15} face="smiling" />
    </>
  ),
  statistics: (colors) => (
    <>
      <Rect x={29} y={84} width={28} height={22} rx={8} fill={colors.calendarLevel2} />
      <Rect x={64} y={70} width={28} height={36} rx={8} fill={colors.chartBar} />
      <Rect x={99} y={52} width={32} height={54} rx={8} fill={colors.calendarLevel3} />
      <Tomato x={43} y={74} scale={0.5} ripeness="unripe" face="asleep" />
      <Tomato x={78} y={57} scale={0.66} ripeness="ripening" face="smiling" />
      <Tomato x={115} y={34} scale={0.92} face="joyful" />
    </>
  ),
  calendar: (colors) => (
    <>
      <Rect x={32} y={22} width={84} height={80} rx={14} fill={colors.thumb} />
      <Path d="M32 44v-8a14 14 0 0 1 14-14h56a14 14 0 0 1 14 14v8Z" fill={colors.chartBar} />
      <Path d="M54 15v13M94 15v13" stroke={colors.stem} strokeWidth={5} />
      <Path d="M49 60h.1M66 60h.1M83 60h.1" stroke={colors.work} strokeWidth={11} />
      <Path d="M100 60h.1M49 82h.1M66 82h.1M83 82h.1" stroke={colors.chartBar} strokeWidth={11} />
      <Tomato x={115} y={90} scale={1} rotation={8} face="smiling" />
    </>
  ),
  friends: (colors) => (
    <>
      <Path d="M20 30C50 12 110 12 140 28M39 22v26M80 17v32M122 22v22" stroke={colors.stem} />
      <Path d="M97 18c0-10 9-15 18-13-1 9-8 14-18 13Z" fill={colors.stem} />
      <Tomato x={38} y={61} scale={0.76} rotation={-8} ripeness="unripe" face="smiling" />
      <Tomato x={123} y={59} scale={0.86} rotation={8} ripeness="ripening" face="smiling" />
      <Tomato x={80} y={76} scale={1.25} face="joyful" />
    </>
  ),
  notices: (colors) => (
    <>
      <Circle cx={64} cy={86} r={8} fill={colors.stem} />
      <Path d="M64 22v-7" stroke={colors.stem} strokeWidth={5} />
      <Path
        d="M64 22c-16 0-24 12-24 28 0 16-4 20-8 26-2 4 0 7 4 7h56c4 0 6-3 4-7-4-6-8-10-8-26 0-16-8-28-24-28Z"
        fill={ARTWORK_COLORS.ripening}
      />
      <Tomato x={107} y={88} scale={1} rotation={-12} face="asleep" />
      <Path d="M113 47h8l-8 9h8M126 28h11l-11 12h11" stroke={colors.longBreak} strokeWidth={2.5} />
    </>
  ),
  search: (colors) => (
    <>
      <Path d="M101 81l22 22" stroke={colors.stem} strokeWidth={10} />
      <Circle cx={74} cy={54} r={36} fill={colors.card} stroke={colors.stem} strokeWidth={6} />
      <Tomato x={74} y={56} scale={1.05} rotation={-8} ripeness="ripening" face="smiling" />
    </>
  ),
  offline: (colors) => (
    <>
      <Path
        d="M54 52a14 14 0 0 1-1-28 23 23 0 0 1 43-3 16 16 0 1 1 9 31Z"
        transform="translate(0 2)"
        fill={colors.toggleOff}
      />
      <Path
        d="M46 64l-3 8M117 63l-3 8M38 84l-3 8M124 82l-3 8"
        stroke={colors.longBreak}
        strokeWidth={3}
      />
      <Tomato x={80} y={88} scale={1.15} face="worried" />
    </>
  ),
  celebration: (colors) => (
    <>
      <Path d="M80 10v10M28 66l-9 2M122 28l7-7" stroke={ARTWORK_COLORS.ripening} />
      <Path d="M42 30l-7-7M133 64l9 2" stroke={colors.longBreak} />
      <Path d="M57 17h.1M137 45h.1M32 90h.1" stroke={colors.work} strokeWidth={6} />
      <Path d="M104 16h.1M25 44h.1M129 90h.1" stroke={ARTWORK_COLORS.unripe} strokeWidth={6} />
      <Path d="M50 72Q39 65 38 53M110 72q11-7 12-19" stroke={colors.stem} />
      <Tomato x={80} y={72} scale={1.55} face="joyful" />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactElement>;
