import type { Language } from './language';

/** A message that depends on `count`. Turkish needs both forms too, with the noun singular. */
interface PluralMessage {
  one: string;
  other: string;
}

type Messages = Record<string, string | PluralMessage>;

/** Declares one namespace. A key that is missing from either language fails the type check. */
export function defineMessages<English extends Messages>(messages: {
  en: English;
  tr: NoInfer<English>;
}): Record<Language, English> {
  return messages;
}
