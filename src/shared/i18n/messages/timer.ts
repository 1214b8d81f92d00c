import { defineMessages } from '../define-messages';

export const timer = defineMessages({
  en: {},
  tr: {},
});
