import { addDays, PRACTICES, READINGS, WEEKLY_NOTES } from '@linden/shared';
import { launchWithRecords, setAppState } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

const FIRST_SUNDAY = '2027-01-10';
const WEEK_COUNT = 104;
const SUGGESTION_LABEL = /^(For these early days|Something to read|In case it helps today): /;

function getCardTitle(card) {
  return card.props.accessibilityLabel.replace(/^[^:]+: /, '');
}

function getExpectedPeriod(weekCount) {
  if (weekCount < 13) return 'firstThreeMonths';
  if (weekCount < 26) return 'toSixMonths';
  return weekCount < 52 ? 'toOneYear' : 'later';
}

/** Returns to Home each Sunday, and opens nothing. */
async function listWeeklyVisits(lossDetails) {
  jest.setSystemTime(new Date(`${FIRST_SUNDAY}T10:00`));
  await launchWithRecords({
    lossDetails,
    homeSettings: [buildRecord('homeSettings', { weeklyNotesEnabled: true, noteHistory: [] })],
  });

  const visits = [];
  for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex += 1) {
    jest.setSystemTime(new Date(`${addDays(FIRST_SUNDAY, 7 * weekIndex)}T10:00`));
    await setAppState('active');
    const noteTitle = getCardTitle(screen.getByLabelText(/^This week's note/));
    const suggestionTitle = getCardTitle(screen.getByLabelText(SUGGESTION_LABEL));
    visits.push({
      note: WEEKLY_NOTES.find(({ title }) => title === noteTitle),
      suggestedPiece: [...READINGS, ...PRACTICES].find(({ title }) => title === suggestionTitle),
    });
  }
  return visits;
}

test.each([
  ['three weeks after the death', 3, ['children']],
  ['five months after the death', 22, ['longIllness', 'laterLife']],
  ['three years after the death', 156, []],
  ['who says nothing of herself', null, []],
])(
  'over two years, Home shows only suitable, unrepeated content to a widow %s',
  async (_description, startWeek, circumstanceIds) => {
    const visits = await listWeeklyVisits(
      startWeek === null
        ? []
        : [
            buildRecord('lossDetails', {
              estimatedLossDate: addDays(FIRST_SUNDAY, -7 * startWeek),
              circumstanceIds,
            }),
          ]
    );
    const notes = visits.map(({ note }) => note);
    const linkedPieces = [...READINGS, ...PRACTICES].filter(({ id }) =>
      notes.some(({ nextStep }) => id === (nextStep.readingId ?? nextStep.practiceId))
    );

    expect({
      unsuitableNotes: notes.filter(
        (note, index) =>
          !note.suitsAnyTime &&
          (startWeek === null || note.period !== getExpectedPeriod(startWeek + index))
      ),
      repeatedNotes: notes.filter((note, index) =>
        notes.slice(index + 1, index + 53).includes(note)
      ),
      unchosenPieces: [...visits.map((visit) => visit.suggestedPiece), ...linkedPieces].filter(
        (piece) => piece?.circumstanceIds?.every((id) => !circumstanceIds.includes(id))
      ),
      firstPeriod: notes[0].period,
    }).toEqual({
      unsuitableNotes: [],
      repeatedNotes: [],
      unchosenPieces: [],
      firstPeriod: startWeek === null ? 'anyTime' : getExpectedPeriod(startWeek),
    });
  }
);
