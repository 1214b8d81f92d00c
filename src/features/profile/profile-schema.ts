import * as v from 'valibot';

import type { MessageKey } from '@/shared/i18n';
import { createNameSchema, usernameSchema } from '@/shared/text-input';

export const DAILY_GOAL_RANGE = { min: 15, max: 960 };
export const DEFAULT_DAILY_GOAL_MIN = 120;

const GOAL_MESSAGE: MessageKey = 'profile.dailyGoalRange';

/** The typed fields of the profile form. Each error message is a `MessageKey`. */
export const profileFieldsSchema = v.object({
  displayName: createNameSchema(2, 30, 'profile.displayNameLength'),
  username: usernameSchema,
  dailyGoalMin: v.pipe(
    v.number(GOAL_MESSAGE),
    v.integer(GOAL_MESSAGE),
    v.minValue(DAILY_GOAL_RANGE.min, GOAL_MESSAGE),
    v.maxValue(DAILY_GOAL_RANGE.max, GOAL_MESSAGE),
  ),
});

export type ProfileFields = v.InferOutput<typeof profileFieldsSchema>;
