import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createDevice,
  createSignedInDevice,
  renderApp,
} from '../../../dev/testing/render-app';
import { pressButton, typeText } from '../../../dev/testing/user-input';

const EMAIL = 'info@example.com';

async function requestCode(email = EMAIL, device = createDevice()) {
  await renderApp(device);
  await typeText('Email', email);
  await pressButton('Send code');
  return device;
}

test('an invalid address shows the rule and sends nothing', async () => {
  const { adapters } = await requestCode('info@example');
  expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
  expect(adapters.http.requestLog).toEqual([]);
});

test('in Turkish, the address is trimmed and lower-cased by ASCII rules', async () => {
  const device = createDevice();
  await renderApp(device);
  await pressButton('Switch to Türkçe');
  await typeText('E-posta', ' INFO@example.com ');
  await pressButton('Kod gönder');
  expect(device.adapters.http.requestLog[0].body).toEqual({ email: EMAIL, language: 'tr' });
});

test('an unreachable server keeps the typed address', async () => {
  const device = createDevice();
  device.adapters.http.setMode('offline');
  await requestCode(EMAIL, device);
  expect(screen.getByText(/Can’t reach Salkım/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test('the message of a failed request follows a change of language', async () => {
  const device = createDevice();
  device.adapters.http.setMode('offline');
  await requestCode(EMAIL, device);
  await pressButton('Switch to Türkçe');
  expect(screen.getByText(/Salkım’a ulaşılamıyor/)).toBeOnTheScreen();
});

test('a pasted code with spaces submits by itself and leads a new user to setup', async () => {
  const { api } = await requestCode();
  await typeText('Code', api.getLastCode(EMAIL).replace(/^(...)/, ' $1 '));
  expect(screen.getByLabelText('Username')).toBeOnTheScreen();
});

test('a returning user goes to Home', async () => {
  const device = createDevice();
  device.api.createUser({ email: EMAIL });
  await requestCode(EMAIL, device);
  await typeText('Code', device.api.getLastCode(EMAIL));
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a wrong code is named and cleared', async () => {
  const { api } = await requestCode();
  await typeText('Code', api.getLastCode(EMAIL) === '000000' ? '000001' : '000000');
  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('after five wrong codes the screen asks for a new one', async () => {
  const { api } = await requestCode();
  const wrongCode = api.getLastCode(EMAIL) === '000000' ? '000001' : '000000';
  for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) await typeText('Code', wrongCode);
  expect(screen.getByText('Too many wrong tries. Send a new code.')).toBeOnTheScreen();
});

test('a code that did not reach the server can be retried', async () => {
  const { api, adapters } = await requestCode();
  adapters.http.injectFault('POST /auth/verify', 'lostRequest');
  await typeText('Code', api.getLastCode(EMAIL));
  await pressButton('Retry');
  expect(await adapters.tokenStorage.getToken()).not.toBeNull();
});

test('a new code can be sent after the countdown', async () => {
  const { adapters } = await requestCode();
  expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  await advanceTime(30_000);
  await pressButton('Send a new code');
  expect(adapters.http.requestLog.map((request) => request.status)).toEqual([202, 202]);
});

test('a revoked token returns to Sign-in with an explanation', async () => {
  const device = createSignedInDevice();
  await renderApp(device);
  device.api.send(device.user, 'POST /auth/signout');
  await advanceTime(15_000);
  await advanceTime(0);
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
