import type { CheckIn } from '../records';
import { isRecentCheckIn } from '../rules/moods';
import { MAX_LOW_MOOD } from './suggestion';

const HARD_DAY_NOTE_DURATION_MS = 3 * 3_600_000;

/** Highest priority first. */
export const TIMELY_CARD_ORDER = [
  'notCoping',
  'grounding',
  'hardDayNote',
  'night',
  'date',
  'action',
  'letter',
  'plannedDate',
  'invitation',
  'suggestion',
] as const;

type TimelyCardName = (typeof TIMELY_CARD_ORDER)[number];

/** A falsy or missing value means that the card is not due. */
type DueCards<Card> = Partial<Record<TimelyCardName, Card | false | null | undefined>>;

/**
 * Returns the one card for the top of Home. A letter was promised for its day, so while it
 * is outranked, isLetterWaiting is true and Home links to it further down.
 */
export function selectTimelyCard<Card>(dueCards: DueCards<Card>) {
  const topName = TIMELY_CARD_ORDER.find((name) => dueCards[name]);
  return {
    topCard: (topName && dueCards[topName]) || null,
    isLetterWaiting: topName !== 'letter' && Boolean(dueCards.letter),
  };
}

export function isHardDayNoteDue(checkIn: CheckIn, now: Date): boolean {
  return checkIn.mood <= MAX_LOW_MOOD && isRecentCheckIn(checkIn, now, HARD_DAY_NOTE_DURATION_MS);
}
