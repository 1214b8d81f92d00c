import { act, screen } from '@testing-library/react-native';

import type { User } from '@/shared/api';

import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import {
  advanceTime,
  createDevice,
  createSignedInDevice,
  renderApp,
  type TestDevice,
} from '../../../dev/testing/render-app';
import { typeText } from '../../../dev/testing/user-input';

function getServerProfile({ api, user }: TestDevice & { user: { token: string } }) {
  return api.send<User>(user, 'GET /me');
}

describe('the first load', () => {
  test('offers Retry and Sign out while the server is unreachable', async () => {
    const device = createSignedInDevice();
    device.adapters.http.setMode('offline');
    await renderApp(device, '/profile');
    await advanceTime(100);
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();

    device.adapters.http.setMode('online');
    await pressAndSettle('Retry');

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  test('is not needed again after a restart', async () => {
    const device = createSignedInDevice();
    const app = await renderApp(device, '/profile');
    await advanceTime(100);
    app.kill();
    act(() => device.adapters.network.setConnected(false));

    await renderApp(device, '/profile');

    expect(screen.getByText('@defne')).toBeOnTheScreen();
  });
});

describe('Profile setup', () => {
  async function renderSetup() {
    const device = createDevice();
    const user = device.api.createAccount('ilker@example.com');
    await device.adapters.tokenStorage.setToken(user.token);
    await renderApp(device);
    await advanceTime(100);
    await typeText('Display name', ' İlker ');
    await typeText('Username', '@ILKER');
    return { ...device, user };
  }

  test('creates the profile from normalized input and opens Home', async () => {
    const device = await renderSetup();

    await pressAndSettle('Continue');

    expect(getServerProfile(device)).toMatchObject({
      displayName: 'İlker',
      username: 'ilker',
      dailyGoalMin: 120,
      language: 'en',
      timeZone: 'Europe/Istanbul',
    });
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('shows the rule of each invalid field', async () => {
    await renderSetup();
    await typeText('Display name', 'İ');
    await typeText('Username', 'ılker');
    await typeText('Daily goal', '961');

    await pressAndSettle('Continue');

    expect(screen.getByText('Use 2 to 30 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Use 3 to 20 characters: a–z, 0–9 and _.')).toBeOnTheScreen();
    expect(screen.getByText('Enter whole minutes, from 15 to 960.')).toBeOnTheScreen();
  });

  test('shows a taken username beside its field', async () => {
    const device = await renderSetup();
    device.api.createUser({ username: 'ilker', email: 'other@example.com' });

    await pressAndSettle('Continue');

    expect(screen.getByHintText('That username is taken.')).toHaveDisplayValue('@ILKER');
  });

  test('keeps the input through a failed attempt', async () => {
    const device = await renderSetup();
    device.adapters.http.injectFault('PUT /me', 'lostResponse');
    await pressAndSettle('Continue');
    expect(screen.getByText(/Can’t reach Salkım/)).toBeOnTheScreen();

    await pressAndSettle('Continue');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('switches language at once and saves it with the profile', async () => {
    const device = await renderSetup();

    await pressAndSettle('Türkçe', 'tab');
    await pressAndSettle('Devam et');

    expect(getServerProfile(device).language).toBe('tr');
  });

  test('uploads the chosen avatar after creating the profile', async () => {
    const device = await renderSetup();
    await pressAndSettle('Add photo');
    expect(screen.getByTestId('avatar-preview')).toBeOnTheScreen();

    await pressAndSettle('Continue');

    expect(getServerProfile(device).avatarUrl).toMatch(/^\/avatars\//);
  });

  test('keeps the profile when the avatar upload fails', async () => {
    const device = await renderSetup();
    device.adapters.http.injectFault('POST /me/avatar', { status: 503 });
    await pressAndSettle('Add photo');

    await pressAndSettle('Continue');

    expect(getServerProfile(device)).toMatchObject({ username: 'ilker', avatarUrl: null });
    expect(screen.getByText(/profile is ready, but the photo wasn’t uploaded/)).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  async function renderEditProfile() {
    const device = createSignedInDevice();
    const app = await renderApp(device, '/profile');
    await advanceTime(100);
    await pressAndSettle('Edit profile');
    return { ...device, app };
  }

  function getAvatarSource() {
    return screen.getAllByTestId('avatar-image', { includeHiddenElements: true }).at(-1)!.props
      .source;
  }

  test('saves and opens Home', async () => {
    const device = await renderEditProfile();
    await typeText('Daily goal', '90');

    await pressAndSettle('Save');

    expect(getServerProfile(device).dailyGoalMin).toBe(90);
    expect(device.app.getPathname()).toBe('/');
  });

  test('keeps what another device changed in an untouched field', async () => {
    const device = await renderEditProfile();
    device.api.send(device.user, 'PUT /me', { displayName: 'Defne Ak' });
    act(() => device.adapters.lifecycle.setForeground(false));
    act(() => device.adapters.lifecycle.setForeground(true));
    await typeText('Daily goal', '90');

    await pressAndSettle('Save');

    expect(getServerProfile(device)).toMatchObject({ displayName: 'Defne Ak', dailyGoalMin: 90 });
  });

  test('shows a taken username beside its field and leaves nothing in the outbox', async () => {
    const device = await renderEditProfile();
    device.api.createUser({ username: 'mert' });
    await typeText('Username', 'mert');

    await pressAndSettle('Save');

    expect(screen.getByHintText('That username is taken.')).toHaveDisplayValue('mert');
    expect([...device.adapters.storage.items.keys()].join()).not.toContain('outbox/');
  });

  test('sends an offline edit when the connection returns', async () => {
    const device = await renderEditProfile();
    act(() => device.adapters.network.setConnected(false));
    await typeText('Display name', 'Defne Ak');
    await pressAndSettle('Save');
    expect(screen.getByText(/Saved on this phone/)).toBeOnTheScreen();

    act(() => device.adapters.network.setConnected(true));
    await advanceTime(100);

    expect(getServerProfile(device).displayName).toBe('Defne Ak');
  });

  test('asks before discarding typed text', async () => {
    await renderEditProfile();
    await typeText('Display name', 'Defne Ak');

    await pressAndSettle('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('shows progress until the avatar is uploaded', async () => {
    const device = await renderEditProfile();
    device.adapters.http.setLatencyMs(1000);
    await pressAndSettle('Add photo');
    expect(screen.getByRole('progressbar', { name: 'Uploading photo' })).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });

  test.each([
    [413, 'image_too_large', 'Choose a photo under 8 MB and 25 megapixels.'],
    [415, 'unsupported_image', 'Choose a JPEG, PNG or WebP photo.'],
    [415, 'damaged_image', 'That photo is damaged. Choose another one.'],
  ] as const)('keeps the old avatar after %d %s', async (status, code, cause) => {
    const device = await renderEditProfile();
    await pressAndSettle('Add photo');
    const expectedSource = getAvatarSource();
    device.adapters.http.injectFault('POST /me/avatar', { status, code });

    await pressAndSettle('Change photo');

    expect(screen.getByText(`Your photo wasn’t changed. ${cause}`)).toBeOnTheScreen();
    expect(getAvatarSource()).toEqual(expectedSource);
  });

  test('says when the picked file is not an image', async () => {
    const device = await renderEditProfile();
    device.adapters.imagePicker.setOutcome('undecodable');

    await pressAndSettle('Add photo');

    expect(screen.getByText(/can’t be opened as a photo/)).toBeOnTheScreen();
  });

  test('removes the avatar after a confirmation', async () => {
    const device = await renderEditProfile();
    await pressAndSettle('Add photo');

    await pressAndSettle('Remove photo');
    await pressAndSettle('Remove');

    expect(getServerProfile(device).avatarUrl).toBeNull();
  });
});
