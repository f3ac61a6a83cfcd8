import {
  ACUTE_THRESHOLDS,
  DISMISSAL_THRESHOLDS,
  getMoodLabel,
  LOW_MOOD_OFFER,
  MIN_HIGH_INTENSITY,
  MOODS,
  SUSTAINED_THRESHOLDS,
} from '../../../packages/shared/src';
import { MOOD_LABELS } from '../../../packages/shared/src/content/labels';
import { formatList, formatParagraphs, formatTable } from '../blocks';
import type { Entry, Section } from '../types';

function createLowMoodEntry(): Entry {
  const veryHard = `"${getMoodLabel(MOODS.veryHard)}"`;
  const { windowDayCount, minCheckInDayCount, minSpanDayCount, minHardDayRatio } =
    SUSTAINED_THRESHOLDS;
  const { checkInDayCount, maxDaysApart, maxDaysSinceLatest } = ACUTE_THRESHOLDS;
  const { durationDayCount, veryHardDayCount } = DISMISSAL_THRESHOLDS;
  return {
    reference: 'rule-not-coping',
    title: 'When she does not seem to be coping',
    blocks: [
      formatParagraphs(
        `She can check in whenever she likes, with one of these: ${MOOD_LABELS.join(', ')}. Several check-ins on one day are averaged. Days without one are not counted.`,
        'The home screen offers someone to talk to, and a note for her doctor, when either of these is true:'
      ),
      formatList([
        `Hard weeks. In the last ${windowDayCount} days she checked in on ${minCheckInDayCount} days or more, spread over ${minSpanDayCount} days or more, and ${minHardDayRatio * 100}% or more of those days averaged "${getMoodLabel(MOODS.hard)}" or worse.`,
        `Very hard days. Her last ${checkInDayCount} check-in days each averaged nearest to ${veryHard}. The first and last were at most ${maxDaysApart} days apart, and the last was at most ${maxDaysSinceLatest} days ago.`,
      ]),
      formatTable(
        ['When', 'The words'],
        [
          ['Hard weeks', LOW_MOOD_OFFER.titles.sustained],
          ['Very hard days', LOW_MOOD_OFFER.titles.acute],
          [
            `Then, in the first ${LOW_MOOD_OFFER.earlyMonthCount} months`,
            LOW_MOOD_OFFER.earlyMessage,
          ],
          ['Then, later or with no date', LOW_MOOD_OFFER.laterMessage],
        ]
      ),
      formatParagraphs(
        `"Not now" hides the offer for ${durationDayCount} days, unless ${veryHardDayCount} more ${veryHard} days follow. Linden makes no diagnosis, sends no alert and keeps no verdict. If she does not check in, this rule notices nothing.`
      ),
    ],
  };
}

export function createNoticingSection(): Section {
  return {
    title: 'Noticing',
    entries: [
      createLowMoodEntry(),
      {
        reference: 'rule-strong-feeling',
        title: 'When a feeling stays strong',
        blocks: [
          formatParagraphs(
            `She can rate a feeling from 0 to 10 before and after a practice. If it is ${MIN_HIGH_INTENSITY} or more afterwards, Linden offers a way to steady herself, and Help now.`
          ),
        ],
      },
      {
        reference: 'rule-what-helped',
        title: 'When Linden says that something has helped',
        blocks: [
          formatParagraphs(
            `Either she marked it as helpful, or her ratings after it were lower on the whole than before it, and the latest was under ${MIN_HIGH_INTENSITY}.`
          ),
        ],
      },
    ],
  };
}
