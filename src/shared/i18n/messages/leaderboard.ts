import { defineMessages } from '../define-messages';

export const leaderboard = defineMessages({
  en: {},
  tr: {},
});
