// Keys are lowercase words. Values use the alphabet printed by `hibari --phonemes`.
// At a low speed, primary stress lengthens a short vowel: "tuck" sounds like "talk".
const PHONEMES_BY_WORD = new Map([
  ['borrow', 'bˈɔɹO'],
  ['colour', 'kˌʌləɹ'],
  ['settle', 'sˈɛtᵊl'],
  ['steady', 'stɛdi'],
  ['sudden', 'sʌdᵊn'],
  ['tuck', 'tʌk'],
]);

/** Annotates mispronounced words with the synthesizer's `[word](/phonemes/)` syntax. */
export function applyLexicon(text: string): string {
  return text.replace(/[\p{L}'’]+/gu, (word) => {
    const phonemes = PHONEMES_BY_WORD.get(word.toLowerCase());
    return phonemes ? `[${word}](/${phonemes}/)` : word;
  });
}
