import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PresetFields } from '@/shared/api';
import { Row, Stepper } from '@/shared/components';
import { useLocalization, type MessageKey } from '@/shared/i18n';
import type { Tone } from '@/shared/theme';

import { FIELD_RANGES, type NumberFieldName } from '../preset-fields';

/** In a narrower window, the icon would push the stepper to a second line. */
const MIN_WIDTH_FOR_ICON = 360;

interface FieldOptions {
  icon: LucideIcon;
  tone: Tone;
  step: number;
  unitKey?: MessageKey;
}

const FIELD_OPTIONS: Record<NumberFieldName, FieldOptions> = {
  workMin: { icon: Timer, tone: 'work', step: 5, unitKey: 'units.minuteUnit' },
  breakMin: { icon: Coffee, tone: 'shortBreak', step: 1, unitKey: 'units.minuteUnit' },
  longBreakMin: { icon: Moon, tone: 'longBreak', step: 5, unitKey: 'units.minuteUnit' },
  longEvery: { icon: Repeat, tone: 'longBreak', step: 1, unitKey: 'presets.blockUnit' },
  rounds: { icon: Target, tone: 'streak', step: 1 },
};

interface NumberFieldRowProps {
  name: NumberFieldName;
  control: Control<PresetFields>;
}

export function NumberFieldRow({ name, control }: NumberFieldRowProps): ReactElement {
  const { t } = useLocalization();
  const { width } = useWindowDimensions();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ name, control });
  const { icon, tone, step, unitKey } = FIELD_OPTIONS[name];
  const label = t(`presets.${name}`);

  return (
    <Row
      title={label}
      icon={width >= MIN_WIDTH_FOR_ICON ? icon : undefined}
      tone={tone}
      error={fieldState.invalid ? t('presets.rangeError', FIELD_RANGES[name]) : undefined}
      trailing={
        <View style={styles.stepper}>
          <Stepper
            {...FIELD_RANGES[name]}
            ref={ref}
            label={label}
            value={field.value}
            step={step}
            unit={unitKey && t(unitKey, { count: field.value || 0 })}
            hasError={fieldState.invalid}
            onChange={field.onChange}
            onBlur={field.onBlur}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ stepper: { minWidth: 146 } });
