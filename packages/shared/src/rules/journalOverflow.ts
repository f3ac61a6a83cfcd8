const MAX_WORD_LENGTH = 40;

function splitsSurrogatePair(text: string, index: number): boolean {
  return /[\uDC00-\uDFFF]/.test(text.charAt(index));
}

function countCommonPrefix(left: string, right: string): number {
  let count = 0;
  while (count < left.length && left[count] === right[count]) count++;
  return count;
}

function countCommonSuffix(left: string, right: string): number {
  let count = 0;
  while (count < left.length && left.at(-1 - count) === right.at(-1 - count)) count++;
  return count;
}

/** Moves index back to the start of its word or, in text without spaces, of its code point. */
function findWordStart(text: string, index: number): number {
  const precedingText = text.slice(Math.max(0, index - MAX_WORD_LENGTH), index);
  const partialWord = /\s(\S*)$/.exec(precedingText)?.[1];
  if (partialWord !== undefined) return index - partialWord.length;
  return splitsSurrogatePair(text, index) ? index - 1 : index;
}

/** Moves index on to the end of its word or, in text without spaces, of its code point. */
function findWordEnd(text: string, index: number): number {
  const spaceOffset = text.slice(index - 1, index + MAX_WORD_LENGTH).search(/\s/);
  if (spaceOffset !== -1) return index + spaceOffset;
  return splitsSurrogatePair(text, index) ? index + 1 : index;
}

/**
 * Returns what an edit added to previousText, extended to whole words.
 * When repeated words make the position ambiguous, the result covers every candidate.
 */
export function getInsertedText(previousText: string, nextText: string): string {
  if (nextText.startsWith(previousText)) {
    const startsNewWord = /\s/.test(nextText.charAt(previousText.length));
    return nextText.slice(
      startsNewWord ? previousText.length : findWordStart(nextText, previousText.length)
    );
  }
  const prefixLength = countCommonPrefix(previousText, nextText);
  const suffixLength = countCommonSuffix(previousText, nextText);
  const startIndex = Math.min(prefixLength, previousText.length - suffixLength);
  const endIndex = nextText.length - Math.min(suffixLength, previousText.length - prefixLength);
  return nextText.slice(findWordStart(nextText, startIndex), findWordEnd(nextText, endIndex));
}

/** Splits text between words into chunks of at most maxLength, which must be 2 or more. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainingText = text;
  while (remainingText.length > maxLength) {
    const splitIndex = findWordStart(remainingText, maxLength);
    chunks.push(remainingText.slice(0, splitIndex));
    remainingText = remainingText.slice(splitIndex);
  }
  return [...chunks, remainingText];
}
