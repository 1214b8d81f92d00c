import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, useTheme } from '@/shared/theme';

import { PressableScale } from './pressable-scale';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 80;

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  /** Called once for a press, and repeatedly while the button is held. */
  onStep(): void;
}

export function StepButton({
  icon: Icon,
  label,
  isDisabled,
  onStep,
}: StepButtonProps): ReactElement {
  const { colors } = useTheme();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return undefined;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <PressableScale
      aria-label={label}
      haptic="selection"
      isDisabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon size={18} color={colors.text} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
