import { createPrintablePage, formatHtmlParagraphs, html } from '../printable';
import type { JournalEntry } from '../records';
import { formatLocalDate } from '../rules/localDate';

type Memory = Pick<JournalEntry, 'prompt' | 'text' | 'localDate'>;

/** A longer memory may run on to the next sheet, so that it leaves no large gap. */
const MAX_UNBROKEN_LENGTH = 700;

const CSS = `
header { margin: 2.5em 0 2em; text-align: center; }
h1 { font-size: 2.4em; }
h2 { margin-top: 0; color: #0f5751; font-size: 1em; font-style: italic; font-weight: normal; }
article { margin-bottom: 1.8em; }
article::before { content: ''; display: block; width: 3em; margin: 0 auto 1.8em;
  border-top: 1px solid #0f766e; break-after: avoid; }
.unbroken { break-inside: avoid; }
.date { color: #475569; font-size: 0.85em; text-align: right; break-before: avoid; }`;

function formatMemory({ prompt, text, localDate }: Memory) {
  const heading = prompt === null ? null : html`<h2>${prompt}</h2>`;
  return html`<article class="${text.length > MAX_UNBROKEN_LENGTH ? '' : 'unbroken'}">
    ${heading}${formatHtmlParagraphs(text)}
    <p class="date">Written ${formatLocalDate(localDate)}</p>
  </article>`;
}

export function getRememberingTitle(partnerName: string | null): string {
  return partnerName ? `Remembering ${partnerName}` : 'Remembering';
}

/** Returns a printable HTML document of the memories, in the given order. */
export function formatMemoryPage(memories: readonly Memory[], partnerName: string | null): string {
  const title = getRememberingTitle(partnerName);
  const body = html`<header><h1>${title}</h1></header>
    ${memories.map(formatMemory)}`;
  return createPrintablePage({ title, body, css: CSS });
}
