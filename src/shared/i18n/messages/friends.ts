import { defineMessages } from '../define-messages';

export const friends = defineMessages({
  en: {},
  tr: {},
});
