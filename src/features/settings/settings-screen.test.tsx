import { act, fireEvent, screen } from '@testing-library/react-native';

import type { NotificationPermission } from '@/shared/adapters';

import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import { advanceTime, createSignedInDevice, renderApp } from '../../../dev/testing/render-app';

async function renderSettings(permission: NotificationPermission = 'granted') {
  const device = createSignedInDevice();
  device.adapters.notifications.setPermission(permission);
  const app = await renderApp(device, '/settings');
  await advanceTime(100);
  return { ...device, app };
}

function getToggleStates() {
  return screen.getAllByRole('switch').map(({ props }) => props.accessibilityState.checked);
}

test('keeps every toggle and the theme across a restart', async () => {
  const device = await renderSettings();
  const expectedStates = getToggleStates().map((isChecked) => !isChecked);
  screen.getAllByRole('switch').forEach((toggle) => fireEvent.press(toggle));
  await pressAndSettle('Dark', 'tab');
  device.app.kill();

  await renderApp(device, '/settings');

  expect(getToggleStates()).toEqual(expectedStates);
  expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
});

test('schedules the reminder at the picked time', async () => {
  const { adapters } = await renderSettings();
  await pressAndSettle('Focus reminder', 'switch');
  await pressAndSettle(/Reminder time/);

  act(() => adapters.timePicker.confirm({ hour: 7, minute: 5 }));
  await advanceTime(100);

  expect(screen.getByText('Every day at 07:05')).toBeOnTheScreen();
  expect(adapters.notifications.getScheduled()).toMatchObject([
    { kind: 'reminder', trigger: { hour: 7, minute: 5 } },
  ]);
});

describe('with permission denied', () => {
  test('opens the system settings', async () => {
    const { adapters } = await renderSettings('denied');

    await pressAndSettle('Open settings');

    expect(adapters.notifications.state.settingsOpenCount).toBe(1);
  });

  test('clears the warning on returning with permission', async () => {
    const { adapters } = await renderSettings('denied');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    act(() => adapters.lifecycle.setForeground(false));
    adapters.notifications.setPermission('granted');
    act(() => adapters.lifecycle.setForeground(true));
    await advanceTime(100);

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('with permission undetermined', () => {
  test('offers to turn notifications on', async () => {
    const { adapters } = await renderSettings('undetermined');

    await pressAndSettle('Turn on');

    expect(adapters.notifications.state.permission).toBe('granted');
    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });

  test('requests it when an alert is turned on, and schedules that alert', async () => {
    const { adapters } = await renderSettings('undetermined');

    await pressAndSettle('Focus reminder', 'switch');

    expect(adapters.notifications.state.promptCount).toBe(1);
    expect(adapters.notifications.getScheduled()).toMatchObject([{ kind: 'reminder' }]);
  });

  test('schedules an alert that was already on once permission is granted', async () => {
    const device = await renderSettings();
    await pressAndSettle('Focus reminder', 'switch');
    device.app.kill();
    device.adapters.notifications.setPermission('undetermined');
    await renderApp(device, '/settings');

    await pressAndSettle('Turn on');

    expect(device.adapters.notifications.getScheduled()).toMatchObject([{ kind: 'reminder' }]);
  });

  test('does not request it when an alert is turned off', async () => {
    const { adapters } = await renderSettings('undetermined');

    await pressAndSettle('Break alerts', 'switch');

    expect(adapters.notifications.state.promptCount).toBe(0);
  });

  test('shows the warning when the request is declined', async () => {
    const { adapters } = await renderSettings('undetermined');
    adapters.notifications.setPromptAnswer('denied');

    await pressAndSettle('Turn on');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});
