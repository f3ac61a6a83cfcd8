import {
  ADVERBS,
  CONTRACTED_CLAUSES,
  DETERMINERS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from './grammarWords';
import { listWords } from './isClause';
import { ORDINARY_WORDS, PERSONAL_VERBS, PROPER_NOUNS } from './nouns';

/** Includes hyphens, so that "So-yeon" is not read as "So". */
const FIRST_WORD_PATTERN = /^[\p{L}\p{M}-]+/u;
const CAPITALIZED_PATTERN = /^\p{Lu}[\p{Ll}\p{M}-]*$/u;
const ORDINARY_SUFFIX_PATTERN = /^[a-z]*[aeiouy][a-z]*(?:ing|ness|tion|ment)$/;
const ACCENTED_LETTER_PATTERN = /[^a-z-]/;

const FUNCTION_WORD_LISTS = [
  ADVERBS,
  CONTRACTED_CLAUSES,
  DETERMINERS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
];

/** Says whether a sentence's first word is capitalized only because it comes first. */
export function classifyFirstWord(
  sentence: string,
  partnerName: string | null
): 'ordinary' | 'fixedCase' | 'unknown' {
  const typedWord = FIRST_WORD_PATTERN.exec(sentence)?.[0] ?? '';
  const isUpperCase = sentence === sentence.toUpperCase();
  if (isUpperCase || !CAPITALIZED_PATTERN.test(typedWord) || /^I(?:m|ve)?$/.test(typedWord)) {
    return 'fixedCase';
  }

  const word = typedWord.toLowerCase();
  const forms = [word, word.replace(/s$/, '')];
  if (FUNCTION_WORD_LISTS.some((list) => list.has(word))) return 'ordinary';
  if (word === listWords(partnerName ?? '')[0] || PROPER_NOUNS.has(word.replace(/days$/, 'day'))) {
    return 'fixedCase';
  }
  if (forms.some((form) => ORDINARY_WORDS.has(form) || ORDINARY_SUFFIX_PATTERN.test(form))) {
    return 'ordinary';
  }
  const isPerson = !word.endsWith('s') && PERSONAL_VERBS.has(listWords(sentence)[1] ?? '');
  return isPerson || ACCENTED_LETTER_PATTERN.test(word) ? 'fixedCase' : 'unknown';
}
