import {
  CYCLE_DAYS,
  EARLY_MONTH_COUNT,
  formatLocalTime,
  getMoodLabel,
  GROUNDING_OFFER_DURATION_MS,
  html,
  INVITATION_DURATION_DAYS,
  isNightHour,
  LOW_MOOD_PIECE_IDS,
  MAX_LOW_MOOD,
  MAX_OVERDUE_DAYS,
  MIN_REPEAT_INTERVAL_WEEKS,
  MOODS,
  NOTE_PERIODS,
  NOTICE_DAYS,
  PIECE_IDS_BY_TAG,
  TIMELY_CARD_ORDER,
  WEEKLY_NOTES,
  type Html,
} from '../../../packages/shared/src';
import { SUGGESTED_TOOLS } from '../../../packages/shared/src/companion/suggestedTools';
import { formatList, formatParagraphs, formatTable } from '../blocks';
import { formatPieceLink } from '../references';
import { describeSuitability } from '../suitability';
import type { Entry, Section } from '../types';
import { NOTE_PERIOD_TITLES } from './notes';

const MS_PER_MINUTE = 60_000;

function describeNightHours(): string {
  const [endTime, startTime] = Array.from({ length: 23 }, (_, index) => index + 1)
    .filter((hour) => isNightHour(hour) !== isNightHour(hour - 1))
    .map((hour) => formatLocalTime(`${String(hour).padStart(2, '0')}:00`, false));
  return `from ${startTime} to ${endTime}`;
}

function createTimelyCardEntry(): Entry {
  const descriptions: Record<(typeof TIMELY_CARD_ORDER)[number], string> = {
    grounding: `A way to steady herself, and Help now, for ${GROUNDING_OFFER_DURATION_MS / MS_PER_MINUTE} minutes after a "${getMoodLabel(MOODS.veryHard)}" check-in.`,
    notCoping: 'The offer of help when she does not seem to be coping.',
    hardDayNote: `The note she wrote herself for a hard day, after a check-in of "${getMoodLabel(MAX_LOW_MOOD)}" or worse.`,
    night: `Something to listen to, ${describeNightHours()}.`,
    date: `A date that matters to her, on the day, or up to ${NOTICE_DAYS} days ahead if she has made no plan for it.`,
    letter:
      'A letter to herself that has come due. If another card comes first, it is shown lower down.',
    action: `A small action that she planned, on its day and for ${MAX_OVERDUE_DAYS} days after.`,
    plannedDate: 'A coming date for which she has made a plan.',
    invitation: `An invitation to say a little about herself, for ${INVITATION_DURATION_DAYS} days at most.`,
    suggestion: "The day's suggestion.",
  };
  return {
    reference: 'rule-timely-card',
    title: 'What the home screen puts first',
    blocks: [
      formatParagraphs('One card stands at the top. It is the first of these that applies:'),
      formatList(TIMELY_CARD_ORDER.map((name) => descriptions[name])),
    ],
  };
}

function formatPieceLinks(pieceIds: readonly string[]): Html {
  return html`${pieceIds.map((pieceId) => html`<div>${formatPieceLink(pieceId)}</div>`)}`;
}

function createSuggestionEntry(): Entry {
  return {
    reference: 'rule-suggestion',
    title: "The day's suggestion",
    blocks: [
      formatParagraphs(
        'A piece is suggested only if it fits the time since the death and the circumstances that she chose. Each piece in this pack says whom it is meant for. If she gave no date, only pieces meant for any time are suggested.',
        'A piece with a warning is never suggested, with one exception: a piece about suicide, once she has said that her partner died by suicide.',
        "If she has checked in today, the first row that matches her latest check-in decides. That row's pieces take turns from day to day."
      ),
      formatTable(
        ['She felt', 'Linden suggests one of'],
        [
          ...PIECE_IDS_BY_TAG.map(([tag, pieceIds]) => [tag, formatPieceLinks(pieceIds)] as const),
          [
            `none of those, but "${getMoodLabel(MAX_LOW_MOOD)}" or worse`,
            formatPieceLinks(LOW_MOOD_PIECE_IDS),
          ],
        ]
      ),
      formatParagraphs(
        `Otherwise the days go in rounds of ${CYCLE_DAYS}. Each round starts with any pieces meant only for the first ${EARLY_MONTH_COUNT} months, and ends with something that has helped her, if anything has. The other days take turns between a reading and something to do. These tools count as things to do:`
      ),
      formatTable(
        ['Tool', 'Meant for'],
        SUGGESTED_TOOLS.map((tool) => [formatPieceLink(tool.id), describeSuitability(tool)])
      ),
    ],
  };
}

function createWeeklyNoteEntry(): Entry {
  const anyTimeNoteCount = WEEKLY_NOTES.filter(({ suitsAnyTime }) => suitsAnyTime).length;
  return {
    reference: 'rule-weekly-note',
    title: "The week's note",
    blocks: [
      formatParagraphs(
        'Linden knows only roughly when the death was. Each week it takes a note that she has not had, from the group for that time:'
      ),
      formatTable(
        ['Group', 'Starts'],
        NOTE_PERIODS.map(({ period, startWeek }) => [
          NOTE_PERIOD_TITLES[period],
          `${startWeek} weeks after the death`,
        ])
      ),
      formatParagraphs(
        `When a group runs out, or if she gave no date, it takes one of the ${anyTimeNoteCount} notes that suit any time. Notes take turns between the loss and daily life. None comes back within ${MIN_REPEAT_INTERVAL_WEEKS} weeks, unless she has had every one that fits.`
      ),
    ],
  };
}

export function createSuggestingSection(): Section {
  return {
    title: 'Suggesting',
    entries: [createTimelyCardEntry(), createSuggestionEntry(), createWeeklyNoteEntry()],
  };
}
