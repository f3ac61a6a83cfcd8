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
 * Splits an edit that does not fit into the text that stays and the whole words that move on.
 * When repeated words make the edit's position ambiguous, movedText covers every candidate.
 */
export function splitOverflow(previousText: string, nextText: string) {
  if (nextText.startsWith(previousText)) {
    const startsNewWord = /\s/.test(nextText.charAt(previousText.length));
    const index = startsNewWord
      ? previousText.length
      : findWordStart(nextText, previousText.length);
    return { keptText: nextText.slice(0, index), movedText: nextText.slice(index).trimStart() };
  }
  const prefixLength = countCommonPrefix(previousText, nextText);
  const suffixLength = countCommonSuffix(previousText, nextText);
  const startIndex = Math.min(prefixLength, previousText.length - suffixLength);
  const endIndex = nextText.length - Math.min(suffixLength, previousText.length - prefixLength);
  const movedText = nextText.slice(
    findWordStart(nextText, startIndex),
    findWordEnd(nextText, endIndex)
  );
  return { keptText: previousText, movedText: movedText.trimStart() };
}

/**
 * Adds a further keystroke to refusedText. A refusal resets the field to acceptedText, so nextText
 * lacks the refused characters unless it arrived before that reset.
 */
export function extendRefusedText(acceptedText: string, refusedText: string, nextText: string) {
  const includesRefusedText =
    nextText.length > refusedText.length && nextText.startsWith(refusedText);
  if (includesRefusedText || !nextText.startsWith(acceptedText)) return nextText;
  return refusedText + nextText.slice(acceptedText.length);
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
