import { html, renderTemplate, splitParagraphs, type Html } from '../../packages/shared/src';

type Content = string | Html;

/** Strings can hold partner tokens, which are rendered as for a user who gave no name. */
function renderContent(content: Content): Content {
  return typeof content === 'string' ? renderTemplate(content, null) : content;
}

export function formatParagraphs(...texts: string[]): Html {
  const paragraphs = texts.flatMap(splitParagraphs).map(renderContent);
  return html`${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}`;
}

export function formatSubheading(text: string): Html {
  return html`<h4>${renderContent(text)}</h4>`;
}

/** Numbers the items, so that a comment can name one. */
export function formatList(items: readonly Content[]): Html {
  return html`<ol>
    ${items.map((item) => html`<li>${renderContent(item)}</li>`)}
  </ol>`;
}

export function formatTitledList(title: string, items: readonly Content[]): Html {
  return html`${formatSubheading(title)}${formatList(items)}`;
}

/** Formats a remark to the reviewer. Returns null when there is no content. */
export function formatRemark(label: string, ...contents: (Content | undefined)[]): Html | null {
  const items = contents.filter((content) => content !== undefined).map(renderContent);
  if (items.length === 0) return null;
  const separatedItems = items.map((item, index) => html`${index > 0 ? '; ' : ''}${item}`);
  return html`<p class="remark"><b>${label}:</b> ${separatedItems}</p>`;
}

/** The first cell of each row is its header. */
export function formatTable(
  headings: readonly string[],
  rows: readonly (readonly [Content, ...Content[]])[]
): Html {
  const bodyRows = rows.map(
    ([header, ...cells]) =>
      html`<tr>
        <th scope="row">${renderContent(header)}</th>
        ${cells.map((cell) => html`<td>${renderContent(cell)}</td>`)}
      </tr>`
  );
  return html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

/** source has no URL scheme. It is the link's text too, so that it survives printing. */
export function formatSourceLink(source: string): Html {
  return html`<a class="source" href="https://${source}">${source}</a>`;
}
