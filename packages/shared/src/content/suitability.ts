import type { CircumstanceId } from './circumstances';
import type { Reading } from './readings';

interface Situation {
  /** Whole months since the death, or null when no date was given. */
  monthCount: number | null;
  circumstanceIds: readonly CircumstanceId[];
}

export type SuitabilityRules = Pick<
  Reading,
  'suitableMonths' | 'circumstanceIds' | 'isOnRequestOnly'
>;

/** Whether `piece` may be suggested unprompted. A null monthCount admits only any-time pieces. */
export function isPieceSuitable(piece: SuitabilityRules, situation: Situation): boolean {
  const { from, until } = piece.suitableMonths;
  const { monthCount, circumstanceIds } = situation;
  const suitsMonth =
    monthCount === null
      ? from === 0 && until === Infinity
      : monthCount >= from && monthCount < until;
  const suitsCircumstances =
    piece.circumstanceIds?.some((id) => circumstanceIds.includes(id)) ?? true;
  return suitsMonth && suitsCircumstances && !piece.isOnRequestOnly;
}
