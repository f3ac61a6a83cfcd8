import fc from 'fast-check';

import { addDays, countDaysBetween } from '../rules/localDate';
import { appendNoteHistoryEntry, hasNoteHistoryEntry, mergeNoteHistories } from './noteHistory';
import { getNoteWeekStart, selectWeeklyNote } from './weeklyNote';

const FIRST_SUNDAY = '2027-01-03';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };

const getWeekStart = (weekIndex) => addDays(FIRST_SUNDAY, 7 * weekIndex);
const getDateBeforeStart = (dayCount) =>
  dayCount === null ? null : addDays(FIRST_SUNDAY, -dayCount);
const lossDateArbitrary = fc.option(fc.nat(800), { freq: 3 }).map(getDateBeforeStart);

function createPhone(estimatedLossDate = null) {
  return { estimatedLossDate, noteHistory: [] };
}

function visitWeek(phone, weekIndex) {
  const weekStart = getWeekStart(weekIndex);
  const note = selectWeeklyNote({ ...phone, weekStart });
  const entry = { noteId: note.id, weekStart };
  if (!hasNoteHistoryEntry(phone.noteHistory, entry)) {
    phone.noteHistory = appendNoteHistoryEntry(phone.noteHistory, entry);
  }
  return note;
}

function visitWeeks(phone, startIndex, endIndex) {
  return Array.from({ length: endIndex - startIndex }, (_, offset) =>
    visitWeek(phone, startIndex + offset)
  );
}

/** notes has one item for each consecutive week. */
function listRepeatsWithinYear(notes) {
  return notes
    .filter((note, index) => notes.slice(Math.max(0, index - 52), index).includes(note))
    .map(({ id }) => id);
}

function getExpectedPeriod(dayCount) {
  if (dayCount < 91) return 'firstThreeMonths';
  if (dayCount < 182) return 'toSixMonths';
  return dayCount < 364 ? 'toOneYear' : 'later';
}

test.each([
  ['2027-01-03', '2027-01-03'],
  ['2027-01-09', '2027-01-03'],
  ['2027-01-10', '2027-01-10'],
])('%s is in the week that starts on %s', (localDate, expected) => {
  expect(getNoteWeekStart(localDate)).toBe(expected);
});

test('from each starting week of the first year, no note repeats within a year', () => {
  for (let weekCount = 0; weekCount <= 53; weekCount += 1) {
    const notes = visitWeeks(createPhone(getDateBeforeStart(7 * weekCount)), 0, 110);
    expect(listRepeatsWithinYear(notes)).toEqual([]);
  }
});

describe.each([null, 21, 1096])('over ten years, starting at day count %s', (dayCount) => {
  const notes = visitWeeks(createPhone(getDateBeforeStart(dayCount)), 0, 522);

  test('no note repeats within a year', () => {
    expect(listRepeatsWithinYear(notes)).toEqual([]);
  });

  test('the theme changes in 19 of 20 weeks or more', () => {
    const unchangedNotes = notes.filter((note, index) => note.theme === notes[index - 1]?.theme);
    expect(unchangedNotes.length / notes.length).toBeLessThanOrEqual(0.05);
  });
});

test('adding, changing or removing the date gives fitting notes and no repeat', () => {
  const datesArbitrary = fc.array(lossDateArbitrary, { minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(datesArbitrary, (lossDates) => {
      const phone = createPhone();
      const notes = Array.from({ length: 132 }, (_, weekIndex) => {
        const lossDate = lossDates[Math.floor(weekIndex / 11)];
        phone.estimatedLossDate = lossDate;
        const note = visitWeek(phone, weekIndex);
        const period =
          lossDate && getExpectedPeriod(countDaysBetween(lossDate, getWeekStart(weekIndex)));
        expect(note.suitsAnyTime || note.period === period).toBe(true);
        return note;
      });
      expect(listRepeatsWithinYear(notes)).toEqual([]);
    }),
    PROPERTY_OPTIONS
  );
});

test('a second visit in a week shows the same note', () => {
  fc.assert(
    fc.property(lossDateArbitrary, fc.nat(120), (lossDate, weekIndex) => {
      const phone = createPhone(lossDate);
      const note = visitWeeks(phone, 0, weekIndex + 1).at(-1);
      expect(visitWeek(phone, weekIndex)).toBe(note);
    }),
    PROPERTY_OPTIONS
  );
});

test("giving the date keeps the week's note", () => {
  const phone = createPhone();
  const note = visitWeek(phone, 0);
  phone.estimatedLossDate = getDateBeforeStart(14);

  expect(visitWeek(phone, 0)).toBe(note);
});

test("correcting the date replaces a week's note that no longer fits", () => {
  const phone = createPhone(getDateBeforeStart(1096));
  visitWeek(phone, 0);
  phone.estimatedLossDate = getDateBeforeStart(14);

  expect(visitWeek(phone, 0).period).toBe('firstThreeMonths');
});

test('a start at nine months reaches the note on the anniversary before the year ends', () => {
  const notes = visitWeeks(createPhone(getDateBeforeStart(274)), 0, 13);

  expect(notes.slice(-3).map(({ id }) => id)).toContain('theDayItself');
});

describe.each([-1300, -3, 3, 52, 520])(
  'after a visit with the clock wrong by %i weeks',
  (offset) => {
    const phone = createPhone();
    const earlierNotes = visitWeeks(phone, 0, 60);
    visitWeek(phone, 59 + offset);
    const laterNotes = visitWeeks(phone, 59, 170);

    test("the week's note comes back", () => {
      expect(laterNotes[0]).toBe(earlierNotes.at(-1));
    });

    test('no note repeats within a year', () => {
      expect(listRepeatsWithinYear([...earlierNotes, ...laterNotes.slice(1)])).toEqual([]);
    });
  }
);

test('correcting a clock that ran a month ahead does not replay that month', () => {
  const phone = createPhone();
  const notes = [...visitWeeks(phone, 4, 24), ...visitWeeks(phone, 20, 100)];

  expect(listRepeatsWithinYear(notes)).toEqual([]);
});

test('restoring after Begin on a new phone goes on from the backup', () => {
  fc.assert(
    fc.property(lossDateArbitrary, fc.integer({ min: 1, max: 120 }), (lossDate, weekIndex) => {
      const oldPhone = createPhone(lossDate);
      const earlierNotes = visitWeeks(oldPhone, 0, weekIndex);
      const newPhone = createPhone();
      visitWeek(newPhone, weekIndex);
      newPhone.estimatedLossDate = lossDate;
      newPhone.noteHistory = mergeNoteHistories(newPhone.noteHistory, oldPhone.noteHistory);

      const laterNotes = visitWeeks(newPhone, weekIndex, weekIndex + 60);
      expect(listRepeatsWithinYear([...earlierNotes, ...laterNotes])).toEqual([]);
    }),
    PROPERTY_OPTIONS
  );
});

test("restoring this phone's old backup changes no later note", () => {
  const phone = createPhone();
  visitWeeks(phone, 0, 20);
  const backupHistory = phone.noteHistory;
  visitWeeks(phone, 20, 70);
  const restoredPhone = {
    ...phone,
    noteHistory: mergeNoteHistories(phone.noteHistory, backupHistory),
  };

  expect(visitWeeks(restoredPhone, 69, 140)).toEqual(visitWeeks(phone, 69, 140));
});
