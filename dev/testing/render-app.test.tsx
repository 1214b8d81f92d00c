import { screen } from '@testing-library/react-native';

import { createDevice, createSignedInDevice, renderApp } from './render-app';

test('a device with no token opens on sign-in', async () => {
  const app = await renderApp(createDevice());

  expect(app.getPathname()).toBe('/sign-in');
});

test('a signed-in device opens with the server unreachable', async () => {
  const device = createSignedInDevice();
  (await renderApp(device)).kill();
  device.adapters.network.setConnected(false);

  await renderApp(device);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
