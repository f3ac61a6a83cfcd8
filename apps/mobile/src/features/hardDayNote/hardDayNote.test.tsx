import {
  advanceTime,
  enterText,
  launchWithRecords,
  openStep,
  pressControl,
  pressControls,
  setAppState,
} from '@test/appDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const NOTE = buildRecord('journalEntry', { kind: 'hardDayNote', text: 'Ring Ruth. Eat toast.' });

async function openWhatHelps(recordLists) {
  const services = await launchWithRecords(recordLists);
  await pressControl('Calm now');
  await pressControl(/what helps me$/i);
  return services;
}

test('Calm now opens her note, beside what has helped and her people', async () => {
  const contact = buildRecord('crisisContact');
  await openWhatHelps({
    journalEntry: [NOTE],
    crisisContact: [contact],
    favoritePractice: [buildRecord('favoritePractice', { id: 'fiveSenses' })],
  });

  expect(screen.getByText(NOTE.text)).toBeVisible();
  expect(screen.getByText('You marked these')).toBeVisible();
  expect(screen.getByLabelText(`Call ${contact.label}`)).toBeVisible();
});

test('the lesson step stores a note', async () => {
  const { repository } = await launchWithRecords();
  await openStep('L5S7');
  await enterText('Your words', 'Go outside.');
  await pressControl('Save');

  expect(await repository.journalEntry.list()).toMatchObject([{ kind: 'hardDayNote' }]);
});

test('she can write the note outside the lesson', async () => {
  await openWhatHelps();
  await pressControl(/^Write a note for a hard day/);
  await enterText('Your words', 'Go outside.');
  await pressControl('Save');

  expect(screen.getByText('Go outside.')).toBeVisible();
});

test('changing the note edits its entry', async () => {
  const { repository } = await openWhatHelps({ journalEntry: [NOTE] });
  await pressControl('Change my note');
  await enterText('Your words', 'Ring Ann.');
  await pressControl('Save');

  expect(screen.getByText('Ring Ann.')).toBeVisible();
  expect(await repository.journalEntry.count()).toBe(1);
});

test('a note written under a wrong clock is not the latest', async () => {
  const times = { localDate: '2028-01-01', createdAt: '2028-01-01T10:00:00.000Z' };
  await openWhatHelps({ journalEntry: [NOTE, { ...NOTE, ...times, id: 'future', text: 'Old.' }] });

  expect(screen.getByText(NOTE.text)).toBeVisible();
});

test('Calm now does not offer the note while locked', async () => {
  const { deviceAuth } = await launchWithRecords({
    profile: [{ ...DEFAULT_PROFILE, lockEnabled: true }],
    journalEntry: [NOTE],
  });
  deviceAuth.authenticate.mockResolvedValue(false);
  await setAppState('background');
  await setAppState('active');
  await pressControl('Calm now');

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/what helps me$/i)).toBeNull();
});

test.each([
  [['Leave'], NOTE.text],
  [['Save', 'Leave'], 'Sit outside.'],
  [['Mark complete'], 'Sit outside.'],
])('after a second note and %j, the offered note is %j', async (exitNames, expectedText) => {
  const services = await launchWithRecords({ journalEntry: [NOTE] });
  await openStep('L5S7');
  await enterText('Your words', 'Sit outside.');
  await advanceTime(5000);
  await pressControls(...exitNames);
  await closeAndRelaunch(services);

  await pressControls('Calm now', 'My note, and what helps me');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('of two notes that were only autosaved, the longer is offered', async () => {
  let services = await launchWithRecords();
  await openStep('L5S7');
  await enterText('Your words', NOTE.text);
  services = await closeAndRelaunch(services, Date.now() + 1000);
  await openStep('L5S7');
  await pressControl('Start a new entry');
  await enterText('Your words', 'Si');
  await closeAndRelaunch(services);

  await pressControls('Calm now', 'My note, and what helps me');

  expect(screen.getByText(NOTE.text)).toBeVisible();
});
