import {
  CLAUSE_END_WORDS,
  CONJUNCTIONS,
  CONTINUATION_WORDS,
  FILLER_WORDS,
  IRREGULAR_FORMS,
  NON_NAMES,
  SPELLING_VARIANTS,
  TYPO_TOLERANT_WORDS,
} from '../phrases/spelling';

export interface Lexicon {
  /** Maps a typed word to its standard words; a filler word maps to none. */
  replacements: ReadonlyMap<string, readonly string[]>;
  irregularForms: ReadonlyMap<string, readonly string[]>;
  nonNames: ReadonlySet<string>;
  conjunctions: ReadonlySet<string>;
  clauseEndWords: ReadonlySet<string>;
  continuationWords: ReadonlySet<string>;
}

// A shorter word minus one letter is often another word: "dead" and "dad", "live" and "lie".
const MIN_LENGTH_FOR_DROPPED_LETTER = 6;
// The suffix "in" is "ing" as it is spoken: "hopin".
const INFLECTED_WORD = /^(.{3,}?)(ies|ied|ing|(?<![ao])in|ed|es|s)$/;
// Such a stem has lost an "e", or it would have doubled its last letter: "noted", "scared".
const SHORT_STEM = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function splitWords(list: string): string[] {
  return list.trim().split(/\s+/);
}

function generateTypos(word: string): string[] {
  return [...word].flatMap((letter, index) => {
    const prefix = word.slice(0, index);
    const suffix = word.slice(index + 1);
    const swapped = prefix + suffix.slice(0, 1) + letter + suffix.slice(1);
    const typos = [swapped, prefix + letter + letter + suffix, `${prefix}*${suffix}`];
    const canDropLetter = word.length >= MIN_LENGTH_FOR_DROPPED_LETTER || suffix.startsWith(letter);
    return canDropLetter ? [...typos, prefix + suffix] : typos;
  });
}

/** Returns the words of which `word` may be a form: "hoping" gives "hope", "stopped" gives "stop". */
export function getBaseForms(word: string, { irregularForms }: Lexicon): readonly string[] {
  const listedForms = irregularForms.get(word);
  if (listedForms) return listedForms;
  if (/^\d/.test(word)) return ['<digits>'];
  const [, stem, suffix] = INFLECTED_WORD.exec(word) ?? [];
  if (stem === undefined) return [];
  if (suffix === 's') return stem.endsWith('s') ? [] : [stem];
  if (suffix === 'ies' || suffix === 'ied') return [`${stem}y`];
  if (SHORT_STEM.test(stem)) return [`${stem}e`];
  return [stem, stem.at(-1) === stem.at(-2) ? stem.slice(0, -1) : `${stem}e`];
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

  const irregularForms = new Map<string, string[]>();
  for (const [word, forms] of Object.entries(IRREGULAR_FORMS)) {
    for (const form of splitWords(forms)) {
      irregularForms.set(form, [...(irregularForms.get(form) ?? []), word]);
    }
  }

  return {
    replacements,
    irregularForms,
    nonNames: new Set(splitWords(NON_NAMES)),
    conjunctions: new Set(splitWords(CONJUNCTIONS)),
    clauseEndWords: new Set(splitWords(`${CONJUNCTIONS} ${CLAUSE_END_WORDS}`)),
    continuationWords: new Set(splitWords(CONTINUATION_WORDS)),
  };
}
