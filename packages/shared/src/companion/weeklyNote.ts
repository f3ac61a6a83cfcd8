import { WEEKLY_NOTES, type WeeklyNote } from '../content/notes';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  parseLocalDate,
  type LocalDate,
} from '../rules/localDate';
import type { NoteHistory } from './noteHistory';

export const MIN_REPEAT_INTERVAL_WEEKS = 53;
/** Lets the week's note come back after one other note was shown under a wrong clock. */
const CURRENT_ENTRY_SEARCH_DEPTH = 2;

export const NOTE_PERIODS = [
  { period: 'firstThreeMonths', startWeek: 0, isWeekAligned: false },
  { period: 'toSixMonths', startWeek: 13, isWeekAligned: false },
  // This period's last notes lead up to the anniversary, so a late start skips its first ones.
  { period: 'toOneYear', startWeek: 26, isWeekAligned: true },
  { period: 'later', startWeek: 52, isWeekAligned: false },
] as const;

interface WeeklyNoteInput {
  weekStart: LocalDate;
  estimatedLossDate: LocalDate | null;
  noteHistory: NoteHistory;
}

/** Returns the Sunday on or before localDate. */
export function getNoteWeekStart(localDate: LocalDate): LocalDate {
  return addDays(localDate, -parseLocalDate(localDate).getDay());
}

export function findWeeklyNote(noteId: string | undefined): WeeklyNote | undefined {
  return WEEKLY_NOTES.find(({ id }) => id === noteId);
}

function countWeeksBetween(startDate: LocalDate, endDate: LocalDate): number {
  return Math.floor(countDaysBetween(startDate, endDate) / DAYS_PER_WEEK);
}

/** Returns the notes that fit the week, in order of preference. */
function listSuitableNotes({ weekStart, estimatedLossDate }: WeeklyNoteInput): WeeklyNote[] {
  const listPeriodNotes = (period: WeeklyNote['period']) =>
    WEEKLY_NOTES.filter((note) => note.period === period);
  const notes = [
    ...listPeriodNotes('anyTime'),
    ...WEEKLY_NOTES.filter((note) => note.suitsAnyTime),
  ];

  if (estimatedLossDate !== null) {
    const weekCount = countWeeksBetween(estimatedLossDate, weekStart);
    const { period, startWeek, isWeekAligned } =
      NOTE_PERIODS.findLast((candidate) => weekCount >= candidate.startWeek) ?? NOTE_PERIODS[0];
    const periodNotes = listPeriodNotes(period);
    notes.unshift(...periodNotes.slice(isWeekAligned ? weekCount - startWeek : 0), ...periodNotes);
  }
  return [...new Set(notes)];
}

function wasShownInAnotherRecentWeek(note: WeeklyNote, input: WeeklyNoteInput): boolean {
  return input.noteHistory.some(
    ({ noteId, weekStart }) =>
      noteId === note.id &&
      weekStart !== input.weekStart &&
      Math.abs(countWeeksBetween(weekStart, input.weekStart)) < MIN_REPEAT_INTERVAL_WEEKS
  );
}

/** A note recorded for the week stays, unless it no longer fits or a restore shows it to be a repeat. */
function findCurrentNote(suitableNotes: WeeklyNote[], input: WeeklyNoteInput) {
  return input.noteHistory
    .slice(-CURRENT_ENTRY_SEARCH_DEPTH)
    .filter(({ weekStart }) => weekStart === input.weekStart)
    .flatMap(({ noteId }) => suitableNotes.filter(({ id }) => id === noteId))
    .findLast((note) => !wasShownInAnotherRecentWeek(note, input));
}

/** Recency is the position in the history, which a wrong clock cannot change. */
function findNextNote(suitableNotes: WeeklyNote[], input: WeeklyNoteInput) {
  const { noteHistory } = input;
  const historyIndexes = new Map(noteHistory.map(({ noteId }, index) => [noteId, index]));
  const getHistoryIndex = ({ id }: WeeklyNote) => historyIndexes.get(id) ?? -1;
  const isAvailable = (note: WeeklyNote) =>
    !historyIndexes.has(note.id) ||
    (noteHistory.length - getHistoryIndex(note) > MIN_REPEAT_INTERVAL_WEEKS &&
      !wasShownInAnotherRecentWeek(note, input));

  const leastRecentFirst = [
    ...suitableNotes.filter(({ id }) => !historyIndexes.has(id)),
    ...suitableNotes
      .filter(({ id }) => historyIndexes.has(id))
      .sort((first, second) => getHistoryIndex(first) - getHistoryIndex(second)),
  ];
  const previousTheme = findWeeklyNote(noteHistory.at(-1)?.noteId)?.theme;
  return (
    leastRecentFirst.find((note) => note.theme !== previousTheme && isAvailable(note)) ??
    leastRecentFirst[0]
  );
}

/** Returns the week's note. The caller appends it to noteHistory once it has been shown. */
export function selectWeeklyNote(input: WeeklyNoteInput): WeeklyNote {
  const suitableNotes = listSuitableNotes(input);
  const note = findCurrentNote(suitableNotes, input) ?? findNextNote(suitableNotes, input);
  if (!note) throw new Error(`No weekly note suits weekStart ${input.weekStart}`);
  return note;
}
