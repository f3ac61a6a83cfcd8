import {
  CIRCUMSTANCES,
  DAY_PLAN_QUESTIONS,
  EMOTION_LABELS,
  LEAF_EXERCISE,
  LOSS_PERIODS,
  TOPICS,
  VALUE_LABELS,
} from '../../../packages/shared/src';
import { MOOD_LABELS } from '../../../packages/shared/src/content/labels';
import { TOOLS } from '../../../packages/shared/src/content/tools';
import { formatList, formatParagraphs, formatTable, formatTitledList } from '../blocks';
import { createReference, getPieceReference } from '../references';
import type { Chapter, Entry } from '../types';

function createChoicesEntry(id: string, title: string, labels: readonly string[]): Entry {
  return { reference: createReference('choices', id), title, blocks: [formatList(labels)] };
}

export function createToolsChapter(): Chapter {
  return {
    id: 'tools',
    title: 'Other tools and choices',
    summary: 'The smaller exercises, the answers she can pick from, and how things are listed.',
    sections: [
      {
        title: 'Exercises',
        entries: [
          {
            reference: 'exercise-leaf',
            title: LEAF_EXERCISE.title,
            blocks: [
              formatParagraphs(LEAF_EXERCISE.body),
              formatTitledList(LEAF_EXERCISE.prompt, LEAF_EXERCISE.exampleThoughts),
            ],
          },
          {
            reference: 'exercise-day-plan',
            title: 'A plan for a date that matters',
            blocks: DAY_PLAN_QUESTIONS.map(({ question, choices }) =>
              formatTitledList(question, choices)
            ),
          },
        ],
      },
      {
        title: 'Choices',
        entries: [
          createChoicesEntry('mood', 'Her mood, in a check-in', MOOD_LABELS),
          createChoicesEntry('feelings', 'A feeling to make room for', EMOTION_LABELS),
          createChoicesEntry('values', 'What matters to her', VALUE_LABELS),
          createChoicesEntry(
            'time',
            'How long it has been',
            LOSS_PERIODS.map(({ label }) => label)
          ),
          {
            reference: 'choices-circumstances',
            title: 'Her circumstances',
            blocks: [
              formatTable(
                ['Heading', 'What she chooses'],
                CIRCUMSTANCES.map(({ title, label }) => [title, label])
              ),
            ],
          },
        ],
      },
      {
        title: 'How Find support lists things',
        entries: [
          {
            reference: 'topics',
            title: 'The topics',
            blocks: [
              formatTable(
                ['Topic', 'Listed as'],
                TOPICS.map(({ title, summary }) => [title, summary])
              ),
            ],
          },
          ...TOOLS.map((tool) => ({
            reference: getPieceReference(tool),
            title: tool.title,
            blocks: [formatParagraphs(tool.summary)],
          })),
        ],
      },
    ],
  };
}
