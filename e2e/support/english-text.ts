import type { Page } from '@playwright/test';

import type { Language } from '@/shared/i18n/language';
import { namespaces } from '@/shared/i18n/messages';

const PLACEHOLDER = /%\{\w+\}/g;
/** Any text that does not end inside a word, so that `%{hours}h` cannot match "English". */
const PLACEHOLDER_VALUE = String.raw`.+(?!(?<=\p{L})\p{L})`;
const ENGLISH_DATE_WORD = /\b(Jan|January|Mon|Tue|Wed|Wednesday|Thu|Fri|Sat|Sun)\b/;

/** One pattern for each message that has words of its own. */
function listMessagePatterns(language: Language): RegExp[] {
  return Object.values(namespaces)
    .flatMap((messages) => Object.values<string | object>(messages[language]))
    .flatMap((message) => (typeof message === 'string' ? [message] : Object.values(message)))
    .map((message: string) => message.split(PLACEHOLDER))
    .filter((literals) => /\p{L}/u.test(literals.join('')))
    .map((literals) => literals.map((text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')))
    .map((literals) => new RegExp(`^${literals.join(PLACEHOLDER_VALUE)}$`, 'u'));
}

const patterns = { en: listMessagePatterns('en'), tr: listMessagePatterns('tr') };

function isMessageIn(language: Language, text: string): boolean {
  return patterns[language].some((pattern) => pattern.test(text));
}

/** The page's texts and accessibility labels that are an English message or a January date. */
export async function listEnglishTexts(page: Page): Promise<string[]> {
  const texts = await page.locator('#root *').evaluateAll((elements) =>
    elements.flatMap((element) => [
      element.getAttribute('aria-label') ?? '',
      // `Text` can split a message over nested elements.
      Array.from(element.childNodes).some((node) => node.nodeValue)
        ? element.textContent.trim()
        : '',
    ]),
  );
  return texts.filter(
    (text) => ENGLISH_DATE_WORD.test(text) || (isMessageIn('en', text) && !isMessageIn('tr', text)),
  );
}
