import {
  CLAUSE_END_WORDS,
  CONJUNCTIONS,
  CONTINUATION_WORDS,
  FILLER_WORDS,
  IRREGULAR_FORMS,
  REGULAR_WORDS,
  SPELLING_VARIANTS,
  TYPO_TOLERANT_WORDS,
} from '../phrases/spelling';

export interface Lexicon {
  /** Maps a typed word to its standard words; a filler word maps to none. */
  replacements: ReadonlyMap<string, readonly string[]>;
  baseForms: ReadonlyMap<string, string>;
  conjunctions: ReadonlySet<string>;
  clauseEndWords: ReadonlySet<string>;
  continuationWords: ReadonlySet<string>;
}

// A shorter word minus one letter is often another word: "dead" and "dad", "live" and "lie".
const MIN_LENGTH_FOR_DROPPED_LETTER = 6;

function splitWords(list: string): string[] {
  return list.trim().split(/\s+/);
}

function generateTypos(word: string): string[] {
  return [...word].flatMap((letter, index) => {
    const prefix = word.slice(0, index);
    const suffix = word.slice(index + 1);
    const swapped = prefix + suffix.slice(0, 1) + letter + suffix.slice(1);
    const typos = [swapped, prefix + letter + letter + suffix, `${prefix}*${suffix}`];
    return word.length >= MIN_LENGTH_FOR_DROPPED_LETTER ? [...typos, prefix + suffix] : typos;
  });
}

function generateRegularForms(word: string): string[] {
  const stem = word.replace(/e$/, '');
  return [/(s|sh|ch)$/.test(word) ? `${word}es` : `${word}s`, `${stem}ed`, `${stem}ing`];
}

export function buildLexicon(): Lexicon {
  const replacements = new Map<string, string[]>();
  for (const word of splitWords(TYPO_TOLERANT_WORDS)) {
    for (const typo of generateTypos(word)) replacements.set(typo, [word]);
  }
  const fillerWords = new Set(splitWords(FILLER_WORDS));
  for (const word of fillerWords) replacements.set(word, []);
  for (const [standard, variants] of Object.entries(SPELLING_VARIANTS)) {
    const words = splitWords(standard).filter((word) => !fillerWords.has(word));
    for (const variant of splitWords(variants)) replacements.set(variant, words);
  }

  const baseForms = new Map<string, string>();
  for (const word of splitWords(REGULAR_WORDS)) {
    for (const form of generateRegularForms(word)) baseForms.set(form, word);
  }
  for (const [word, forms] of Object.entries(IRREGULAR_FORMS)) {
    for (const form of splitWords(forms)) baseForms.set(form, word);
  }

  // "hopin" and "hopeing" are read as "hoping".
  for (const [form, word] of baseForms) {
    if (!form.endsWith('ing')) continue;
    replacements.set(form.slice(0, -1), [form]);
    replacements.set(`${word}ing`, [form]);
  }

  return {
    replacements,
    baseForms,
    conjunctions: new Set(splitWords(CONJUNCTIONS)),
    clauseEndWords: new Set(splitWords(`${CONJUNCTIONS} ${CLAUSE_END_WORDS}`)),
    continuationWords: new Set(splitWords(CONTINUATION_WORDS)),
  };
}
