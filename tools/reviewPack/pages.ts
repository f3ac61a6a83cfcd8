import { createHash } from 'node:crypto';

import {
  formatLocalDate,
  html,
  renderTemplate,
  type Html,
  type LocalDate,
} from '../../packages/shared/src';
import { createChapters } from './chapters';
import { createExampleDoctorPage, EXAMPLE_NOTE_FILE_NAME } from './chapters/doctorNote';
import { formatIntroduction, formatReviewerNotes } from './introduction';
import { createReference } from './references';
import type { Chapter, Entry } from './types';

export const INDEX_FILE_NAME = 'index.html';
export const STYLESHEET_FILE_NAME = 'pack.css';
const COMBINED_FILE_NAME = 'everything.html';
const EDITION_HASH_LENGTH = 6;

function formatEntry({ reference, title, blocks }: Entry): Html {
  return html`<article id="${reference}">
    <header>
      <h3>${renderTemplate(title, null)}</h3>
      <a class="reference" href="#${reference}">${reference}</a>
    </header>
    ${blocks}
  </article>`;
}

function formatChapter({ id, title, summary, sections }: Chapter, index: number): Html {
  const links = sections.map(
    (section) => html`<a href="#${createReference(id, section.title)}">${section.title}</a>`
  );
  const content = sections.map(
    (section) =>
      html`<h2 id="${createReference(id, section.title)}">${section.title}</h2>
        ${section.entries.map(formatEntry)}`
  );
  return html`<section class="chapter">
    <h1>${index + 1}. ${title}</h1>
    <p>${summary}</p>
    <nav aria-label="${title}">${links}</nav>
    ${content}
  </section>`;
}

function formatContents(chapters: readonly Chapter[]): Html {
  const items = chapters.map(({ id, title, sections }) => {
    const entryCount = sections.flatMap(({ entries }) => entries).length;
    return html`<li>
      <a href="${id}.html">${title}</a> <span class="remark">${entryCount} pieces</span>
    </li>`;
  });
  return html`<section class="contents">
    <h2>What is in the pack</h2>
    <ol>
      ${items}
    </ol>
    <p>
      Print any part from your browser. To search or print it all, open
      <a href="${COMBINED_FILE_NAME}">everything on one page</a>.
    </p>
  </section>`;
}

// createPrintablePage does not serve here, because its content policy blocks audio and fonts.
function formatDocument(title: string, edition: string, body: Html): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Linden: ${title}</title>
        <link rel="stylesheet" href="${STYLESHEET_FILE_NAME}" />
      </head>
      <body>
        <header class="remark">
          <a href="${INDEX_FILE_NAME}">Linden: first page</a> <span>${edition}</span>
        </header>
        <main>${body}</main>
      </body>
    </html>`.markup;
}

/** Returns each HTML document by its file name. */
export function createPages(today: LocalDate): Map<string, string> {
  const chapters = createChapters();
  const chapterPages = chapters.map((chapter, index) => ({
    fileName: `${chapter.id}.html`,
    title: chapter.title,
    body: formatChapter(chapter, index),
  }));
  const frontMatter = html`${formatIntroduction()}${formatContents(chapters)}${formatReviewerNotes()}`;
  const combinedBody = html`${frontMatter}${chapterPages.map(({ body }) => body)}`;
  const textHash = createHash('sha256').update(combinedBody.markup).digest('hex');
  const edition = `Edition ${textHash.slice(0, EDITION_HASH_LENGTH)}, ${formatLocalDate(today)}`;

  const documents = [
    { fileName: INDEX_FILE_NAME, title: 'A pack for reviewers', body: frontMatter },
    { fileName: COMBINED_FILE_NAME, title: 'The whole pack', body: combinedBody },
    ...chapterPages,
  ].map(({ fileName, title, body }) => [fileName, formatDocument(title, edition, body)] as const);
  return new Map([...documents, [EXAMPLE_NOTE_FILE_NAME, createExampleDoctorPage()]]);
}
