import 'react-native-gesture-handler/jestSetup';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/shared/theme';

import { createFakeAdapters } from '../../../../dev/fakes';
import { AdaptersContext } from '../context';
import { TimePicker } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeTimeWheel',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function getNativePickerProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : screen.UNSAFE_getByProps({ mode: 'time' }).props;
}

test('shows the given time and confirms the chosen one, in any device zone', async () => {
  jest.useFakeTimers();
  const onConfirm = jest.fn();
  const props = { title: 'Reminder', confirmLabel: 'Done', onConfirm, onCancel: jest.fn() };
  render(
    <AdaptersContext value={createFakeAdapters()}>
      <SafeAreaProvider initialMetrics={metrics}>
        <ThemeProvider preference="light">
          <TimePicker {...props} isOpen value={{ hour: 9, minute: 5 }} />
        </ThemeProvider>
      </SafeAreaProvider>
    </AdaptersContext>,
  );
  const { value, timeZoneName, onValueChange } = getNativePickerProps();

  await act(async () => onValueChange({}, new Date('2000-01-01T21:30:00Z')));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect([timeZoneName, value.toISOString()]).toEqual(['UTC', '2000-01-01T09:05:00.000Z']);
  expect(onConfirm.mock.calls).toEqual([[{ hour: 21, minute: 30 }]]);
});
