/**
 * Converts between text and base64-encoded UTF-8 with the engine's built-ins. The `utf8` mode of
 * react-native-fs does the same in JavaScript, in one task that takes seconds per megabyte.
 */
import { yieldToEventLoop } from '@linden/shared';

import { InvalidUtf8Error } from './FileService';

declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/** A multiple of 4, so that each base64 slice decodes alone. */
export const SLICE_LENGTH = 256 * 1024;

/** A lead byte at the end of a string, with fewer than three continuation bytes after it. */
const TRAILING_SEQUENCE = /[\xc0-\xff][\x80-\xbf]{0,2}$/;

/** Yields at least one slice. Their bytes, concatenated, are the UTF-8 encoding of text. */
export function* encodeBase64Slices(text: string): Generator<string> {
  let start = 0;
  do {
    const splitsSurrogatePair = (text.codePointAt(start + SLICE_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + SLICE_LENGTH + (splitsSurrogatePair ? 1 : 0);
    yield btoa(unescape(encodeURIComponent(text.slice(start, end).toWellFormed())));
    start = end;
  } while (start < text.length);
}

export function decodeUtf8(bytes: string): string {
  try {
    return decodeURIComponent(escape(bytes));
  } catch {
    throw new InvalidUtf8Error();
  }
}

export async function decodeBase64Text(base64: string): Promise<string> {
  const parts: string[] = [];
  let carriedBytes = '';
  for (let start = 0; start < base64.length; start += SLICE_LENGTH) {
    if (start > 0) await yieldToEventLoop();
    const bytes = carriedBytes + atob(base64.slice(start, start + SLICE_LENGTH));
    // The last character may continue in the next slice.
    carriedBytes = TRAILING_SEQUENCE.exec(bytes.slice(-3))?.[0] ?? '';
    parts.push(decodeUtf8(bytes.slice(0, bytes.length - carriedBytes.length)));
  }
  return [...parts, decodeUtf8(carriedBytes)].join('');
}
