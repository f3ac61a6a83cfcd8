import {
  advanceTime,
  enterText,
  launchWithRecords,
  pressControl,
  pressControls,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

const buildEntry = (id, kind, text) =>
  buildRecord('journalEntry', { id, kind, text, prompt: null });

const MEMORY = buildEntry('a', 'memory', 'Fish & <b>chips</b>.');
const PRIVATE_MEMORY = buildEntry('b', 'memory', 'The silences.');
const LETTER = buildEntry('c', 'partnerLetter', 'The gate is mended.');
const PLAIN_ENTRY = buildEntry('d', 'entry', 'Soup for one.');
const RECORDS = { journalEntry: [MEMORY, PRIVATE_MEMORY, LETTER, PLAIN_ENTRY] };

async function openRemembering(recordLists) {
  const services = await launchWithRecords({
    lossDetails: [buildRecord('lossDetails')],
    ...recordLists,
  });
  await pressControl('Remembering');
  return services;
}

describe('the page', () => {
  test('gathers memories, letters and dates, and no other entry', async () => {
    const date = buildRecord('importantDate');
    await openRemembering({ ...RECORDS, importantDate: [date] });

    for (const text of ['Remembering José', MEMORY.text, LETTER.text, date.label]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.queryByText(PLAIN_ENTRY.text)).toBeNull();
  });

  test('lists older memories under All memories', async () => {
    await openRemembering({
      journalEntry: [MEMORY, PRIVATE_MEMORY, { ...LETTER, kind: 'memory' }],
    });
    await pressControl('All memories');

    expect(screen.getByText(MEMORY.text)).toBeVisible();
  });

  test('leaves Find support when switched off', async () => {
    await launchWithRecords();
    await pressControl('Find support');
    await enterText(/^Search/, 'memory book');
    await pressControls(/^Remembering/, /^Show Remembering/, 'Back');

    expect(screen.queryByLabelText(/^Remembering/)).toBeNull();
  });

  test('is switched back on in Settings', async () => {
    const { repository } = await launchWithRecords({
      rememberingSettings: [buildRecord('rememberingSettings', { isShown: false })],
    });
    await pressControls('Settings', /^Show Remembering/);

    expect(await repository.rememberingSettings.list()).toMatchObject([{ isShown: true }]);
  });

  test('a memory taken off it stays in the journal', async () => {
    const { repository } = await openRemembering({ journalEntry: [PRIVATE_MEMORY] });
    await pressControls(/The silences/, 'Show in Remembering', 'Save');

    expect(screen.queryByText(PRIVATE_MEMORY.text)).toBeNull();
    expect(await repository.journalEntry.list()).toMatchObject([{ kind: 'entry' }]);
  });
});

describe('starters', () => {
  const STARTER = 'Every morning, José would...';

  test('a sentence starter begins her text', async () => {
    await openRemembering();
    await pressControls('Add a memory', STARTER);

    expect(screen.getByLabelText('Your words').props.value).toBe('Every morning, José would ');
  });

  test('a question is stored as the prompt of a memory', async () => {
    const { repository } = await openRemembering();
    await pressControls('Add a memory', 'What did José call you?');
    await enterText('Your words', 'Chief.');
    await pressControl('Save');

    expect(await repository.journalEntry.list()).toMatchObject([
      { kind: 'memory', prompt: 'What did José call you?', text: 'Chief.' },
    ]);
  });

  test('saving a letter returns to the page, which shows it', async () => {
    await openRemembering();
    await pressControls('Write a letter', 'Thank you for...');
    await enterText('Your words', 'Thank you for the shed.');
    await pressControl('Save');

    expect(screen.getByLabelText(/the shed., A letter/)).toBeVisible();
  });

  test('Save refuses a starter with none of her words', async () => {
    const { repository } = await openRemembering();
    await pressControls('Add a memory', STARTER, 'Save');

    expect(screen.getByText(/^Please finish the sentence/)).toBeOnTheScreen();
    expect(await repository.journalEntry.count()).toBe(0);
  });

  test('Discard leaves no starter behind', async () => {
    const { repository } = await openRemembering();
    await pressControls('Add a memory', STARTER);
    await enterText('Your words', 'Every morning, José would sing.');
    await advanceTime(5000);
    await pressControls('Back', 'Discard');

    expect(await repository.journalEntry.count()).toBe(0);
  });

  test('the microphone is mentioned once', async () => {
    await openRemembering();
    await pressControl('Add a memory');
    expect(screen.getByText(/microphone.*own privacy settings/)).toBeVisible();

    await pressControls('Back', 'Write a letter');
    expect(screen.queryByText(/microphone/)).toBeNull();
  });
});

describe('the printable page', () => {
  async function sharePage(selectionName) {
    const { files } = await openRemembering(RECORDS);
    await pressControls('Make a page to print', selectionName, 'Make the page', 'Share the page');
    return files.shareFile.mock.lastCall[0].text;
  }

  test('escapes her text', async () => {
    expect(await sharePage(/^Fish/)).toContain('Fish &#38; &#60;b&#62;chips');
  });

  test('leaves out a memory that she did not tick', async () => {
    expect(await sharePage(/^Fish/)).not.toContain(PRIVATE_MEMORY.text);
  });

  test('Tick them all takes every memory and nothing else', async () => {
    const page = await sharePage('Tick them all');

    expect(page.match(/Fish|silences|gate|Soup/g)).toEqual(['Fish', 'silences']);
  });
});
