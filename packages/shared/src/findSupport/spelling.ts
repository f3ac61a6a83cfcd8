import SearchableMap from 'minisearch/SearchableMap';

const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 20;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Reduces a word to its first vowel and its consonant sounds, so that "nitemares" equals "nightmares". */
function getSoundKey(word: string): string {
  const consonants = word
    .replace(/ph/g, 'f')
    .replace(/ed$/, 't')
    .replace(/x/g, 'ks')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/\Bgh|\B[aeiouyh]/g, '')
    .replace(/(.)\1+/g, '$1');
  return `${/[aeiou]/.exec(word)?.[0] ?? ''}${consonants}`;
}

/** The words of the content, against which a typed word is completed or corrected. */
export function createVocabulary() {
  const weightsByWord = new Map<string, number>();
  // One tree per initial: a misspelling seldom changes it, and a small tree is quick to search.
  const treesByInitial = new Map<string, SearchableMap<true>>();

  /** `weight` accumulates, and decides between equally close candidates. */
  function addWord(word: string, weight: number) {
    const previousWeight = weightsByWord.get(word);
    weightsByWord.set(word, (previousWeight ?? 0) + weight);
    if (previousWeight !== undefined) return;
    const tree = treesByInitial.get(word.charAt(0)) ?? new SearchableMap<true>();
    treesByInitial.set(word.charAt(0), tree.set(word, true));
  }

  function findHeaviest(words: string[]): string | undefined {
    const getWeight = (word: string) => weightsByWord.get(word) ?? 0;
    return words.sort((left, right) => getWeight(right) - getWeight(left))[0];
  }

  function findCompletion(prefix: string): string | undefined {
    return findHeaviest([...(treesByInitial.get(prefix.charAt(0))?.atPrefix(prefix).keys() ?? [])]);
  }

  function listWordsWithin(word: string, maxEditCount: number): string[] {
    return [...(treesByInitial.get(word.charAt(0))?.fuzzyGet(word, maxEditCount).keys() ?? [])];
  }

  /** Splits two words typed without a space. */
  function findWordPair(word: string): string[] | undefined {
    for (let index = 2; index <= word.length - 3; index += 1) {
      const pair = [word.slice(0, index), word.slice(index)];
      if (pair.every((part) => weightsByWord.has(part))) return pair;
    }
    return undefined;
  }

  /** Returns the word or words that `word` most likely misspells, or else `word` itself. */
  function correctWord(word: string): string[] {
    if (word.length < MIN_CORRECTED_LENGTH || word.length > MAX_CORRECTED_LENGTH) return [word];
    const nearWords = listWordsWithin(word, 2);
    // Levenshtein distance counts a transposition as two edits.
    const transpositions = nearWords.filter((match) => sortLetters(match) === sortLetters(word));
    const closeMatch = findHeaviest([...listWordsWithin(word, 1), ...transpositions]);
    if (closeMatch) return [closeMatch];
    if (word.length < MIN_LENGTH_FOR_TWO_EDITS) return findWordPair(word) ?? [word];
    const soundKey = getSoundKey(word);
    const homophone = findHeaviest(
      listWordsWithin(word, 4).filter((match) => getSoundKey(match) === soundKey)
    );
    return homophone ? [homophone] : (findWordPair(word) ?? [findHeaviest(nearWords) ?? word]);
  }

  return { addWord, findCompletion, correctWord };
}
