import {
  formatDayAndMonth,
  formatLocalTime,
  MOOD_CHART_DAY_COUNT,
  toLocalTime,
  type CheckIn,
  type DailyMood,
} from '@linden/shared';

import { getMoodOption } from './moodOptions';

export type CheckInTag = CheckIn['tags'][number];

export const TAG_LABELS: Record<CheckInTag, string> = {
  sad: 'Sad',
  anxious: 'Anxious',
  angry: 'Angry',
  lonely: 'Lonely',
  numb: 'Numb',
  calm: 'Calm',
  hopeful: 'Hopeful',
};

export function formatCheckInTime(checkIn: Pick<CheckIn, 'at' | 'localDate'>): string {
  return formatLocalTime(toLocalTime(new Date(checkIn.at)));
}

function describeDailyMood({ localDate, meanMood }: DailyMood): string {
  const lowerLabel = getMoodOption(Math.floor(meanMood)).label;
  const upperLabel = getMoodOption(Math.ceil(meanMood)).label;
  const moodText =
    lowerLabel === upperLabel ? lowerLabel : `between ${lowerLabel} and ${upperLabel}`;
  return `${formatDayAndMonth(localDate)}: ${moodText}.`;
}

/** Returns the chart's text alternative for screen readers. */
export function describeMoodChart(dailyMoods: readonly DailyMood[]): string {
  const dayDescriptions = dailyMoods.map(describeDailyMood).join(' ');
  return `Chart of the last ${MOOD_CHART_DAY_COUNT} days. ${dayDescriptions}`;
}
