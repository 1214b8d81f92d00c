import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTimer, useTimerState, type Plan } from '@/features/timer';
import { ConfirmSheet, Logo, PressableScale, Sheet, Text } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { createThemedStyles, useTheme } from '@/shared/theme';

import { getPlanName } from '../describe-plan';
import { usePresetService, useSelectedPlan } from '../hooks';
import { ModeList } from './mode-list';

/** Home's pill with the current mode, and the sheets that change it. */
export function ModeSwitcher(): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  const presetService = usePresetService();
  const timer = useTimer();
  const timerState = useTimerState();
  const selectedPlan = useSelectedPlan();
  const [openSheet, setOpenSheet] = useState<'modes' | 'confirmation' | null>(null);
  const [chosenPlan, setChosenPlan] = useState(selectedPlan);
  const onModesClosed = useRef<() => void>(undefined);
  const isIdle = timerState.status === 'idle';
  const currentPlan = isIdle ? selectedPlan : timerState.run.plan;
  const currentName = getPlanName(currentPlan, t);

  function closeModes(onClosed?: () => void): void {
    onModesClosed.current = onClosed;
    setOpenSheet(null);
  }

  function selectPlan({ preset }: Plan): void {
    presetService.selectPreset(preset?.id ?? null);
    closeModes();
  }

  function choosePlan(plan: Plan): void {
    setChosenPlan(plan);
    if (isIdle || plan.preset?.id === currentPlan.preset?.id) selectPlan(plan);
    else closeModes(() => setOpenSheet('confirmation'));
  }

  return (
    <>
      <PressableScale
        aria-label={t('presets.currentMode', { name: currentName })}
        style={styles.pill}
        onPress={() => setOpenSheet('modes')}
      >
        <View>
          <Logo size={26} />
        </View>
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {currentName}
        </Text>
        <View>
          <ChevronDown size={18} color={colors.text} />
        </View>
      </PressableScale>
      <Sheet
        isOpen={openSheet === 'modes'}
        title={t('presets.chooseMode')}
        onClose={() => closeModes()}
        onClosed={() => onModesClosed.current?.()}
      >
        <ModeList
          currentPlan={currentPlan}
          onChoose={choosePlan}
          onCreate={() =>
            closeModes(() => router.navigate(isIdle ? '/presets/new?select=true' : '/presets/new'))
          }
          onManage={() => closeModes(() => router.navigate('/presets'))}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'confirmation'}
        title={t('presets.switchTitle', { name: getPlanName(chosenPlan, t) })}
        message={t('presets.switchMessage')}
        confirmLabel={t('presets.switchConfirm')}
        icon={CircleStop}
        onConfirm={() => {
          timer.dispatch({ type: 'stop' });
          selectPlan(chosenPlan);
        }}
        onCancel={() => setOpenSheet(null)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.capsule,
    backgroundColor: colors.card,
  },
  name: { flexShrink: 1 },
}));
