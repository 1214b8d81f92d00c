import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PHASE_TONES, type PhaseTone } from '@/features/timer';
import { motion, useTheme, type ToneColors } from '@/shared/theme';

interface ToneCrossFadeProps {
  tone: PhaseTone;
  renderLayer(colors: ToneColors): ReactNode;
}

/** Fills its parent with one decorative layer per phase, and fades to the layer of `tone`. */
export function ToneCrossFade({ tone, renderLayer }: ToneCrossFadeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <>
      {Object.values(PHASE_TONES).map((layerTone) => (
        <Layer key={layerTone} isVisible={layerTone === tone}>
          {renderLayer(tones[layerTone])}
        </Layer>
      ))}
    </>
  );
}

function Layer({ isVisible, children }: { isVisible: boolean; children: ReactNode }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: motion.slowMs }),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
