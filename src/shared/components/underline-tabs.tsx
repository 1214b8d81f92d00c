import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme';

import { PressableScale } from './pressable-scale';
import type { SelectionProps } from './selection';
import { Text } from './text';

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
  label,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
            {isSelected && <View style={styles.underline} />}
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  tabs: {
    flexDirection: 'row',
    gap: spacing.xl,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  tab: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 3,
    borderRadius: radius.capsule,
    backgroundColor: colors.work,
  },
}));
