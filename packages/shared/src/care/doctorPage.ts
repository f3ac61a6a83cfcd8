import { DOCTOR_NOTE_GUIDANCE } from '../content/care';
import { createPrintablePage, html } from '../printable';
import type { DoctorSummary, SummaryAnswer } from './doctorSummary';

// Sized so that the longest possible note fits one sheet of A4 or US Letter.
const CSS = `
@page { margin: 12mm 14mm; }
body { max-width: 40em; font: 14pt/1.22 Arial, Helvetica, sans-serif; }
h1 { margin: 0.1em 0 0.35em; font-size: 1.45em; font-weight: bold; }
h2 { margin: 0.65em 0 0.15em; font-size: 1em; color: #0f766e; }
p { margin: 0; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0.13em 0.5em 0.13em 0; border-top: 1px solid #cbd5e1; text-align: left; vertical-align: baseline; }
th { width: 34%; font-weight: normal; }
small { font-size: 0.86em; color: #404e63; }
.urgent small { display: block; }
.urgent { padding: 0.3em 0.6em; border: 2pt solid; border-radius: 6pt; }
footer { margin-top: 0.65em; }`;

function formatPreviousAnswer({ previousAnswer }: SummaryAnswer) {
  return previousAnswer && html`<small>Was: ${previousAnswer}</small>`;
}

/** Returns the summary as a printable HTML document. */
export function createDoctorPage(summary: DoctorSummary): string {
  const { urgentAnswer, skippedText } = summary;
  const title = `${summary.title}, ${summary.dateText}`;
  const rows = summary.answers.map(
    (row) =>
      html`<tr>
        <th scope="row">${row.topic}</th>
        <td><b>${row.answer}</b></td>
        <td>${formatPreviousAnswer(row)}</td>
      </tr>`
  );
  const sections = summary.sections
    .concat(summary.requests ?? [])
    .map(({ heading, lines }) => [
      html`<h2>${heading}</h2>`,
      lines.map((line) => html`<p dir="auto">${line}</p>`),
    ]);
  const body = html`
    <p>${title}</p>
    <h1>${summary.lossText}</h1>
    ${urgentAnswer && html`<p class="urgent">${urgentAnswer.topic}: <b>${urgentAnswer.answer}</b>${formatPreviousAnswer(urgentAnswer)}</p>`}
    <h2>${summary.answersHeading}</h2>
    <table>
      ${rows}
    </table>
    ${skippedText && html`<p><small>${skippedText}</small></p>`} ${sections}
    <footer><small>${DOCTOR_NOTE_GUIDANCE.disclaimer}</small></footer>
  `;
  return createPrintablePage({ title, body, css: CSS });
}
