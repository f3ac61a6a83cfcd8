import { WEEKLY_NOTES, type Html, type WeeklyNote } from '../../../packages/shared/src';
import { formatParagraphs, formatRemark } from '../blocks';
import { formatPlayer } from '../recordings';
import { createReference, formatPieceLink } from '../references';
import type { Chapter, Entry } from '../types';

export const NOTE_PERIOD_TITLES: Record<WeeklyNote['period'], string> = {
  firstThreeMonths: 'The first three months',
  toSixMonths: 'To six months',
  toOneYear: 'To a year',
  later: 'Later',
  anyTime: 'Any time',
};

function formatNextStep(nextStep: WeeklyNote['nextStep']): Html | null {
  switch (nextStep.type) {
    case 'practice':
      return formatRemark('Leads to', formatPieceLink(nextStep.practiceId));
    case 'reading':
      return formatRemark('Leads to', formatPieceLink(nextStep.readingId));
    case 'journal':
      return formatRemark('Leads to a journal prompt', nextStep.prompt);
    case 'action':
      return formatRemark('Leads to a small action', nextStep.actionText);
  }
}

function createNoteEntry(note: WeeklyNote): Entry {
  const suitsOtherPeriods = note.suitsAnyTime && note.period !== 'anyTime';
  return {
    reference: createReference('note', note.id),
    title: note.title,
    blocks: [
      suitsOtherPeriods ? formatRemark('Also meant for', 'any time, even the first week.') : null,
      formatPlayer(note.audioAsset),
      formatParagraphs(note.loadBody()),
      formatNextStep(note.nextStep),
    ],
  };
}

export function createNotesChapter(): Chapter {
  return {
    id: 'notes',
    title: 'Weekly notes',
    summary: 'She gets one a week, chosen by roughly how long it has been.',
    sections: Object.entries(NOTE_PERIOD_TITLES).map(([period, title]) => ({
      title,
      entries: WEEKLY_NOTES.filter((note) => note.period === period).map(createNoteEntry),
    })),
  };
}
