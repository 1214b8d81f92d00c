import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import { buildPreset } from '../../../dev/testing/presets';
import {
  advanceTime,
  createSignedInDevice,
  passMinutes,
  renderApp,
} from '../../../dev/testing/render-app';
import { typeText } from '../../../dev/testing/user-input';

// The router's testing library installs this mock, which lacks what the reorderable list calls.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useAnimatedRef: () => () => undefined,
  useComposedEventHandler: () => undefined,
}));

const SHEET_EXIT_MS = 300;

let device;
let app;

async function openApp(presets = [], path = '/') {
  device = createSignedInDevice();
  device.adapters.notifications.setPermission('granted');
  presets.forEach((fields) => device.api.send(device.user, 'POST /presets', buildPreset(fields)));
  app = await renderApp(device);
  act(() => router.navigate(path));
  await advanceTime(0);
}

/** Presses a control that closes its sheet, and waits until the sheet is gone. */
async function pressInSheet(name, role = 'button') {
  await pressAndSettle(name, role);
  await advanceTime(SHEET_EXIT_MS);
}

async function chooseMode(name) {
  await pressAndSettle(/^Mode: /);
  await pressInSheet(name, 'radio');
}

function listServerPresets() {
  return device.api.send(device.user, 'GET /presets').presets;
}

describe('the list', () => {
  test('leads from its empty state to a new preset', async () => {
    await openApp([], '/presets');
    expect(screen.getByText('No custom sessions yet')).toBeOnTheScreen();
    await pressAndSettle('Create');
    await typeText('Name', ' Thesis ');
    await pressAndSettle('Save');
    expect(app.getPathname()).toBe('/presets');
    expect(screen.getByText('Thesis')).toBeOnTheScreen();
  });

  test("shows another device's preset after one refresh", async () => {
    await openApp([], '/presets');
    device.api.send(device.user, 'POST /presets', buildPreset());
    await advanceTime(15_100);
    expect(screen.getByText('Thesis')).toBeOnTheScreen();
  });

  test('marks an offline edit as pending until it is sent', async () => {
    await openApp([{}], '/presets');
    act(() => device.adapters.network.setConnected(false));
    await pressAndSettle(/^Thesis/);
    await typeText('Rounds', '3');
    await pressAndSettle('Save');
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    act(() => device.adapters.network.setConnected(true));
    await advanceTime(0);
    expect(screen.queryByText('Pending')).toBeNull();
  });

  test('deletes a preset only after a confirmation', async () => {
    await openApp([{}], '/presets');
    await pressAndSettle('Options for Thesis');
    await pressInSheet('Delete');
    expect(screen.getByText('Delete Thesis?')).toBeOnTheScreen();
    expect(listServerPresets()).toHaveLength(1);
    await pressInSheet('Delete');
    expect(listServerPresets()).toEqual([]);
  });

  test("reorders with a screen reader's move action", async () => {
    await openApp([{ name: 'Thesis' }, { name: 'Reading' }], '/presets');
    fireEvent(screen.getByRole('button', { name: /^Reading/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await advanceTime(0);
    expect(listServerPresets().map(({ name }) => name)).toEqual(['Reading', 'Thesis']);
  });

  test('names the limit at 50 presets', async () => {
    await openApp(Array(50).fill({}), '/presets');
    await pressAndSettle('New custom session');
    expect(screen.getByText('You can keep up to 50 custom sessions.')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  beforeEach(() => openApp([], '/presets/new'));

  test('previews the run as it is typed', async () => {
    await typeText('Rounds', '2');
    expect(screen.getByText('1h 40m of focus')).toBeOnTheScreen();
    expect(screen.getByText('1h 50m in all')).toBeOnTheScreen();
  });

  test('names each invalid value and saves nothing', async () => {
    await typeText('Work', '181');
    await pressAndSettle('Save');
    expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 180.')).toBeOnTheScreen();
    expect(listServerPresets()).toEqual([]);
  });

  test.each(['050', ' 50 '])('reads %j as 50 minutes', async (text) => {
    await typeText('Name', 'Thesis');
    await typeText('Break', text);
    await pressAndSettle('Save');
    expect(listServerPresets()).toMatchObject([{ breakMin: 50 }]);
  });

  test.each(['1,5', '1.5', ''])('asks for a whole number in place of %j', async (text) => {
    await typeText('Break', text);
    await pressAndSettle('Save');
    expect(screen.getByText('Enter a whole number from 0 to 60.')).toBeOnTheScreen();
  });

  test('keeps typed text when the user declines to leave', async () => {
    await typeText('Name', 'Thesis');
    await pressAndSettle('Back');
    await pressInSheet('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Thesis');
  });

  test('asks before a tapped alert leaves it', async () => {
    await typeText('Name', 'Thesis');
    act(() => device.adapters.notifications.emitResponse({ kind: 'reminder' }));
    await advanceTime(0);
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('leaves once the user discards the changes', async () => {
    await typeText('Name', 'Thesis');
    await pressAndSettle('Back');
    await pressInSheet('Discard');
    expect(app.getPathname()).toBe('/');
  });
});

describe('on Home', () => {
  test('a break of 0 survives create, edit and run', async () => {
    await openApp();
    await pressAndSettle('Mode: Pomodoro');
    await pressInSheet('New custom session');
    await typeText('Name', 'Sprint');
    await typeText('Break', '0');
    await pressAndSettle('Save');
    act(() => router.navigate(`/presets/${listServerPresets()[0].id}`));
    await typeText('Work', '20');
    await pressAndSettle('Save');
    expect(listServerPresets()).toMatchObject([{ workMin: 20, breakMin: 0 }]);

    await pressAndSettle('Start');
    await passMinutes(20);
    expect(screen.getByRole('timer')).toHaveTextContent('20:00');
    expect(screen.getByText('Ends at 10:40')).toBeOnTheScreen();
  });

  test('the chosen mode survives a restart', async () => {
    await openApp([{}]);
    await chooseMode(/^Thesis/);
    app.kill();
    await renderApp(device);
    expect(screen.getByRole('timer')).toHaveTextContent('50:00');
  });

  test('a run keeps its deleted preset, and Pomodoro follows it', async () => {
    await openApp([{}]);
    await chooseMode(/^Thesis/);
    await pressAndSettle('Start');
    device.api.send(device.user, `DELETE /presets/${listServerPresets()[0].id}`);
    app.kill();
    await renderApp(device);
    expect(screen.getByLabelText('Mode: Thesis')).toBeOnTheScreen();
    await pressAndSettle('Stop');
    expect(screen.getByLabelText('Mode: Pomodoro')).toBeOnTheScreen();
  });

  test('switching mid-run asks first, then logs the block', async () => {
    await openApp([{}]);
    const startMs = Date.now();
    await pressAndSettle('Start');
    await passMinutes(10);
    await chooseMode(/^Thesis/);
    expect(device.api.listSessions(device.user)).toEqual([]);

    const focusSec = Math.floor((Date.now() - startMs) / 1000);
    await pressInSheet('Stop and switch');
    expect(device.api.listSessions(device.user)).toMatchObject([{ focusSec }]);
    expect(screen.getByRole('timer')).toHaveTextContent('50:00');
  });

  test('the summary of a completed run shows until it is dismissed', async () => {
    await openApp([{ rounds: 1 }]);
    await chooseMode(/^Thesis/);
    await pressAndSettle('Start');
    await passMinutes(50);
    expect(screen.getByLabelText('Focus time: 50 min')).toBeOnTheScreen();
    await pressInSheet('Done');
    expect(screen.queryByText('Session complete')).toBeNull();
  });
});
