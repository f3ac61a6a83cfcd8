import { splitParagraphs } from '../content/templates';
import { html, type Html } from './html';

export const PRINTING_ADVICE =
  'Send it to yourself, or to someone with a printer. It opens and prints from a browser.';

const BASE_CSS = `
@page { margin: 22mm 20mm; }
body { max-width: 34em; margin: 0 auto; padding: 2em 1.25em; background: #fff; color: #0f172a;
  font: 13pt/1.55 Georgia, 'Noto Serif', serif; overflow-wrap: anywhere; }
h1, h2 { line-height: 1.2; break-after: avoid; }
h1 { margin: 0 0 0.4em; font-size: 2em; font-weight: normal; }
h2 { margin: 1.4em 0 0.4em; font-size: 1.15em; }
p { margin: 0 0 0.7em; orphans: 2; widows: 2; }
.writing { white-space: pre-wrap; }
@media print { body { padding: 0; } }`;

/** Sets the user's text as paragraphs, keeping its line breaks and direction. */
export function formatHtmlParagraphs(text: string): Html[] {
  return splitParagraphs(text).map((lines) => html`<p class="writing" dir="auto">${lines}</p>`);
}

interface PrintablePage {
  title: string;
  body: Html;
  /** Added after the base styles, unescaped. Must not contain user input. */
  css?: string;
}

/** Returns a self-contained HTML document, which can run no script and load no resource. */
export function createPrintablePage({ title, body, css = '' }: PrintablePage): string {
  const style: Html = { markup: `<style>${BASE_CSS}\n${css}</style>` };
  const policy = "default-src 'none'; style-src 'unsafe-inline'";
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${policy}" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
