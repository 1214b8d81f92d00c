import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '@/features/timer';
import { IconChip, Logo, PressableScale, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { spacing, useTheme } from '@/shared/theme';

import { describePlan, getPlanName } from '../describe-plan';

interface ModeOptionProps {
  plan: Plan;
  isSelected: boolean;
  onPress(): void;
}

export function ModeOption({ plan, isSelected, onPress }: ModeOptionProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      style={styles.option}
      onPress={onPress}
    >
      {plan.preset ? <IconChip icon={Timer} tone="work" /> : <Logo size={36} />}
      <View style={styles.text}>
        <Text variant="label">{getPlanName(plan, t)}</Text>
        <Text variant="caption" color="textSecondary">
          {describePlan(plan, t)}
        </Text>
      </View>
      <Check size={20} strokeWidth={3} color={isSelected ? colors.work : 'transparent'} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
