import type { Practice, PracticeId } from '../content';
import type { CheckIn, ImportantDate } from '../records';
import { isNightHour } from '../rules/greeting';
import { countDaysBetween, type LocalDate } from '../rules/localDate';
import { findUpcomingDate, type UpcomingDate } from './upcomingDate';

const RECENT_LOSS_DAYS = 180;
const DISTANT_LOSS_DAYS = 730;
const MAX_LOW_MOOD = 2;
const REST_PRACTICES = ['restingBody', 'eveningWalk', 'companyUntilMorning'] as const;

interface SuggestionInput {
  today: LocalDate;
  hour: number;
  latestCheckIn: CheckIn | undefined;
  estimatedLossDate: LocalDate | null;
  importantDates: readonly ImportantDate[];
  /** Most helpful first. */
  helpfulPractices: readonly Practice[];
}

export interface Suggestion {
  practiceId: PracticeId;
  /** Shown to the user. */
  reason: string;
  /** Set when the suggestion can be dismissed for this occurrence. */
  upcomingDate?: UpcomingDate;
}

function getLossRecency({ estimatedLossDate, today }: SuggestionInput) {
  if (estimatedLossDate === null) return null;
  const dayCount = countDaysBetween(estimatedLossDate, today);
  if (dayCount <= RECENT_LOSS_DAYS) return 'recent';
  return dayCount >= DISTANT_LOSS_DAYS ? 'distant' : null;
}

function getTodaysCheckIn({ latestCheckIn, today }: SuggestionInput): CheckIn | undefined {
  return latestCheckIn?.localDate === today ? latestCheckIn : undefined;
}

/** Prefers the candidate that has helped most, and otherwise takes the first. */
function chooseCandidate(
  { helpfulPractices }: SuggestionInput,
  candidates: [PracticeId, ...PracticeId[]],
  reason: string
): Suggestion {
  const helpfulPractice = helpfulPractices.find(({ id }) => candidates.includes(id));
  return { practiceId: helpfulPractice?.id ?? candidates[0], reason };
}

function suggestForDate({ importantDates, today }: SuggestionInput): Suggestion | null {
  const upcomingDate = findUpcomingDate(importantDates, today);
  if (!upcomingDate) return null;
  const timing =
    ['Today', 'Tomorrow'][upcomingDate.daysUntil] ?? `In ${upcomingDate.daysUntil} days`;
  return {
    practiceId: 'anniversaries',
    reason: `${timing}: ${upcomingDate.importantDate.label}`,
    upcomingDate,
  };
}

function suggestAfterMidnight(input: SuggestionInput): Suggestion | null {
  if (!isNightHour(input.hour) || input.hour >= 12) return null;
  return getTodaysCheckIn(input)?.tags.includes('lonely')
    ? { practiceId: 'companyUntilMorning', reason: 'For a lonely night' }
    : chooseCandidate(input, ['awakeAtNight', ...REST_PRACTICES], 'For the middle of the night');
}

function suggestAtBedtime(input: SuggestionInput): Suggestion | null {
  return isNightHour(input.hour)
    ? chooseCandidate(input, [...REST_PRACTICES], 'For the end of the day')
    : null;
}

function suggestForTags(input: SuggestionInput): Suggestion | null {
  const tags = getTodaysCheckIn(input)?.tags ?? [];
  if (tags.includes('anxious'))
    return chooseCandidate(input, ['fiveSenses', 'shortBodyScan'], 'Because you felt anxious');
  if (tags.includes('lonely'))
    return chooseCandidate(input, ['emptyHouse', 'sharingNews'], 'Because you felt lonely');
  if (tags.includes('numb'))
    return chooseCandidate(input, ['fiveSenses', 'shortBodyScan'], 'Because you felt numb');
  if (tags.includes('angry'))
    return chooseCandidate(input, ['shortBodyScan', 'hurtfulRemarks'], 'Because you felt angry');
  if (tags.includes('sad')) {
    const defaultPractice = getLossRecency(input) === 'distant' ? 'yearsLater' : 'sharingNews';
    return chooseCandidate(input, [defaultPractice, 'emptyHouse'], 'Because you felt sad');
  }
  return null;
}

function suggestHelpfulPractice({ helpfulPractices }: SuggestionInput): Suggestion | null {
  // Home never raises a topic that carries a content warning.
  const practice = helpfulPractices.find(
    (candidate) =>
      candidate.category !== 'night' &&
      candidate.id !== 'awakeAtNight' &&
      !('contentWarning' in candidate)
  );
  return practice ? { practiceId: practice.id, reason: 'This has helped you before' } : null;
}

function suggestForLossRecency(input: SuggestionInput): Suggestion | null {
  const recency = getLossRecency(input);
  if (recency === 'recent')
    return { practiceId: 'fiveSenses', reason: 'Short, for these early days' };
  const hasLowMood = (getTodaysCheckIn(input)?.mood ?? Infinity) <= MAX_LOW_MOOD;
  if (recency === 'distant' && hasLowMood) {
    return { practiceId: 'yearsLater', reason: 'Because today is hard' };
  }
  return null;
}

function suggestAfterCheckIn(input: SuggestionInput): Suggestion | null {
  return getTodaysCheckIn(input)
    ? { practiceId: 'shortBodyScan', reason: 'A quiet pause after checking in' }
    : null;
}

/** Returns the result of the first rule that applies. */
export function getSuggestion(input: SuggestionInput): Suggestion | null {
  return (
    suggestAfterMidnight(input) ??
    suggestForTags(input) ??
    suggestForDate(input) ??
    suggestAtBedtime(input) ??
    suggestHelpfulPractice(input) ??
    suggestForLossRecency(input) ??
    suggestAfterCheckIn(input)
  );
}
