import { advanceTime, enterText, launchWithRecords, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

const SEARCH_LABEL = 'Search your journal';

// Written at 08:00 on 27 May in Auckland.
const OLDER_ENTRY = buildRecord('journalEntry', {
  id: 'older',
  prompt: 'A memory',
  text: 'The roses came out.\nJosé planted them.',
  localDate: '2026-05-27',
  createdAt: '2026-05-26T20:00:00.000Z',
});
const NEWER_ENTRY = buildRecord('journalEntry', {
  id: 'newer',
  prompt: null,
  text: 'Soup for one.',
  localDate: '2026-06-01',
  localTime: null,
  createdAt: '2026-06-01T10:00:00.000Z',
});
const RECORDS = { journalEntry: [NEWER_ENTRY, OLDER_ENTRY] };

const OLDER_ROW = 'The roses came out., A memory, Wednesday 27 May 2026, 8:00 am';
const NEWER_ROW = 'Soup for one., Free entry, Monday 1 June 2026';

function listRowLabels() {
  return screen.queryAllByLabelText(/day .* 2026/).map(({ props }) => props.accessibilityLabel);
}

async function searchJournal(searchText) {
  await launchWithRecords(RECORDS);
  await pressControl('Journal');
  await enterText(SEARCH_LABEL, searchText);
  await advanceTime(200);
}

async function requestExport(recordLists) {
  const services = await launchWithRecords(recordLists);
  await pressControl('Settings');
  await pressControl(/^Export journal/);
  return services;
}

describe('the list', () => {
  test('shows the empty state', async () => {
    await launchWithRecords();
    await pressControl('Journal');

    expect(
      screen.getByText('Your reflections will appear here. Nothing leaves this phone.')
    ).toBeVisible();
  });

  test('shows the stored local date and time, title and first line, newest first', async () => {
    await launchWithRecords(RECORDS);
    await pressControl('Journal');

    expect(listRowLabels()).toEqual([NEWER_ROW, OLDER_ROW]);
  });
});

describe('search', () => {
  test('ignores case, accents and surrounding spaces', async () => {
    await searchJournal(' jose ');

    expect(listRowLabels()).toEqual([expect.stringContaining('José planted them.')]);
  });

  test('finds words in any order, and marks them in the row', async () => {
    await searchJournal('planted roses');

    expect(screen.getByText('roses')).toBeVisible();
    expect(screen.getByText('planted')).toBeVisible();
  });

  test('says when nothing matches', async () => {
    await searchJournal('%');

    expect(screen.getByText(/No entry has those words/)).toBeVisible();
  });

  test('shows every entry again when cleared', async () => {
    await searchJournal('jose');
    await pressControl('Clear search');

    expect(listRowLabels()).toHaveLength(2);
  });

  test('does not hide an entry saved meanwhile', async () => {
    await searchJournal('roses');
    await pressControl('New entry');
    await enterText('Your words', 'A quiet day.');
    await pressControl('Save');

    expect(screen.getByText('A quiet day.')).toBeVisible();
  });

  test('does not hide a result that no longer matches after an edit', async () => {
    await searchJournal('soup');
    await pressControl(NEWER_ROW);
    await enterText('Your words', 'Toast for one.');
    await pressControl('Save');

    expect(screen.getByText('Toast for one.')).toBeVisible();
  });

  test('is kept after she reads a result', async () => {
    await searchJournal('soup');
    await pressControl(NEWER_ROW);
    await pressControl('Back');

    expect(listRowLabels()).toEqual([NEWER_ROW]);
  });

  test('runs one query for a burst of keystrokes', async () => {
    const { repository } = await launchWithRecords(RECORDS);
    await pressControl('Journal');
    const listJournalPage = jest.spyOn(repository, 'listJournalPage');
    for (const text of ['s', 'so', 'sou', 'soup']) {
      await enterText(SEARCH_LABEL, text);
      await advanceTime(100);
    }
    await advanceTime(100);

    expect(listJournalPage.mock.calls).toEqual([[expect.anything(), 'soup', {}]]);
  });
});

describe('export', () => {
  test('warns before any file is created', async () => {
    const { files } = await requestExport(RECORDS);

    expect(screen.getByText(/will leave Linden/)).toBeVisible();
    expect(files.shareFile).not.toHaveBeenCalled();
  });

  test('shares a text file, oldest entry first', async () => {
    const { files } = await requestExport(RECORDS);
    await pressControl('Export');

    expect(files.shareFile).toHaveBeenCalledWith({
      name: 'linden-journal-2027-01-08.txt',
      mimeType: 'text/plain',
      deleteOnCancel: true,
      text: expect.stringMatching(/José planted them.*Soup for one/s),
    });
  });

  test('explains that an empty journal has nothing to export', async () => {
    await requestExport();

    expect(screen.getByText(/nothing to export yet/)).toBeOnTheScreen();
  });

  test('reports a failed file write', async () => {
    const { files } = await requestExport(RECORDS);
    files.shareFile.mockRejectedValueOnce(new Error('Disk full.'));
    await pressControl('Export');

    expect(screen.getByText('Could not create the file; try again.')).toBeOnTheScreen();
  });
});

test('a search outlasts a visit to another tab', async () => {
  await searchJournal('soup');
  await pressControl('Home');
  await pressControl('Journal');

  expect(listRowLabels()).toEqual([NEWER_ROW]);
});
