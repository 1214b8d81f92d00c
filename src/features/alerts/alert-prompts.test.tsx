import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import {
  advanceTime,
  createSignedInDevice,
  passMinutes,
  renderApp,
  skipTime,
} from '../../../dev/testing/render-app';

const PROMPT_TITLE = 'Know when to take a break';

async function tapAlert({ adapters }, response) {
  act(() => adapters.notifications.emitResponse(response));
  await advanceTime(0);
}

describe('the permission prompt', () => {
  test('follows the first Start, and schedules the running block once accepted', async () => {
    const device = createSignedInDevice();
    const { notifications } = device.adapters;
    await renderApp(device);
    await pressAndSettle('Start');
    expect(notifications.state.promptCount).toBe(0);

    await pressAndSettle('Turn on alerts');
    expect(notifications.getScheduled().map(({ kind }) => kind)).toEqual(['workEnd', 'breakEnd']);
  });

  test('stays away after "Not now", across a restart', async () => {
    const device = createSignedInDevice();
    const app = await renderApp(device);
    await pressAndSettle('Start');
    await pressAndSettle('Not now');
    await pressAndSettle('Stop');
    app.kill();

    await renderApp(device);
    await pressAndSettle('Start');
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test.each(['granted', 'denied'])('is not shown with permission %s', async (permission) => {
    const device = createSignedInDevice();
    device.adapters.notifications.setPermission(permission);
    await renderApp(device);
    await pressAndSettle('Start');
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('a refusal leaves the timer working', async () => {
    const device = createSignedInDevice();
    device.adapters.notifications.setPromptAnswer('denied');
    await renderApp(device);
    await pressAndSettle('Start');
    await pressAndSettle('Turn on alerts');
    await passMinutes(25);
    expect(device.api.listSessions(device.user)).toMatchObject([{ focusSec: 1500 }]);
  });
});

describe('a tapped alert', () => {
  test.each([[['/stats']], [['/presets']], [['/profile', '/settings']]])(
    'opens Home from %j',
    async (paths) => {
      const device = createSignedInDevice();
      const app = await renderApp(device);
      for (const path of paths) act(() => router.navigate(path));
      await tapAlert(device, { kind: 'goalNear', isStartAction: false });
      expect(app.getPathname()).toBe('/');
      expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    },
  );

  test('starts the next block when its Start action launches the app', async () => {
    const device = createSignedInDevice();
    device.adapters.notifications.setPermission('granted');
    const app = await renderApp(device);
    await pressAndSettle('Start');
    app.kill();
    skipTime(40 * 60_000);

    await tapAlert(device, { kind: 'breakEnd', isStartAction: true });
    await renderApp(device);
    expect(screen.getByText('Ends at 11:05')).toBeOnTheScreen();
    expect(device.api.listSessions(device.user)).toMatchObject([{ source: 'recovered' }]);
  });
});
