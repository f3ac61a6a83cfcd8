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

// Latin accents, then the optional vowel marks of Hebrew and Arabic. Not \p{M}, which also
// matches the vowels of Indic scripts.
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]|\u0670|\u0640/g;
const INVISIBLE_PATTERN = /\p{Cf}|[\uFE00-\uFE0F]/gu;
const NON_ASCII_PATTERN = /[\u0080-\uFFFF]+/g;

function foldNonAscii(characters: string): string {
  return (
    characters
      .toWellFormed()
      // Before NFKD, which turns an acute accent typed as an apostrophe into a space.
      .replace(/[‘’‚‛ʼ′´\u2010-\u2015]/g, '')
      .replace(/[“”„‟″]/g, '"')
      .normalize('NFKD')
      .toLowerCase()
      .replace(OPTIONAL_MARK_PATTERN, '')
      .replace(INVISIBLE_PATTERN, '')
      .replace(LETTER_PATTERN, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
  );
}

/**
 * Removes case, accents, optional vowel marks, apostrophes and hyphens. The database stores the
 * result, so a change here needs a migration.
 */
export function foldForSearch(text: string): string {
  return text
    .replace(NON_ASCII_PATTERN, foldNonAscii)
    .toLowerCase()
    .replaceAll('\0', '')
    .replaceAll("'", '')
    .replaceAll('`', '')
    .replaceAll('-', '');
}

/**
 * Returns the folded words that a matching text must all contain. Punctuation around a word is
 * ignored, and a hyphenated word counts as its parts, so that it also finds the spaced spelling.
 */
export function listSearchTerms(searchText: string): string[] {
  const terms = foldForSearch(searchText.replace(/\p{Pd}/gu, ' '))
    .split(/[\s,]+/)
    .map((word) => word.replace(/^["(.¿¡]+|[".):;!?]+$/g, '') || word);
  return [...new Set(terms)].filter((term) => term !== '');
}

/** A run of text in an excerpt. A match covers each whole word that contains a search term. */
export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

const EXCERPT_WORDS_BEFORE_MATCH = 3;
const EXCERPT_WORD_COUNT = 30;

/** Returns the words around the first match, or null when text contains none of the terms. */
export function createSearchExcerpt(text: string, terms: readonly string[]): ExcerptPart[] | null {
  function containsTerm(foldedWord: string): boolean {
    return terms.some((term) => foldedWord.includes(term));
  }
  const words = text.trim().split(/\s+/);
  // One call folds every word. A line break survives folding, and none is created by it.
  const foldedWords = foldForSearch(words.join('\n')).split('\n');
  const matchIndex = foldedWords.findIndex(containsTerm);
  if (matchIndex === -1) return null;

  const startIndex = Math.max(0, matchIndex - EXCERPT_WORDS_BEFORE_MATCH);
  const endIndex = Math.min(words.length, startIndex + EXCERPT_WORD_COUNT);
  const parts: ExcerptPart[] = [];
  function appendText(partText: string, isMatch = false): void {
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += partText;
    else parts.push({ text: partText, isMatch });
  }

  if (startIndex > 0) appendText('…');
  for (let index = startIndex; index < endIndex; index++) {
    if (index > startIndex) appendText(' ');
    appendText(words[index] ?? '', containsTerm(foldedWords[index] ?? ''));
  }
  if (endIndex < words.length) appendText('…');
  return parts;
}
