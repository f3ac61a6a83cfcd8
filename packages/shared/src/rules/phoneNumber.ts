const DECIMAL_DIGIT = /\p{Nd}/u;

/** An international prefix and a calling code, then a bracket that opens with a zero. */
const BRACKETED_ZERO = /^([\s(]*(?:\+|0011|011|00)[\s()-]*(\d{1,3})[\s)-]*\(\s*)0/;

/** Italy, San Marino, Ivory Coast, Benin and Congo, where a leading zero is not a trunk prefix. */
const CALLING_CODES_WITH_DIALED_ZERO = ['39', '378', '225', '229', '242'];

/** Unicode encodes each script's digits in order from zero, and two scripts can be adjacent. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

function convertToAscii(text: string): string {
  return (
    text
      // Skips superscripts and fractions, so that a pasted footnote mark is rejected, not dialed.
      .replace(/\P{No}+/gu, (run) => run.normalize('NFKC'))
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Nd}/gu, convertToAsciiDigit)
      .replace(/[\p{Pd}\u2212\u30fc]/gu, '-')
      .replace(/\p{Ps}/gu, '(')
      .replace(/\p{Pe}/gu, ')')
  );
}

function removeTrunkZero(text: string): string {
  return text.replace(BRACKETED_ZERO, (match, prefix: string, callingCode: string) =>
    CALLING_CODES_WITH_DIALED_ZERO.includes(callingCode) ? match : prefix
  );
}

/** Tidies a typed or pasted number. Unknown characters remain, for validation to reject. */
export function normalizePhoneNumber(text: string): string {
  return removeTrunkZero(convertToAscii(text).replaceAll('.', ' '))
    .replace(/[()\s]+/g, ' ')
    .trim();
}

/** Returns a normalized number without its separators. */
export function getDialString(phone: string): string {
  return phone.replace(/[^\d+]/g, '');
}
