const MAX_BYTES_PER_CODE_UNIT = 3;

/** Counts instead of encoding, which would allocate a copy of text. text must be well formed. */
export function exceedsUtf8Size(text: string, maxBytes: number): boolean {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes) return false;
  let byteCount = text.length;
  for (let index = 0; index < text.length && byteCount <= maxBytes; index++) {
    const codeUnit = text.charCodeAt(index);
    const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
    if (codeUnit >= 0x80) byteCount++;
    if (codeUnit >= 0x800 && !isSurrogate) byteCount++;
  }
  return byteCount > maxBytes;
}
