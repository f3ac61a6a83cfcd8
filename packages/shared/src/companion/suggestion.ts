import {
  isPieceSuitable,
  PRACTICES,
  READINGS,
  type CircumstanceId,
  type Practice,
} from '../content';
import type { SuitabilityRules } from '../content/suitability';
import type { Piece } from '../findSupport';
import type { CheckIn } from '../records';
import { countDaysBetween, type LocalDate } from '../rules/localDate';
import { countMonthsSinceLoss, getMinMonthCount } from '../rules/lossPeriods';
import { SUGGESTED_TOOLS } from './suggestedTools';

/** Not seven, so that a visit on the same day each week meets a different part of the cycle. */
export const CYCLE_DAYS = 6;
/** A piece whose months end by this one is offered once in every cycle. */
export const EARLY_MONTH_COUNT = 3;
export const MAX_LOW_MOOD = 2;

/** The night card and the date card offer these. */
const RESERVED_PRACTICE_IDS: readonly Practice['id'][] = ['awakeAtNight', 'anniversaries'];

/** When a check-in has several tags, the first one listed here decides. */
export const PIECE_IDS_BY_TAG: readonly [CheckIn['tags'][number], readonly Piece['id'][]][] = [
  ['anxious', ['fiveSenses', 'anxietyAndDread', 'shortBodyScan']],
  ['lonely', ['emptyHouse', 'loneliness', 'sharingNews', 'supportServices']],
  ['numb', ['fiveSenses', 'numbness', 'shortBodyScan']],
  ['angry', ['shortBodyScan', 'makingRoom']],
  ['sad', ['yearsLater', 'sharingNews', 'makingRoom', 'emptyHouse']],
];
export const LOW_MOOD_PIECE_IDS: readonly Piece['id'][] = [
  'yearsLater',
  'shortBodyScan',
  'makingRoom',
  'supportServices',
];

interface SuggestionInput {
  today: LocalDate;
  /** The rotation starts on this day, with the pieces that are most particular to the user. */
  startDate: LocalDate;
  latestCheckIn: CheckIn | undefined;
  estimatedLossDate: LocalDate | null;
  circumstanceIds: readonly CircumstanceId[];
  helpfulPractices: readonly Practice[];
  /** Things to sort out is suggested only until the user has begun it. */
  hasStartedTaskList: boolean;
}

interface Suggestion {
  pieceId: Piece['id'];
  /** Shown to the user. */
  reason: string;
}

type Candidate = SuitabilityRules & { id: Piece['id']; contentWarning?: string };

function isSuggestible(
  piece: Candidate,
  monthCount: number | null,
  circumstanceIds: readonly CircumstanceId[]
): boolean {
  // Only this circumstance says exactly what a piece with a content warning is about.
  const isWarnedTopicChosen =
    circumstanceIds.includes('suicide') && piece.circumstanceIds?.includes('suicide');
  if (piece.contentWarning !== undefined && !isWarnedTopicChosen) return false;

  const minMonthCount = monthCount === null ? null : getMinMonthCount(monthCount);
  return (
    isPieceSuitable(piece, { monthCount, circumstanceIds }) &&
    isPieceSuitable(piece, { monthCount: minMonthCount, circumstanceIds })
  );
}

/** Each pass starts one item later, so that visits at a fixed interval do not meet the same item. */
function suggestInRotation(
  pieces: readonly Candidate[],
  index: number,
  reason: string
): Suggestion | undefined {
  const passCount = pieces.length > 2 ? Math.floor(index / pieces.length) : 0;
  const piece = pieces[(index + passCount) % pieces.length];
  return piece && { pieceId: piece.id, reason };
}

function suggestForCheckIn(candidates: Candidate[], { tags, mood }: CheckIn, dayIndex: number) {
  const suggestFrom = (pieceIds: readonly Piece['id'][], reason: string) =>
    suggestInRotation(
      pieceIds.flatMap((pieceId) => candidates.filter(({ id }) => id === pieceId)),
      dayIndex,
      reason
    );

  for (const [tag, pieceIds] of PIECE_IDS_BY_TAG) {
    if (tags.includes(tag)) return suggestFrom(pieceIds, `Because you felt ${tag}`);
  }
  return mood <= MAX_LOW_MOOD
    ? suggestFrom(LOW_MOOD_PIECE_IDS, 'Because today is hard')
    : undefined;
}

function sortCircumstancesFirst(pieces: Candidate[]): Candidate[] {
  return [...new Set([...pieces.filter((piece) => piece.circumstanceIds), ...pieces])];
}

/** Answers today's check-in, or else takes the day's turn in a rotation of the pieces that fit. */
export function getSuggestion(input: SuggestionInput): Suggestion | undefined {
  const { today, latestCheckIn } = input;
  const monthCount = countMonthsSinceLoss(input.estimatedLossDate, today);
  const filterSuggestible = (pieces: readonly Candidate[]) =>
    pieces.filter((piece) => isSuggestible(piece, monthCount, input.circumstanceIds));
  const readings = filterSuggestible(READINGS);
  const activities = filterSuggestible([
    ...PRACTICES.filter(
      ({ id, category }) => category !== 'night' && !RESERVED_PRACTICE_IDS.includes(id)
    ),
    ...SUGGESTED_TOOLS.filter(({ id }) => id !== 'thingsToSortOut' || !input.hasStartedTaskList),
  ]);
  const candidates = [...readings, ...activities];
  const dayIndex = Math.abs(countDaysBetween(input.startDate, today));

  const checkInSuggestion =
    latestCheckIn?.localDate === today && suggestForCheckIn(candidates, latestCheckIn, dayIndex);
  if (checkInSuggestion) return checkInSuggestion;

  const cycleIndex = Math.floor(dayIndex / CYCLE_DAYS);
  const cycleDay = dayIndex % CYCLE_DAYS;
  const earlyPieces = candidates.filter((piece) => piece.suitableMonths.until <= EARLY_MONTH_COUNT);
  const earlyPiece = earlyPieces[cycleDay];
  if (earlyPiece) return { pieceId: earlyPiece.id, reason: 'For these early days' };

  const helpfulPieces = input.helpfulPractices.filter((practice) => activities.includes(practice));
  if (cycleDay === CYCLE_DAYS - 1 && helpfulPieces.length > 0) {
    return suggestInRotation(helpfulPieces, cycleIndex, 'This has helped you before');
  }

  // The remaining days alternate between a reading and an activity.
  const turnIndex = dayIndex - earlyPieces.length * (cycleIndex + 1);
  const isReadingTurn = turnIndex % 2 === 0;
  const pieces = (isReadingTurn ? readings : activities).filter(
    (piece) => !earlyPieces.includes(piece)
  );
  return suggestInRotation(
    sortCircumstancesFirst(pieces),
    Math.floor(turnIndex / 2),
    isReadingTurn ? 'Something to read' : 'In case it helps today'
  );
}
