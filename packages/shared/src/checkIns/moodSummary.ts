import { calculateMeanMood, getMoodLabel, MOODS, type DailyMood } from '../rules/moods';

const MIN_TREND_DAY_COUNT = 6;
const LATEST_DAY_COUNT = 3;
/** The least difference, in mood steps, between the means of the earlier and later halves. */
const MIN_TREND_DIFFERENCE = 0.5;

/** The bands cover every mean, and do not overlap. */
const BANDS = [
  { text: 'Hard or Very hard', contains: (mean: number) => mean <= MOODS.hard },
  {
    text: 'around Getting by',
    contains: (mean: number) => mean > MOODS.hard && mean < MOODS.allRight,
  },
  { text: 'All right or Good', contains: (mean: number) => mean >= MOODS.allRight },
];

/** Formats 2 as "Hard", and 2.5 as "between Hard and Getting by". */
export function formatMeanMood(meanMood: number): string {
  const lowerLabel = getMoodLabel(Math.floor(meanMood));
  const upperLabel = getMoodLabel(Math.ceil(meanMood));
  return lowerLabel === upperLabel ? lowerLabel : `between ${lowerLabel} and ${upperLabel}`;
}

function describeLevel(means: readonly number[]): string {
  const lowestMean = Math.min(...means);
  if (means.every((mean) => mean === lowestMean)) {
    return `Every day you checked in was ${formatMeanMood(lowestMean)}.`;
  }
  for (const { text, contains } of BANDS) {
    const dayCount = means.filter(contains).length;
    if (dayCount === means.length) return `Every day you checked in was ${text}.`;
    if (dayCount > means.length / 2) return `Most days you checked in were ${text}.`;
  }
  return 'Some days were harder than others.';
}

function describeTrend(dailyMoods: readonly DailyMood[]): string | null {
  if (dailyMoods.length < MIN_TREND_DAY_COUNT) return null;
  const halfCount = Math.floor(dailyMoods.length / 2);
  const earlierMean = calculateMeanMood(dailyMoods.slice(0, halfCount));
  // The latest days must agree, so that she is never told "easier" in a very hard week.
  const differences = [halfCount, LATEST_DAY_COUNT].map(
    (dayCount) => calculateMeanMood(dailyMoods.slice(-dayCount)) - earlierMean
  );
  if (Math.min(...differences) >= MIN_TREND_DIFFERENCE) {
    return 'On the whole, the later ones were easier.';
  }
  if (Math.max(...differences) <= -MIN_TREND_DIFFERENCE) {
    return 'On the whole, the later ones were harder.';
  }
  return null;
}

/** Returns the words under the chart. dailyMoods must be ordered oldest first, and not be empty. */
export function summarizeMoods(dailyMoods: readonly DailyMood[]): string {
  const level = describeLevel(dailyMoods.map(({ meanMood }) => meanMood));
  const trend = describeTrend(dailyMoods);
  return trend ? `${level} ${trend}` : level;
}
