import { foldForSearch } from '@linden/shared';

import type { SqlCondition } from './queryPage';

/*
 * The phone's SQLite has no FTS5. Instead, each entry has a signature: a Bloom filter of the
 * n-grams in its folded text. A search scans the signatures in an index, and reads the text only
 * of entries that may match. Signatures are stored, so changing the hash needs a migration.
 */

const NGRAM_LENGTH = 4;
const TEXT_CHARACTERS_PER_SIGNATURE_BYTE = 5;
// Keeps an index entry within one 4 KB page.
const MAX_SIGNATURE_BYTES = 900;
// A byte is 0b01xxxxxx, which makes the signature ASCII text without NUL.
const EMPTY_SIGNATURE_BYTE = 0x40;
const BITS_PER_SIGNATURE_BYTE = 6;
const MAX_TESTED_NGRAMS = 24;

/** Returns a 24-bit multiplicative hash of the n-gram that starts at offset. */
function hashNgram(text: string, offset: number): number {
  let hash = 0;
  for (let index = offset; index < offset + NGRAM_LENGTH; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x9e3779b1);
  }
  return hash >>> 8;
}

/** Calls visit for each n-gram. byteIndex is to be taken modulo the signature's length. */
function visitNgramBits(text: string, visit: (byteIndex: number, bitMask: number) => void): void {
  for (let offset = 0; offset + NGRAM_LENGTH <= text.length; offset++) {
    const hash = hashNgram(text, offset);
    visit(Math.floor(hash / BITS_PER_SIGNATURE_BYTE), 1 << (hash % BITS_PER_SIGNATURE_BYTE));
  }
}

export function buildSearchColumns(text: string): { signature: string; foldedText: string } {
  const foldedText = foldForSearch(text);
  const byteCount = Math.min(
    Math.ceil(foldedText.length / TEXT_CHARACTERS_PER_SIGNATURE_BYTE),
    MAX_SIGNATURE_BYTES
  );
  const bytes = new Array<number>(byteCount).fill(EMPTY_SIGNATURE_BYTE);
  visitNgramBits(foldedText, (byteIndex, bitMask) => {
    const index = byteIndex % byteCount;
    bytes[index] = (bytes[index] ?? EMPTY_SIGNATURE_BYTE) | bitMask;
  });
  return { signature: String.fromCharCode(...bytes), foldedText };
}

// substr and length take constant time on a BLOB, and linear time on TEXT.
const SIGNATURE_BIT_SQL =
  'unicode(substr(CAST(signature AS BLOB), ? % length(CAST(signature AS BLOB)) + 1, 1)) & ?';

/** Returns the conditions that a matching journalSummary row meets: none for blank searchText. */
export function buildSearchConditions(searchText: string): SqlCondition[] {
  const foldedText = foldForSearch(searchText);
  if (foldedText === '') return [];
  const bitConditions: SqlCondition[] = [];
  visitNgramBits(foldedText, (byteIndex, bitMask) => {
    bitConditions.push({ sql: SIGNATURE_BIT_SQL, params: [byteIndex, bitMask] });
  });
  return [
    ...bitConditions.slice(0, MAX_TESTED_NGRAMS),
    { sql: 'instr(foldedText, ?)', params: [foldedText] },
  ];
}
