import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '@/shared/components';
import { useLocalization } from '@/shared/i18n';
import { useTheme } from '@/shared/theme';

import type { TimeOfDay, TimePickerProps } from '../types';
import { ignoreRejection } from './ignore-rejection';

// The picker works in UTC, because Hermes keeps a stale device zone until restart.
const PICKER_TIME_ZONE = 'UTC';

function toDate({ hour, minute }: TimeOfDay): Date {
  return new Date(Date.UTC(2000, 0, 1, hour, minute));
}

function toTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
}

function DialogTimePicker({ isOpen, value, onConfirm, onCancel }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      timeZoneName: PICKER_TIME_ZONE,
      value: toDate(value),
      onValueChange: (_event, date) => onConfirm(toTimeOfDay(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    if (!isOpen) return;
    openDialog();
    return () => ignoreRejection(DateTimePickerAndroid.dismiss('time'));
  }, [isOpen]);

  return null;
}

/** Mounted only while the sheet is visible, so each opening starts from `value`. */
function TimeWheel({ value, confirmLabel, onConfirm }: TimePickerProps): ReactElement {
  const { language } = useLocalization();
  const { scheme } = useTheme();
  const [draft, setDraft] = useState(value);

  return (
    <>
      <DateTimePicker
        mode="time"
        display="spinner"
        locale={language === 'tr' ? 'tr-TR' : 'en-GB'}
        themeVariant={scheme}
        timeZoneName={PICKER_TIME_ZONE}
        value={toDate(draft)}
        onValueChange={(_event, date) => setDraft(toTimeOfDay(date))}
        style={styles.wheel}
      />
      <Button label={confirmLabel} onPress={() => onConfirm(draft)} />
    </>
  );
}

function SheetTimePicker(props: TimePickerProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onCancel}>
      <TimeWheel {...props} />
    </Sheet>
  );
}

export const TimePicker = Platform.OS === 'android' ? DialogTimePicker : SheetTimePicker;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
