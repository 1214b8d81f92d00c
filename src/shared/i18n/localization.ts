import { createContext, use } from 'react';

import { createFormatter, type Formatter } from './formatter';
import type { Language } from './language';
import { createTranslate, type Translate } from './translate';

export interface Localization extends Formatter {
  language: Language;
  t: Translate;
}

function createLocalization(language: Language): Localization {
  const t = createTranslate(language);
  return { language, t, ...createFormatter(language, t) };
}

const localizations = { en: createLocalization('en'), tr: createLocalization('tr') };

export function getLocalization(language: Language): Localization {
  return localizations[language];
}

export const LanguageContext = createContext<Language>('en');

export function useLocalization(): Localization {
  return getLocalization(use(LanguageContext));
}
