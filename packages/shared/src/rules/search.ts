import { normalizeText } from '../records/fields';

/** Lower-case letters that Unicode decomposition leaves unchanged. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');

// Not \p{M}, which also matches the vowels of Indic scripts.
const ACCENT_PATTERN = /[\u0300-\u036F]/g;
const INVISIBLE_PATTERN = /\p{Cf}|[\uFE00-\uFE0F]/gu;

/**
 * Folds case, accents, typographic punctuation and whitespace. An entry matches a search when its
 * folded text contains the folded search text. The database stores the result, so a change here
 * needs a migration.
 */
export function foldForSearch(text: string): string {
  return (
    normalizeText(text)
      // Before NFKD, which turns an acute accent typed as an apostrophe into a space.
      .replace(/[‘’‚‛ʼ′´`]/g, "'")
      .replace(/[“”„‟″]/g, '"')
      .normalize('NFKD')
      .toLowerCase()
      .replace(ACCENT_PATTERN, '')
      .replace(INVISIBLE_PATTERN, '')
      .replace(LETTER_PATTERN, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
      .replace(/[\u2010-\u2015]/g, '-')
      .replace(/\s{2,}|[^\S ]/g, ' ')
      .trim()
  );
}
