import { failNextWrite, launchWithRecords, pressControl } from '@test/appDriver';
import { listPlayingAssets } from '@test/audioDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const NOTE_CARD = /^This week's note/;
const FIRST_TITLE = 'What exactly you miss';
const MONTH_LATER = new Date(2027, 1, 8, 10);

async function openNote(noteId) {
  const noteHistory = [{ noteId, weekStart: '2027-01-03' }];
  const services = await launchWithRecords({
    lossDetails: [buildRecord('lossDetails')],
    homeSettings: [
      buildRecord('homeSettings', { weeklyNotesEnabled: true, noteHistory, keptNoteIds: [] }),
    ],
  });
  await pressControl(NOTE_CARD);
  return services;
}

test("a note uses the partner's name", async () => {
  await openNote('whatExactlyYouMiss');

  expect(screen.getByText(/^Missing José/)).toBeVisible();
});

test("Listen plays the note's recording", async () => {
  const services = await openNote('music');
  await pressControl('Listen');

  expect(listPlayingAssets(services)).toEqual(['note_music']);
});

test.each([
  ['music', 'Write about it', /^Which piece of music belongs to José/],
  ['daylight', 'Plan one small thing', 'New action'],
  ['howToAsk', 'Read more', 'How others can help'],
  ['theHardestHour', 'Open the practice', 'The empty house'],
])('the note %s leads on with "%s"', async (noteId, buttonLabel, expectedHeading) => {
  await openNote(noteId);
  await pressControl(buttonLabel);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('an unread note can be opened a month later', async () => {
  await closeAndRelaunch(await launchWithRecords(), MONTH_LATER);
  for (const name of [NOTE_CARD, 'Earlier notes', FIRST_TITLE]) await pressControl(name);

  expect(screen.getByRole('heading', { name: FIRST_TITLE })).toBeVisible();
});

test('a kept note is listed under Kept', async () => {
  await openNote('music');
  await pressControl('Keep this note');
  await pressControl('Earlier notes');

  expect(screen.getByRole('heading', { name: 'Kept' })).toBeVisible();
  expect(screen.getByLabelText('Music')).toBeVisible();
});

test('a note is not shown as kept when the write fails', async () => {
  failNextWrite(await openNote('music'));
  await pressControl('Keep this note');

  expect(screen.getByLabelText('Keep this note')).not.toBeChecked();
});

test('turning notes off in Settings removes the note from Home', async () => {
  await launchWithRecords();
  for (const name of ['Settings', /^A note each week/, 'Home']) await pressControl(name);

  expect(screen.queryByLabelText(NOTE_CARD)).toBeNull();
});

test('while locked, no note is shown or recorded', async () => {
  const { repository } = await launchWithRecords({
    profile: [{ ...DEFAULT_PROFILE, lockEnabled: true }],
  });

  expect(screen.queryByLabelText(NOTE_CARD)).toBeNull();
  expect(await repository.homeSettings.list()).toEqual([]);
});
