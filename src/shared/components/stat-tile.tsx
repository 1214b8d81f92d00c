import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '@/shared/theme';

import { Card } from './card';
import { IconChip } from './icon-chip';
import { Text } from './text';

/** Below this window width, divided by the font scale, the chip moves above the text. */
const MIN_WIDTH_FOR_INLINE_CHIP = 370;
const MAX_FONT_SCALE_FOR_TWO_COLUMNS = 1.4;

interface StatTileProps {
  icon: LucideIcon;
  tone: Tone;
  value: string;
  label: string;
}

/** One cell of a `TileGrid`. */
export function StatTile({ icon, tone, value, label }: StatTileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isFullWidth = fontScale > MAX_FONT_SCALE_FOR_TWO_COLUMNS;
  const isInline = isFullWidth || width / fontScale >= MIN_WIDTH_FOR_INLINE_CHIP;

  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isInline && styles.inline, isFullWidth && styles.fullWidth]}
    >
      <IconChip icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="headline">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
    </Card>
  );
}

/** Lays `StatTile`s out in two columns, or in one with large text. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 10, paddingLeft: spacing.md, paddingRight: 6 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  fullWidth: { flexBasis: '100%' },
  text: { flexShrink: 1 },
});
