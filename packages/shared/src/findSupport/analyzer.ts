import { PHRASE_REPLACEMENTS, STOP_WORDS, SYNONYM_GROUPS, WEAK_WORDS } from './wordLists';

export function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replaceAll("'", '')
      .match(/[a-z]+|\d+/g) ?? []
  );
}

/** Reduces each listed phrase to its canonical words. `text` must be lower-case. */
export function replacePhrases(text: string): string {
  return PHRASE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text
  );
}

/** Removes inflections. A three-letter stem keeps its "e", so that "care" differs from "car". */
function stemWord(word: string): string {
  if (word.length <= 3) return word;
  return word
    .replace(/(..)ie[sd]$/, '$1y')
    .replace(/([^su])s$/, '$1')
    .replace(/^([^aeiou][aeiou][^aeiouwxy])(?:ing|ed)$/, '$1e')
    .replace(/(...)(?:ing|ness)$|(..[^e])ed$/, '$1$2')
    .replace(/(....)e$/, '$1')
    .replace(/(..)([bdgmnprt])\2$/, '$1$2');
}

/** Converts words to index terms. It is applied to both pieces and queries. */
export function createAnalyzer() {
  const stopWords = new Set(splitWords(STOP_WORDS));
  const termsByStem = new Map(
    SYNONYM_GROUPS.split('\n').flatMap((group) => {
      const stems = splitWords(group).map(stemWord);
      return stems.map((stem) => [stem, stems[0]] as const);
    })
  );

  /** Returns an empty string for a stop word. */
  function getTerm(word: string): string {
    if (stopWords.has(word)) return '';
    const stem = stemWord(word);
    return termsByStem.get(stem) ?? stem;
  }

  const weakTerms = new Set(splitWords(WEAK_WORDS).map(getTerm));
  return { getTerm, isWeakTerm: (term: string) => weakTerms.has(term) };
}

/** Appends each run of two or three terms, which tells "cant cry" from "cant stop crying". */
export function appendNgrams(terms: readonly string[]): string[] {
  const listRuns = (length: number) =>
    terms.slice(length - 1).map((_term, index) => terms.slice(index, index + length).join(' '));
  return [...terms, ...listRuns(2), ...listRuns(3)];
}
