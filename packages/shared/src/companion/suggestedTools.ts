import { NOT_EASED_MIN_MONTH_COUNT } from '../care/notEasedOffer';
import { ANY_MONTH } from '../content/declarations';
import type { SuitabilityRules } from '../content/suitability';
import type { Tool } from '../content/tools';

/** The tools that Home may suggest, with the months since the death that each suits. */
export const SUGGESTED_TOOLS: readonly (Pick<Tool, 'id'> & SuitabilityRules)[] = [
  { id: 'thingsToSortOut', suitableMonths: { from: 0, until: 3 } },
  { id: 'supportServices', suitableMonths: ANY_MONTH },
  { id: 'makingRoom', suitableMonths: ANY_MONTH },
  { id: 'values', suitableMonths: { from: 2, until: Infinity } },
  { id: 'notEased', suitableMonths: { from: NOT_EASED_MIN_MONTH_COUNT, until: Infinity } },
];
