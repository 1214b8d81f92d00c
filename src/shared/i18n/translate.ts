import { I18n } from 'i18n-js';

import { LANGUAGES, type Language } from './language';
import { namespaces } from './messages';

type Namespaces = typeof namespaces;

export type MessageKey = {
  [Name in keyof Namespaces]: `${Name}.${keyof Namespaces[Name]['en'] & string}`;
}[keyof Namespaces];

/** `values` fills the message's `%{name}` placeholders; `count` also selects the plural form. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

function collectMessages(language: Language): object {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, messages]) => [name, messages[language]]),
  );
}

const i18n = new I18n(
  Object.fromEntries(LANGUAGES.map((language) => [language, collectMessages(language)])),
);

export function createTranslate(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
