import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme';

import { PressableScale } from './pressable-scale';
import type { SelectionProps } from './selection';
import { HIGHLIGHT_INSET, SlidingHighlight } from './sliding-highlight';
import { Text } from './text';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  label,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const maxFontScale = options.length > 3 ? 1.1 : 1.4;

  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      <SlidingHighlight
        selectedIndex={selectedIndex}
        itemCount={options.length}
        style={styles.thumb}
      />
      {options.map((option, index) => (
        <PressableScale
          key={option.value}
          role="tab"
          aria-selected={index === selectedIndex}
          haptic="selection"
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant={index === selectedIndex ? 'bodyStrong' : 'label'}
            color={index === selectedIndex ? 'text' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale}
            style={styles.label}
          >
            {option.label}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes }) => ({
  control: {
    flexDirection: 'row',
    paddingHorizontal: HIGHLIGHT_INSET,
    borderRadius: radius.capsule,
    backgroundColor: colors.field,
  },
  thumb: { backgroundColor: colors.thumb, boxShadow: `0 1px 3px ${colors.shadow}` },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  label: { fontSize: 14 },
}));
