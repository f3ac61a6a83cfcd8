import { LESSONS, type Html, type Lesson, type Step } from '../../../packages/shared/src';
import { formatParagraphs, formatRemark, formatSubheading, formatTitledList } from '../blocks';
import { formatPlayer, formatRecording } from '../recordings';
import { createReference, formatPieceLink, getPieceReference } from '../references';
import type { Chapter, Section } from '../types';

const STEP_ACTIVITIES: Record<Step['type'], string> = {
  read: 'Reads, or listens.',
  audio: 'Listens.',
  breathing: 'Breathes in time with a circle that grows and shrinks.',
  bodyScan: 'Listens, while an outline shows each part of the body.',
  unhook: 'Types a thought, sees it after "I am noticing the thought that", and puts it on a leaf.',
  values: 'Chooses what matters to her, and plans a small action.',
  journal: 'Writes in her journal.',
  makingRoom: 'Names a feeling, and rates it before and after listening.',
};

function listStepBlocks(step: Step): (Html | null)[] {
  const text = formatParagraphs(step.body, ...('prompt' in step ? [step.prompt] : []));
  switch (step.type) {
    case 'read':
      return [
        formatPlayer(step.audioAsset),
        text,
        formatRemark('Leads to', ...(step.nextIds ?? []).map(formatPieceLink)),
      ];
    case 'unhook':
      return [text, formatTitledList('Examples', step.exampleThoughts)];
    case 'values':
      return [text, formatTitledList('Examples', step.exampleActions)];
    default:
      return [text, 'audioAsset' in step ? formatRecording(step.audioAsset) : null];
  }
}

function createLessonSection(lesson: Lesson): Section {
  const reference = getPieceReference(lesson);
  const { words, skill, next } = lesson.closing;
  return {
    title: `Lesson ${lesson.order}: ${lesson.title}`,
    entries: [
      { reference, title: 'What it is about', blocks: [formatParagraphs(lesson.summary)] },
      ...lesson.steps.map((step) => ({
        reference: createReference(reference, 'step', step.order),
        title: step.title,
        blocks: [
          formatRemark('What she does', STEP_ACTIVITIES[step.type]),
          ...listStepBlocks(step),
        ],
      })),
      {
        reference: createReference(reference, 'closing'),
        title: 'When the lesson is complete',
        blocks: [
          formatParagraphs(words),
          formatSubheading(skill.title),
          formatParagraphs(skill.text, next.text),
          formatRemark('Leads to', formatPieceLink(next.practiceId)),
        ],
      },
    ],
  };
}

export function createLessonsChapter(): Chapter {
  return {
    id: 'lessons',
    title: 'The lessons',
    summary: 'Five skills, which she can take in any order and at any pace.',
    sections: LESSONS.map(createLessonSection),
  };
}
