import { enterText, failNextWrite, launchWithRecords, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const OPEN_LABEL = 'Open the letter';
const LETTER = buildRecord('journalEntry', {
  kind: 'selfLetter',
  text: 'Are you sleeping?',
  returnDate: '2027-01-08',
});

const launchWithDueLetter = () => launchWithRecords({ journalEntry: [LETTER] });
const relaunchOn = (services, localDate) =>
  closeAndRelaunch(services, Date.parse(`${localDate}T10:00`));

async function writeEntry(...names) {
  const services = await launchWithRecords();
  for (const name of ['Journal', 'New entry', ...names]) await pressControl(name);
  await enterText('Your words', LETTER.text);
  await pressControl('Save');
  return services;
}

test('a letter comes back on the day she chose, and not before', async () => {
  const services = await writeEntry('A letter to myself', /, Change$/, 'In a month');
  const laterServices = await relaunchOn(services, '2027-02-07');
  expect(screen.queryByLabelText(OPEN_LABEL)).toBeNull();

  await relaunchOn(laterServices, '2027-02-08');
  await pressControl(OPEN_LABEL);
  expect(screen.getByText(LETTER.text)).toBeVisible();
});

test('the prompt that promises a year sets that day', async () => {
  const { repository } = await writeEntry('Ideas to write about', 'Letters', /a year from now/);

  expect(await repository.journalEntry.list()).toMatchObject([{ returnDate: '2028-01-08' }]);
});

test('an ordinary entry never comes back', async () => {
  await relaunchOn(await writeEntry(), '2028-01-08');

  expect(screen.queryByLabelText(OPEN_LABEL)).toBeNull();
});

test("Home shows none of a due letter's text", async () => {
  await launchWithDueLetter();

  expect(screen.getByLabelText(OPEN_LABEL)).toBeVisible();
  expect(screen.queryByText(LETTER.text)).toBeNull();
});

test('a letter that she puts away leaves Home and stays in the journal', async () => {
  const { repository } = await launchWithDueLetter();
  await pressControl(OPEN_LABEL);
  await pressControl('Put it away');

  expect(screen.queryByLabelText(OPEN_LABEL)).toBeNull();
  expect(await repository.journalEntry.list()).toMatchObject([{ text: LETTER.text }]);
});

test('she can have it back in another year', async () => {
  const { repository } = await launchWithDueLetter();
  await pressControl(OPEN_LABEL);
  await pressControl('Bring this back in a year');

  expect(await repository.journalEntry.list()).toMatchObject([{ returnDate: '2028-01-08' }]);
});

test('declining it on Home can be undone', async () => {
  await launchWithDueLetter();
  await pressControl('Leave it in my journal');
  expect(screen.queryByLabelText(OPEN_LABEL)).toBeNull();

  await pressControl('Undo');
  expect(screen.getByLabelText(OPEN_LABEL)).toBeVisible();
});

test('the letter stays open when the write fails', async () => {
  const services = await launchWithDueLetter();
  await pressControl(OPEN_LABEL);
  failNextWrite(services);
  await pressControl('Put it away');

  expect(screen.getByText(LETTER.text)).toBeVisible();
});
