/** Highest priority first. */
export const TIMELY_CARD_ORDER = [
  'grounding',
  'notCoping',
  'hardDayNote',
  'night',
  'date',
  'letter',
  'action',
  'plannedDate',
  'invitation',
  'suggestion',
] as const;

type TimelyCardName = (typeof TIMELY_CARD_ORDER)[number];

/** A falsy or missing value means that the card is not due. */
type DueCards<Card> = Partial<Record<TimelyCardName, Card | false | null | undefined>>;

/**
 * Returns the one card for the top of Home. A letter was promised for its day, so an outranked
 * letter is returned as waitingLetter, which Home shows further down.
 */
export function selectTimelyCard<Card>(dueCards: DueCards<Card>) {
  const topName = TIMELY_CARD_ORDER.find((name) => dueCards[name]);
  return {
    topCard: (topName && dueCards[topName]) || null,
    waitingLetter: (topName !== 'letter' && dueCards.letter) || null,
  };
}
