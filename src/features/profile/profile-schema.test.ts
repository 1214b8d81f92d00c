import * as v from 'valibot';

import { profileFieldsSchema } from './profile-schema';

const goalSchema = profileFieldsSchema.entries.dailyGoalMin;

test.each([15, 960])('accepts a daily goal of %d minutes', (minutes) => {
  expect(v.is(goalSchema, minutes)).toBe(true);
});

test.each([14, 961, 20.5, NaN])('refuses a daily goal of %d minutes with the range', (minutes) => {
  expect(v.safeParse(goalSchema, minutes).issues?.[0].message).toBe('profile.dailyGoalRange');
});
