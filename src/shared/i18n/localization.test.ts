import { getLocalization } from './localization';

const en = getLocalization('en');
const tr = getLocalization('tr');

test('Turkish uses its own number, percent and date formats', () => {
  expect([
    tr.formatDecimalHours(12_600),
    tr.formatPercentChange(20),
    tr.formatDate('2027-01-11', 'full'),
  ]).toEqual(['3,5 sa', '+%20', '11 Ocak 2027']);
});

test.each([
  [0, '0 min'],
  [30, '30 s'],
  [1500, '25 min'],
  [7500, '2h 05m'],
  [3600 * 1234, '1,234h'],
])('%i seconds are formatted as %s', (durationSec, expectedText) => {
  expect(en.formatDuration(durationSec)).toBe(expectedText);
});

test.each(['$&', '$$', '%{name}', '{{count}}'])('the name %s is inserted as it is', (name) => {
  expect(en.t('sync.createFriendRequest', { name })).toBe(`Friend request to ${name}`);
});
