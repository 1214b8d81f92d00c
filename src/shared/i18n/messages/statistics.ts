import { defineMessages } from '../define-messages';

export const statistics = defineMessages({
  en: {},
  tr: {},
});
