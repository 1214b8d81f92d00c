import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  color: string;
  /** The center, as fractions of the parent's width and height. */
  centerX?: number;
  centerY?: number;
  /** The opacity at the center. */
  intensity?: number;
}

/** A radial glow that fills its parent; made for the `background` slot of `Screen`. */
export function Glow({
  color,
  centerX = 0.5,
  centerY = 0.3,
  intensity = 0.18,
}: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={intensity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={intensity * 0.4} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse
          cx={centerX * 100}
          cy={centerY * 100}
          rx={85}
          ry={40}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ glow: { pointerEvents: 'none' } });
