import {
  advanceTime,
  enterText,
  failNextWrite,
  launchWithRecords,
  openStep,
  pressControl,
  setAppState,
} from '@test/appDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch, delayNextWrite, killAndRelaunch } from '@test/interruptions';
import { fireEvent, screen, within } from '@testing-library/react-native';

const FIELD_LABEL = 'Your words';
const GO_BACK_LABEL = 'Go back to what I last saved';
const STORED_ENTRY = buildRecord('journalEntry', { text: 'The roses came out.' });
const FULL_TEXT = `${'word '.repeat(1999)}garde`;

async function openNewEntry(recordLists) {
  const services = await launchWithRecords(recordLists);
  await pressControl('Journal');
  await pressControl('New entry');
  return services;
}

async function openStoredEntry() {
  const services = await launchWithRecords({ journalEntry: [STORED_ENTRY] });
  await pressControl('Journal');
  await pressControl(/The roses came out/);
  return services;
}

async function openJournalStep() {
  const services = await launchWithRecords({ lossDetails: [buildRecord('lossDetails')] });
  await openStep('L4S5');
  return services;
}

async function discardChanges() {
  await pressControl('Back');
  await pressControl('Discard');
}

async function listTexts({ repository }) {
  return (await repository.journalEntry.list()).map(({ text }) => text);
}

describe('Save', () => {
  test('stores a new entry with its local date', async () => {
    const { repository } = await openNewEntry();
    await enterText(FIELD_LABEL, 'A quiet day.');
    await pressControl('Save');

    expect(await repository.journalEntry.list()).toMatchObject([
      { text: 'A quiet day.', prompt: null, stepId: null, localDate: '2027-01-08' },
    ]);
    expect(
      screen.getByLabelText('A quiet day., Free entry, Friday 8 January 2027, 10:00 am')
    ).toBeVisible();
  });

  test('dates a new entry from its first word', async () => {
    const { repository } = await openNewEntry();
    jest.setSystemTime(new Date(2027, 0, 10, 9));
    await enterText(FIELD_LABEL, 'Sunday.');
    await pressControl('Save');

    expect(await repository.journalEntry.list()).toMatchObject([{ localDate: '2027-01-10' }]);
  });

  test('changes only text and updatedAt of a stored entry', async () => {
    const { repository } = await openStoredEntry();
    await enterText(FIELD_LABEL, 'Edited.');
    await pressControl('Save');

    expect(await repository.journalEntry.list()).toEqual([
      { ...STORED_ENTRY, text: 'Edited.', updatedAt: new Date().toISOString() },
    ]);
  });

  test('refuses whitespace', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, ' \n\t');
    await pressControl('Save');

    expect(screen.getByText(/nothing to save yet/)).toBeVisible();
    expect(await listTexts(services)).toEqual([]);
  });

  test('keeps the text and reports no success when the write fails', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'Still here.');
    failNextWrite(services);
    await pressControl('Save');

    expect(screen.getByDisplayValue('Still here.')).toBeVisible();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('stores one entry when retried with a double tap', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'Once.');
    failNextWrite(services);
    await pressControl('Save');
    fireEvent.press(screen.getByLabelText('Save'));
    await pressControl('Save');

    expect(await listTexts(services)).toEqual(['Once.']);
  });

  test('includes text typed during the write', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'One');
    delayNextWrite(services, 1000);
    await pressControl('Save');
    await enterText(FIELD_LABEL, 'One more');
    await advanceTime(1000);

    expect(await listTexts(services)).toEqual(['One more']);
  });
});

describe('autosave', () => {
  test('writes after 5 seconds of continuous typing', async () => {
    const services = await openNewEntry();
    for (const text of ['a', 'ab', 'abc', 'abcd', 'abcde']) {
      await enterText(FIELD_LABEL, text);
      await advanceTime(1000);
    }

    expect(await listTexts(services)).toEqual(['abcde']);
  });

  test.each(['inactive', 'background'])('survives a kill in the %s state', async (appState) => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'Just typed.');
    await setAppState(appState);

    expect(await listTexts(await killAndRelaunch(services))).toEqual(['Just typed.']);
  });

  test('writes when Help now opens', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'Just typed.');
    await pressControl('Help now');

    expect(await listTexts(services)).toEqual(['Just typed.']);
  });

  test('never writes blank text', async () => {
    const services = await openStoredEntry();
    await enterText(FIELD_LABEL, ' ');
    await advanceTime(5000);

    expect(await listTexts(services)).toEqual([STORED_ENTRY.text]);
    expect(screen.queryByText(/could not be saved/)).toBeNull();
  });

  test('reports a failure and retries at the next interval', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'Still here.');
    failNextWrite(services);
    await advanceTime(5000);
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();

    await advanceTime(5000);
    expect(await listTexts(services)).toEqual(['Still here.']);
  });

  test('leaves the text in the editor across the lock', async () => {
    await launchWithRecords({ profile: [{ ...DEFAULT_PROFILE, lockEnabled: true }] });
    await pressControl(/^Unlock/);
    await pressControl('Journal');
    await pressControl('New entry');
    await enterText(FIELD_LABEL, 'Private.');
    await setAppState('background');
    await setAppState('active');
    await pressControl(/^Unlock/);

    expect(screen.getByDisplayValue('Private.')).toBeVisible();
  });
});

describe('a saved entry that was overtyped before the app closed', () => {
  async function reopenOvertypedEntry() {
    const services = await openStoredEntry();
    await enterText(FIELD_LABEL, 'x');
    const relaunchedServices = await closeAndRelaunch(services);
    await pressControl('Journal');
    await pressControl(/^x,/);
    return relaunchedServices;
  }

  test('goes back to the last save', async () => {
    const services = await reopenOvertypedEntry();
    await pressControl(GO_BACK_LABEL);

    expect(screen.getByDisplayValue(STORED_ENTRY.text)).toBeVisible();
    expect(await listTexts(services)).toEqual([STORED_ENTRY.text]);
  });

  test('keeps its last save through further autosaves and restarts', async () => {
    const services = await reopenOvertypedEntry();
    await enterText(FIELD_LABEL, 'xy');
    await closeAndRelaunch(services);
    await pressControl('Journal');
    await pressControl(/^xy,/);
    await pressControl(GO_BACK_LABEL);

    expect(screen.getByDisplayValue(STORED_ENTRY.text)).toBeVisible();
  });

  test('keeps both texts when it is only read', async () => {
    await reopenOvertypedEntry();
    await pressControl('Back');
    await pressControl(/^x,/);

    expect(screen.getByLabelText(GO_BACK_LABEL)).toBeVisible();
  });

  test.each([[['Save']], [['Delete entry', 'Delete']]])(
    'forgets its last save after %s',
    async (controlNames) => {
      const { repository } = await reopenOvertypedEntry();
      for (const name of controlNames) await pressControl(name);

      expect(await repository.draft.list()).toEqual([]);
    }
  );
});

describe('Back', () => {
  test('closes an unchanged entry without asking or writing', async () => {
    const { repository } = await openStoredEntry();
    await advanceTime(5000);
    await pressControl('Back');

    expect(screen.getByLabelText('New entry')).toBeVisible();
    expect(await repository.journalEntry.list()).toEqual([STORED_ENTRY]);
  });

  test('then Keep editing keeps the text', async () => {
    await openNewEntry();
    await enterText(FIELD_LABEL, 'Not finished');
    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Not finished')).toBeVisible();
  });
});

describe('Discard', () => {
  test('reverts an autosaved edit', async () => {
    const { repository } = await openStoredEntry();
    await enterText(FIELD_LABEL, 'Edited.');
    await advanceTime(5000);
    await discardChanges();

    expect(await repository.journalEntry.list()).toEqual([STORED_ENTRY]);
  });

  test('removes a new entry whose autosave is in flight', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'Draft');
    delayNextWrite(services, 6000);
    await advanceTime(5000);
    await enterText(FIELD_LABEL, 'Draft two');
    await discardChanges();
    await advanceTime(12_000);

    expect(await listTexts(services)).toEqual([]);
  });

  test('removes the autosave of a field that was then emptied', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'Draft');
    await advanceTime(5000);
    await enterText(FIELD_LABEL, '');
    await discardChanges();

    expect(await listTexts(services)).toEqual([]);
  });

  test('closes the editor when no write ever succeeded', async () => {
    const { repository } = await openNewEntry();
    jest.spyOn(repository, 'applyChanges').mockRejectedValue(new Error('Disk full.'));
    await enterText(FIELD_LABEL, 'Draft');
    await advanceTime(5000);
    await discardChanges();

    expect(screen.getByLabelText('New entry')).toBeVisible();
  });

  test('leaves autosave running when its write fails', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'Draft');
    await advanceTime(5000);
    failNextWrite(services);
    await discardChanges();
    await enterText(FIELD_LABEL, 'Draft two');
    await advanceTime(5000);

    expect(await listTexts(services)).toEqual(['Draft two']);
  });
});

describe('Undo', () => {
  test('restores a discarded edit after 9 seconds', async () => {
    const services = await openStoredEntry();
    await enterText(FIELD_LABEL, 'Edited.');
    await discardChanges();
    await advanceTime(9000);
    await pressControl('Undo');

    expect(await listTexts(services)).toEqual(['Edited.']);
  });

  test('is offered again after a failed write', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'Draft');
    await discardChanges();
    failNextWrite(services);
    await pressControl('Undo');
    await pressControl('Undo');

    expect(await listTexts(services)).toEqual(['Draft']);
  });

  test('puts her words on screen when the entry was reopened', async () => {
    const services = await openStoredEntry();
    await enterText(FIELD_LABEL, 'First edit.');
    await discardChanges();
    await pressControl(/The roses came out/);
    await pressControl('Undo');

    expect(screen.getByDisplayValue('First edit.')).toBeVisible();
    expect(await listTexts(services)).toEqual(['First edit.']);
  });

  test('keeps both texts when the reopened entry was edited again', async () => {
    const services = await openStoredEntry();
    await enterText(FIELD_LABEL, 'First edit.');
    await discardChanges();
    await pressControl(/The roses came out/);
    await enterText(FIELD_LABEL, 'Second edit.');
    await pressControl('Undo');
    await pressControl('Save');

    expect((await listTexts(services)).sort()).toEqual(['First edit.', 'Second edit.']);
  });

  test('outlasts another toast', async () => {
    const services = await openStoredEntry();
    await enterText(FIELD_LABEL, 'Edited.');
    await discardChanges();
    await pressControl('New entry');
    await enterText(FIELD_LABEL, 'Another.');
    await pressControl('Save');
    await advanceTime(9000);
    await pressControl('Undo');

    expect(await listTexts(services)).toEqual(['Edited.', 'Another.']);
  });

  test('ends after ten seconds', async () => {
    await openStoredEntry();
    await enterText(FIELD_LABEL, 'Edited.');
    await discardChanges();
    await advanceTime(10_000);

    expect(screen.queryByLabelText('Undo')).toBeNull();
  });
});

describe('Delete', () => {
  test('does nothing until confirmed', async () => {
    const services = await openStoredEntry();
    await pressControl('Delete entry');
    await pressControl('Keep it');

    expect(await listTexts(services)).toEqual([STORED_ENTRY.text]);
  });

  test('is not undone by an in-flight or later autosave', async () => {
    const services = await openStoredEntry();
    await enterText(FIELD_LABEL, 'Edited.');
    delayNextWrite(services, 6000);
    await advanceTime(5000);
    await enterText(FIELD_LABEL, 'Edited again.');
    await pressControl('Delete entry');
    await pressControl('Delete');
    await advanceTime(12_000);

    expect(await listTexts(services)).toEqual([]);
    expect(screen.getByLabelText('New entry')).toBeVisible();
  });

  test('is not undone by Back and Discard during its write', async () => {
    const services = await openStoredEntry();
    await enterText(FIELD_LABEL, 'Edited.');
    await advanceTime(5000);
    delayNextWrite(services, 1000);
    await pressControl('Delete entry');
    await pressControl('Delete');
    await discardChanges();
    await advanceTime(12_000);

    expect(await listTexts(services)).toEqual([]);
    expect(screen.getByLabelText('New entry')).toBeVisible();
  });

  test('keeps the editor open when the write fails', async () => {
    const services = await openStoredEntry();
    failNextWrite(services);
    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(screen.getByDisplayValue(STORED_ENTRY.text)).toBeVisible();
    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  });
});

describe('the length limit', () => {
  test('shows a counter near 10,000 characters', async () => {
    await openNewEntry();
    await enterText(FIELD_LABEL, FULL_TEXT.slice(0, 9500));

    expect(screen.getByText('9,500 of 10,000 characters')).toBeVisible();
  });

  test('refuses an oversized paste whole', async () => {
    await openNewEntry();
    await enterText(FIELD_LABEL, 'Before. ');
    await enterText(FIELD_LABEL, `Before. ${FULL_TEXT}`);
    await pressControl('Leave those words out');

    expect(screen.getByLabelText(FIELD_LABEL).props.value).toBe('Before. ');
  });

  test.each([
    ['with long pauses', ['b', 'e', 'r'], 20_000],
    ['before the field is reset', ['b', 'be', 'ber'], 0],
  ])('moves a whole word that is typed across it %s', async (_timing, suffixes, pauseMs) => {
    const keptText = 'word '.repeat(1999);
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, `${keptText}remem`);
    for (const suffix of suffixes) {
      await enterText(FIELD_LABEL, `${keptText}remem${suffix}`);
      await advanceTime(pauseMs);
      expect(screen.queryByText('That would not fit')).toBeNull();
    }
    expect(screen.getByText('This entry is too full for "remember".')).toBeVisible();
    await pressControl('Go on in a new entry');

    expect(screen.getByDisplayValue('remember')).toBeVisible();
    expect(await listTexts(services)).toEqual([keptText, 'remember']);
  });

  test('goes on in an empty entry after a refused space', async () => {
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, FULL_TEXT);
    await enterText(FIELD_LABEL, `${FULL_TEXT} `);
    await pressControl('Go on in a new entry');
    await enterText(FIELD_LABEL, 'More.');
    await advanceTime(5000);

    expect(await listTexts(services)).toEqual([FULL_TEXT, 'More.']);
  });

  test('stores all of a 25,000-character paste once, after a failed write', async () => {
    const expectedText = `Before. ${'many words'.repeat(2500)}`;
    const services = await openNewEntry();
    await enterText(FIELD_LABEL, 'Before. ');
    await enterText(FIELD_LABEL, expectedText);
    failNextWrite(services);
    await pressControl('Go on in a new entry');
    await pressControl('Go on in a new entry');

    expect((await listTexts(services)).join('')).toBe(expectedText);
  });
});

describe('the editor', () => {
  test('shows the safety banner before any save', async () => {
    await openNewEntry();
    await enterText(FIELD_LABEL, 'I want to die');
    await advanceTime(500);

    expect(screen.getByLabelText(/Find someone to talk to/)).toBeVisible();
  });

  test("stores a chosen prompt with the partner's name", async () => {
    const { repository } = await openNewEntry({ lossDetails: [buildRecord('lossDetails')] });
    await pressControl('Ideas to write about');
    await pressControl('Letters');
    await pressControl('What do you wish you could ask José?');
    await enterText(FIELD_LABEL, 'Where the stopcock is.');
    await pressControl('Save');

    expect(await repository.journalEntry.list()).toMatchObject([
      { prompt: 'What do you wish you could ask José?' },
    ]);
  });

  test('offers a retry instead of an empty field when the read fails', async () => {
    const { repository } = await launchWithRecords({ journalEntry: [STORED_ENTRY] });
    jest.spyOn(repository.journalEntry, 'get').mockRejectedValueOnce(new Error('Read failure.'));
    await pressControl('Journal');
    await pressControl(/The roses came out/);
    expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();

    await pressControl('Try again');
    expect(screen.getByDisplayValue(STORED_ENTRY.text)).toBeVisible();
  });
});

describe('a journal step', () => {
  test('links its entry to the step and rendered prompt on Mark complete', async () => {
    const { repository } = await openJournalStep();
    await enterText(FIELD_LABEL, 'Thank you.');
    await pressControl('Mark complete');

    expect(await repository.journalEntry.list()).toMatchObject([
      { stepId: 'L4S5', prompt: 'What would you like to say to José today?', text: 'Thank you.' },
    ]);
  });

  test('completes without text', async () => {
    const services = await openJournalStep();
    await pressControl('Mark complete');

    expect(await services.repository.stepProgress.list()).toMatchObject([{ status: 'complete' }]);
    expect(await listTexts(services)).toEqual([]);
  });

  test('stays open with its text when Mark complete fails', async () => {
    const services = await openJournalStep();
    await enterText(FIELD_LABEL, 'Thank you.');
    failNextWrite(services);
    await pressControl('Mark complete');

    expect(screen.getByDisplayValue('Thank you.')).toBeVisible();
  });

  test('resumes the same entry after Leave', async () => {
    const services = await openJournalStep();
    await enterText(FIELD_LABEL, 'Thank');
    await pressControl('Leave');
    await pressControl(/Things unsaid/);
    expect(screen.getByDisplayValue('Thank')).toBeVisible();

    await enterText(FIELD_LABEL, 'Thank you.');
    await pressControl('Mark complete');
    expect(await listTexts(services)).toEqual(['Thank you.']);
  });

  test('resumes its autosave after a kill in the foreground', async () => {
    const services = await openJournalStep();
    await enterText(FIELD_LABEL, 'Thank');
    await advanceTime(5000);
    await killAndRelaunch(services);
    await openStep('L4S5');

    expect(screen.getByDisplayValue('Thank')).toBeVisible();
  });

  test('starts a new entry when repeated', async () => {
    const services = await openJournalStep();
    await enterText(FIELD_LABEL, 'First.');
    await pressControl('Mark complete');
    await advanceTime(1000);
    await pressControl(/Things unsaid/);
    await enterText(FIELD_LABEL, 'Second.');
    await pressControl('Mark complete');

    expect(await listTexts(services)).toEqual(['First.', 'Second.']);
  });

  test('starts a new entry on request while it is unfinished', async () => {
    const services = await openJournalStep();
    await enterText(FIELD_LABEL, 'First.');
    await pressControl('Leave');
    await advanceTime(1000);
    await pressControl(/Things unsaid/);
    await pressControl('Start a new entry');
    await enterText(FIELD_LABEL, 'Second.');
    await pressControl('Save');

    expect(await listTexts(services)).toEqual(['First.', 'Second.']);
  });

  test('once complete, keeps each letter and lists the earlier one by date', async () => {
    const stepProgress = [buildRecord('stepProgress', { stepId: 'L4S5' })];
    const { repository } = await launchWithRecords({ stepProgress });
    await openStep('L4S5');
    await enterText(FIELD_LABEL, 'First.');
    await pressControl('Save');
    await pressControl('Back');
    jest.setSystemTime(new Date(2027, 1, 5, 9));
    await pressControl(/Things unsaid/);
    await enterText(FIELD_LABEL, 'Second.');
    await pressControl('Save');

    expect(screen.getByLabelText('Friday 8 January 2027, First.')).toBeVisible();
    expect(await repository.journalEntry.list()).toMatchObject([
      { text: 'First.', localDate: '2027-01-08' },
      { text: 'Second.', localDate: '2027-02-05' },
    ]);
  });

  test('reverts to the last Save on Discard', async () => {
    const services = await openJournalStep();
    await enterText(FIELD_LABEL, 'Saved.');
    await pressControl('Save');
    await enterText(FIELD_LABEL, 'Saved. Autosaved.');
    await advanceTime(5000);
    await discardChanges();

    expect(await listTexts(services)).toEqual(['Saved.']);
  });

  test('drops the autosave of an emptied field on Mark complete, and offers Undo', async () => {
    const services = await openJournalStep();
    await enterText(FIELD_LABEL, 'Thank');
    await advanceTime(5000);
    await enterText(FIELD_LABEL, '');
    await pressControl('Mark complete');

    expect(await listTexts(services)).toEqual([]);
    expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
  });
});

test("a step's main button is Save, then Mark complete", async () => {
  const getMainButton = () => within(screen.getByTestId('page-footer')).getAllByRole('button')[0];
  await openJournalStep();
  await enterText(FIELD_LABEL, 'Thank you.');
  expect(getMainButton()).toHaveAccessibleName('Save');

  await pressControl('Save');
  expect(getMainButton()).toHaveAccessibleName('Mark complete');
});
