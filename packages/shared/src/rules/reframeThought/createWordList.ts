/** A set of the whitespace-separated words. It is built at the first lookup, not at launch. */
export function createWordList(words: string) {
  let wordSet: Set<string> | undefined;
  return { has: (word: string) => (wordSet ??= new Set(words.trim().split(/\s+/))).has(word) };
}
