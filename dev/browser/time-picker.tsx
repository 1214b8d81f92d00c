import { useState, type ReactElement } from 'react';

import type { TimePickerProps } from '@/shared/adapters/types';
import { Button, Sheet } from '@/shared/components';
import { padTwoDigits } from '@/shared/i18n';
import { fontFamilies, useTheme } from '@/shared/theme';

function TimeInput({ title, value, confirmLabel, onConfirm }: TimePickerProps): ReactElement {
  const { colors, radius, scheme } = useTheme();
  const [text, setText] = useState(`${padTwoDigits(value.hour)}:${padTwoDigits(value.minute)}`);
  const [hour = 0, minute = 0] = text.split(':').map(Number);

  return (
    <>
      <input
        type="time"
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: 16,
          border: 0,
          borderRadius: radius.field,
          background: colors.field,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: fontFamilies.bold,
          fontSize: 28,
        }}
      />
      <Button label={confirmLabel} isDisabled={!text} onPress={() => onConfirm({ hour, minute })} />
    </>
  );
}

export function BrowserTimePicker(props: TimePickerProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onCancel}>
      <TimeInput {...props} />
    </Sheet>
  );
}
