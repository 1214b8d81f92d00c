import { fireEvent, screen } from '@testing-library/react-native';

import {
  countRequests,
  createPerson,
  getServerLists,
  renderLoadedApp,
} from '../../../dev/testing/friend-helpers';
import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import { advanceTime, createSignedInDevice } from '../../../dev/testing/render-app';

async function search(text: string, labels = { field: 'Username', button: 'Search' }) {
  fireEvent.changeText(screen.getByLabelText(labels.field), text);
  await pressAndSettle(labels.button);
}

async function openSearch(language: 'en' | 'tr' = 'en') {
  const device = createSignedInDevice({ language });
  const ilker = createPerson(device, 'Ilker');
  await renderLoadedApp(device, '/add-friend');
  return { device, ilker };
}

describe('in Turkish', () => {
  const labels = { field: 'Kullanıcı adı', button: 'Ara' };

  test.each(['ILKER', ' @Ilker '])('searching "%s" finds ilker', async (text) => {
    await openSearch('tr');

    await search(text, labels);

    expect(screen.getByText('@ilker')).toBeVisible();
  });

  test('a dotless i is refused with the rule, without a request', async () => {
    const { device } = await openSearch('tr');

    await search('ılker', labels);

    expect(screen.getByText(/^3–20 karakter kullan/)).toBeVisible();
    expect(countRequests(device, 'GET /users')).toBe(0);
  });
});

test('part of a username finds no one', async () => {
  await openSearch();

  await search('ilk');

  expect(screen.getByText('No one has that username.')).toBeVisible();
});

test('a search offline names the cause and keeps the text', async () => {
  const { device } = await openSearch();
  device.adapters.http.setMode('offline');

  await search('ilker');

  expect(screen.getByText(/^Can’t reach Salkım/)).toBeVisible();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('ilker');
});

test('users cannot send themselves a request', async () => {
  await openSearch();

  await search('defne');

  expect(screen.getByText('That’s you')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send request' })).toBeNull();
});

test('a request reaches the other user', async () => {
  const { device, ilker } = await openSearch();
  await search('ilker');

  await pressAndSettle('Send request');

  expect(screen.getByText('Request sent')).toBeVisible();
  expect(getServerLists(device, ilker).incoming).toHaveLength(1);
});

test('searching again after a request shows "Request already sent"', async () => {
  await openSearch();
  await search('ilker');
  await pressAndSettle('Send request');

  await search('ilker');

  expect(screen.getByText('Request already sent')).toBeVisible();
});

test('a duplicate of another device’s request is shown in place and discarded', async () => {
  const { device, ilker } = await openSearch();
  await search('ilker');
  device.api.sendFriendRequest(device.user, ilker);

  await pressAndSettle('Send request');

  expect(screen.getByText('Request already sent')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});

test('two crossing requests become a friendship', async () => {
  const { device, ilker } = await openSearch();
  await search('ilker');
  device.adapters.push.setConnected(false);
  device.api.sendFriendRequest(ilker, device.user);

  await pressAndSettle('Send request');

  expect(screen.getByText('You’re friends')).toBeVisible();
});

test('a request that is cancelled while offline is never sent', async () => {
  const { device, ilker } = await openSearch();
  await search('ilker');
  device.adapters.http.setMode('offline');
  await pressAndSettle('Send request');
  expect(screen.getByText('Your request will be sent when you’re back online.')).toBeVisible();

  await pressAndSettle('Cancel request');
  device.adapters.http.setMode('online');
  await advanceTime(30_000);

  expect(getServerLists(device, ilker).incoming).toEqual([]);
});

test('the share sheet gets the user’s username', async () => {
  const { device } = await openSearch();

  await pressAndSettle('Share your username');

  expect(device.adapters.sharing.sharedTexts).toEqual([expect.stringContaining('@defne')]);
});
