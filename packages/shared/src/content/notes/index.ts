import { ANY_TIME_NOTES } from './anyTime';
import { FIRST_THREE_MONTHS_NOTES } from './firstThreeMonths';
import { LATER_NOTES } from './later';
import { TO_ONE_YEAR_NOTES } from './toOneYear';
import { TO_SIX_MONTHS_NOTES } from './toSixMonths';
import type { NoteDeclaration, WeeklyNote } from './types';

export type { WeeklyNote };

function createNotes(
  period: WeeklyNote['period'],
  declarations: readonly NoteDeclaration[]
): WeeklyNote[] {
  return declarations.map((declaration) => ({
    ...declaration,
    period,
    suitsAnyTime: declaration.suitsAnyTime ?? period === 'anyTime',
    audioAsset: `note_${declaration.id.replace(/[A-Z]/g, '_$&').toLowerCase()}`,
  }));
}

/** Within a period, the notes are in the order in which they are best read. */
export const WEEKLY_NOTES: readonly WeeklyNote[] = [
  ...createNotes('firstThreeMonths', FIRST_THREE_MONTHS_NOTES),
  ...createNotes('toSixMonths', TO_SIX_MONTHS_NOTES),
  ...createNotes('toOneYear', TO_ONE_YEAR_NOTES),
  ...createNotes('later', LATER_NOTES),
  ...createNotes('anyTime', ANY_TIME_NOTES),
];
