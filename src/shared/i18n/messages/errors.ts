import { defineMessages } from '../define-messages';

export const errors = defineMessages({
  en: {},
  tr: {},
});
