import {
  listTaskQuestions,
  TASK_PERIOD_LABELS,
  TASK_PERIODS,
  TIME_LIMIT_CAVEAT,
  TIME_LIMIT_LABEL,
  type TaskDeclaration,
} from '../../../packages/shared/src';
import { OFFER_MONTH_COUNT } from '../../../packages/shared/src/paperwork/homeOffer';
import { listTaskDeclarations } from '../../../packages/shared/src/paperwork/tasks';
import { formatParagraphs, formatRemark, formatSubheading, formatTitledList } from '../blocks';
import { createReference, formatPieceLink } from '../references';
import type { Chapter, Entry } from '../types';

function describeExclusion({ excludedBy }: TaskDeclaration): string | undefined {
  const question = listTaskQuestions().find(({ id }) => id === excludedBy?.questionId);
  if (!question) return undefined;
  const labels = question.answers
    .filter(({ id }) => excludedBy?.answerIds.includes(id))
    .map(({ label }) => `"${label}"`);
  return `she answers ${labels.join(' or ')} to "${question.prompt}"`;
}

function createTaskEntry(task: TaskDeclaration): Entry {
  return {
    reference: createReference('task', task.id),
    title: task.title,
    blocks: [
      formatRemark('Listed as', task.summary),
      formatRemark('Marked', task.timeLimitKind && TIME_LIMIT_LABEL),
      formatRemark('Left out if', describeExclusion(task)),
      formatParagraphs(task.reason),
      formatTitledList('What to have to hand', task.items),
      formatSubheading('What to say'),
      formatParagraphs(task.script),
      formatRemark('Leads to', ...(task.nextIds ?? []).map(formatPieceLink)),
    ],
  };
}

export function createPaperworkChapter(): Chapter {
  return {
    id: 'paperwork',
    title: 'Things to sort out',
    summary: `The practical tasks after a death. The home screen offers them for the first ${OFFER_MONTH_COUNT} months.`,
    sections: [
      {
        title: 'Before the list',
        entries: [
          {
            reference: 'paperwork-questions',
            title: 'Questions that shorten the list',
            blocks: listTaskQuestions().map(({ prompt, answers }) =>
              formatTitledList(
                prompt,
                answers.map(({ label }) => label)
              )
            ),
          },
          {
            reference: 'paperwork-caveat',
            title: 'Shown beside the time limits',
            blocks: [formatParagraphs(TIME_LIMIT_CAVEAT)],
          },
        ],
      },
      ...TASK_PERIODS.map((period) => ({
        title: TASK_PERIOD_LABELS[period],
        entries: listTaskDeclarations(period).map(createTaskEntry),
      })),
    ],
  };
}
