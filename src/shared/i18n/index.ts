export { padTwoDigits } from './formatter';
export { LANGUAGE_NAMES, LANGUAGES, type Language } from './language';
export { getLocalization, LanguageContext, useLocalization } from './localization';
export type { Localization } from './localization';
export type { MessageKey, Translate } from './translate';
