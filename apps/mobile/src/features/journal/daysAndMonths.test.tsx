import { addDays } from '@linden/shared';
import { advanceTime, enterText, launchWithRecords, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { killAndRelaunch } from '@test/interruptions';
import { fireEvent, screen } from '@testing-library/react-native';

import { listJournalRows } from './list/journalQueries';

const ENTRY = buildRecord('journalEntry', { text: 'The roses came out.' });

function buildDailyEntries(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => {
    const localDate = addDays('2027-01-07', -index);
    return { ...ENTRY, id: localDate, text: `Day ${localDate}`, localDate };
  });
}

async function openJournal(journalEntry = []) {
  const services = await launchWithRecords({ journalEntry });
  await pressControl('Journal');
  return services;
}

async function startEntry() {
  const services = await openJournal();
  await pressControl('New entry');
  await enterText('Your words', 'A quiet day.');
  return services;
}

async function selectCalendarDay(date) {
  await pressControl(/, Change$/);
  await pressControl(/^Another day/);
  fireEvent(screen.getByLabelText('Choose a date'), 'change', date);
}

async function autosaveAsYesterday() {
  const services = await openJournal([ENTRY]);
  await pressControl(/The roses came out/);
  await pressControl(/, Change$/);
  await pressControl('Yesterday');
  await advanceTime(5000);
  return services;
}

describe("an entry's day", () => {
  test('can be an earlier day, which has no clock time', async () => {
    await startEntry();
    await selectCalendarDay(new Date(2027, 0, 4));
    await pressControl('Save');

    expect(screen.getByLabelText('A quiet day., Free entry, Monday 4 January 2027')).toBeVisible();
  });

  test('cannot be a future day', async () => {
    const { repository } = await startEntry();
    await selectCalendarDay(new Date(2027, 0, 9));

    expect(screen.getByText('Please choose today or an earlier day.')).toBeVisible();
    await pressControl('Save');
    expect(await repository.journalEntry.list()).toMatchObject([{ localDate: '2027-01-08' }]);
  });

  test('keeps its clock time when the text is edited', async () => {
    const { repository } = await openJournal([ENTRY]);
    await pressControl(/The roses came out/);
    await enterText('Your words', 'Edited.');
    await pressControl('Save');

    expect(await repository.journalEntry.list()).toMatchObject([
      { localDate: ENTRY.localDate, localTime: '08:00' },
    ]);
  });

  test('is restored by Discard', async () => {
    const { repository } = await autosaveAsYesterday();
    await pressControl('Back');
    await pressControl('Discard');

    expect(await repository.journalEntry.list()).toEqual([ENTRY]);
  });

  test('is restored from the last save after a kill', async () => {
    const { repository } = await killAndRelaunch(await autosaveAsYesterday());
    await pressControl('Journal');
    await pressControl(/Thursday 7 January/);
    await pressControl('Go back to what I last saved');

    expect(await repository.journalEntry.list()).toMatchObject([{ localDate: ENTRY.localDate }]);
  });
});

describe('months', () => {
  test('March of two years ago is three taps away among 730 entries', async () => {
    await openJournal(buildDailyEntries(730));
    await pressControl('Go to a month, from January 2027');
    await pressControl('2025');
    await pressControl('March');

    expect(screen.getByText('March 2025')).toBeVisible();
    expect(screen.getAllByText(/^Day /)[0]).toHaveTextContent('Day 2025-03-31');
  });

  test('only months with an entry are offered', async () => {
    await openJournal(buildDailyEntries(10));
    await pressControl('Go to a month, from January 2027');
    await pressControl('2026');

    expect(screen.getByLabelText('December')).toBeOnTheScreen();
    expect(screen.queryByLabelText('November')).toBeNull();
  });

  test('Back to the newest restores the whole list', async () => {
    await openJournal(buildDailyEntries(10));
    for (const name of [/from January/, '2026', 'December', 'Back to the newest']) {
      await pressControl(name);
    }

    expect(screen.getByText('Day 2027-01-07')).toBeVisible();
  });

  test('a month that spans two pages has one heading', async () => {
    const { repository } = await openJournal(buildDailyEntries(10));
    const view = { searchText: '', startMonth: null };
    const { nextCursor } = await listJournalRows(repository, { cursor: null, limit: 6 }, view);
    const { items } = await listJournalRows(repository, { cursor: nextCursor, limit: 3 }, view);

    expect(items.map((row) => row.headingMonth)).toEqual([null, '2026-12', null]);
  });
});
