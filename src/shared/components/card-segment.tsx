import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/shared/theme';

import { Separator } from './row-group';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  hasSeparator?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like one `RowGroup`. */
export function CardSegment({
  isFirst,
  isLast,
  hasSeparator = true,
  style,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast ? styles.last : styles.seamless,
        style,
      ]}
    >
      {children}
      {hasSeparator && !isLast && <Separator />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  segment: {
    paddingHorizontal: spacing.lg - 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  // Covers the gap that rounding to pixels can leave between two absolutely positioned rows.
  seamless: { boxShadow: `0 1px 0 ${colors.card}` },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
