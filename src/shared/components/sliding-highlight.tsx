import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion, radius, spacing } from '@/shared/theme';

/** The padding that the parent must have around its row of equally wide items. */
export const HIGHLIGHT_INSET = spacing.xs;

interface SlidingHighlightProps {
  selectedIndex: number;
  itemCount: number;
  style: StyleProp<ViewStyle>;
}

export function SlidingHighlight({
  selectedIndex,
  itemCount,
  style,
}: SlidingHighlightProps): ReactElement {
  const position = useSharedValue(selectedIndex);

  useEffect(() => {
    position.set(withSpring(selectedIndex, motion.spring));
  }, [position, selectedIndex]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));

  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.highlight, { width: `${100 / itemCount}%` }, style, animatedStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', inset: HIGHLIGHT_INSET, pointerEvents: 'none' },
  highlight: { height: '100%', borderRadius: radius.capsule },
});
