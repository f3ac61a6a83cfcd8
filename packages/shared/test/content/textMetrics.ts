function splitWords(text: string): string[] {
  return text.match(/[a-z0-9]+(?:'[a-z]+)?/gi) ?? [];
}

export function countWords(text: string): number {
  return splitWords(text).length;
}

export function countSentences(text: string): number {
  return text.split(/[.?!]"?\s+(?=["A-Z])|\n/).filter((part) => countWords(part) > 0).length;
}

/** Estimates syllables as vowel groups, after removing a silent "e", "es" or "ed" ending. */
export function countSyllables(word: string): number {
  const lowercaseWord = word.toLowerCase().replace(/'s$/, '');
  const hasSyllabicEnding = /([^aeiouyl]le[sd]?|[td]ed|([cgsxz]|[cs]h)es)$/.test(lowercaseWord);
  const stem = hasSyllabicEnding ? lowercaseWord : lowercaseWord.replace(/e[sd]?$/, '');
  const vowelGroupCount = stem.match(/[aeiouy]+/g)?.length ?? 0;
  // "being" and "didn't" each have one more syllable than vowel groups.
  const extraSyllableCount = /([aeiouy]ing|[ds]n't)$/.test(stem) ? 1 : 0;
  return Math.max(1, vowelGroupCount + extraSyllableCount);
}

/** Returns the Flesch-Kincaid grade level of `text`. */
export function calculateReadingGrade(text: string): number {
  const words = splitWords(text);
  const syllableCount = words.reduce((total, word) => total + countSyllables(word), 0);
  const wordsPerSentence = words.length / countSentences(text);
  const syllablesPerWord = syllableCount / words.length;
  return 0.39 * wordsPerSentence + 11.8 * syllablesPerWord - 15.59;
}
