import type { TemplateText } from './types';

/** Replaces each partner token with `partnerName`, or with "your partner" when it is null or blank. */
export function renderTemplate(text: TemplateText, partnerName: string | null): string {
  const trimmedName = partnerName?.trim();
  // A single pass with a replacer function keeps "$&" or "{partner}" in a name literal.
  return text.replace(/\{[Pp]artner\}/g, (token) => {
    if (trimmedName) return trimmedName;
    return token === '{Partner}' ? 'Your partner' : 'your partner';
  });
}

/** Renders words that the user sends, where the fallback is "my partner". */
export function renderMessage(text: TemplateText, partnerName: string | null): string {
  return renderTemplate(text, partnerName?.trim() ? partnerName : 'my partner');
}

/** Splits `text` at blank lines into trimmed, non-empty paragraphs. */
export function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '');
}
