import {
  COUNTRIES,
  html,
  listCountryNotes,
  TASK_PERIODS,
  type Country,
  type CountryNote,
  type Html,
} from '../../../packages/shared/src';
import { listTaskDeclarations } from '../../../packages/shared/src/paperwork/tasks';
import { formatParagraphs, formatRemark, formatSourceLink, formatSubheading } from '../blocks';
import { createReference } from '../references';
import type { Chapter, Section } from '../types';

function formatCountryNote({ title, organization, text, timeLimit, contact }: CountryNote): Html {
  const blocks = [
    formatSubheading(title),
    formatRemark('Whom to ask', organization),
    formatParagraphs(text),
    html`<p><b>${timeLimit.text}</b></p>`,
    formatRemark('Source', ...timeLimit.sources.map(formatSourceLink)) ??
      formatRemark('Source', 'none could be read, so Linden gives no period.'),
    contact ? formatRemark(`Phone ${contact.phone}, from`, formatSourceLink(contact.source)) : null,
  ];
  return html`<div class="fact">${blocks}</div>`;
}

function createCountrySection({ code, name }: Country): Section {
  const entries = TASK_PERIODS.flatMap(listTaskDeclarations).map(({ id, title }) => ({
    reference: createReference('deadline', code, id),
    title,
    blocks: listCountryNotes(code)
      .filter(({ taskId }) => taskId === id)
      .map(formatCountryNote),
  }));
  return { title: name, entries: entries.filter(({ blocks }) => blocks.length > 0) };
}

export function createDeadlinesChapter(): Chapter {
  return {
    id: 'deadlines',
    title: 'Deadlines, by country',
    summary:
      'Whom to tell and what to claim, with each time limit and the page it was read on. The pages were saved copies, some of them years old. No lawyer or benefits adviser has checked them.',
    sections: COUNTRIES.map(createCountrySection).filter(({ entries }) => entries.length > 0),
  };
}
