import { enterText, failNextWrite, launchWithRecords, pressControls } from '@test/appDriver';
import { openNotEased } from '@test/careDriver';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch, leaveAndReturn } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const DRAWER = /^The bedside drawer/;
const RECORDS = {
  avoidedItem: [
    buildRecord('avoidedItem'),
    buildRecord('avoidedItem', { id: 'cafe', text: 'The cafe', rank: 1 }),
  ],
  approachStep: [buildRecord('approachStep')],
  approachAttempt: [buildRecord('approachAttempt')],
};

const openList = (...names) => openNotEased(/^Things I keep away from/, ...names);

async function launchAndOpenList(...names) {
  const services = await launchWithRecords(RECORDS);
  await openList(...names);
  return services;
}

const startAttempt = () => launchAndOpenList(DRAWER, 'Try step 1', '6 out of 10', 'Start');

test('she can list something in her own words, and give it a step that suits its kind', async () => {
  const { repository } = await launchWithRecords();
  await openList('Add something');
  await enterText('What do you keep away from?', 'The allotment');
  await pressControls(
    'A place',
    'Save',
    /^The allotment/,
    'Choose a first step',
    'Go past it with someone',
    'Save'
  );
  const [item] = await repository.avoidedItem.list();

  expect(await repository.approachStep.list()).toMatchObject([
    { itemId: item.id, text: 'Go past it with someone' },
  ]);
});

test('tapping Easier moves an item up the list', async () => {
  await launchAndOpenList('Change the order', /^Easier: The cafe/, 'Back');

  expect(screen.getByLabelText('The cafe, Start here')).toBeVisible();
});

test('a step shows the ratings of each try, oldest first', async () => {
  await startAttempt();
  await pressControls('Finished', '3 out of 10', 'Done');

  expect(
    screen
      .getAllByLabelText(/: before/)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
  ).toEqual(['27 May 2026: before 7, after 5', 'today: before 6, after 3']);
});

test('Start asks for a rating first', async () => {
  await launchAndOpenList(DRAWER, 'Try step 1', 'Start');

  expect(screen.getByText(/^Please choose a number/)).toBeVisible();
});

test.each([
  ['before', []],
  ['after', ['6 out of 10', 'Start', 'Finished']],
])('a rating of 8 %s a step offers Help now', async (_time, names) => {
  await launchAndOpenList(DRAWER, 'Try step 1', ...names, '8 out of 10');

  expect(screen.getByLabelText('Open Help now')).toBeVisible();
});

test('Stop works when the write fails, and Done then stores it', async () => {
  const services = await startAttempt();
  failNextWrite(services);
  await pressControls('Stop', 'Done');

  expect((await services.repository.approachAttempt.list()).at(-1)).toMatchObject({
    status: 'stopped',
    intensityBefore: 6,
    intensityAfter: null,
  });
});

test('a try goes on after the app is killed', async () => {
  const { repository } = await closeAndRelaunch(await startAttempt(), new Date(2027, 0, 8, 12));
  await openList(DRAWER, 'Go on with step 1', 'Finished', '4 out of 10');

  expect(await repository.approachAttempt.list({ localDate: '2027-01-08' })).toMatchObject([
    { intensityBefore: 6, intensityAfter: 4 },
  ]);
});

test('a try from an earlier day is not resumed', async () => {
  await closeAndRelaunch(await startAttempt(), new Date(2027, 0, 9, 12));
  await openList(DRAWER, 'Try step 1');

  expect(screen.getByLabelText('6 out of 10')).not.toBeChecked();
});

test('something that she has back leaves the list of things to start on', async () => {
  await launchAndOpenList(DRAWER, 'This is back in my life', 'Back');

  expect(screen.getByLabelText('The cafe, Start here')).toBeVisible();
});

test('deleting an item deletes its ratings', async () => {
  const { repository } = await launchAndOpenList(DRAWER, 'Delete item', 'Delete');

  expect(await repository.approachAttempt.list()).toEqual([]);
});

test('an attempt that has stayed open for 11 days asks for a new rating', async () => {
  await startAttempt();

  await leaveAndReturn(new Date(2027, 0, 19, 10));

  expect(screen.getByLabelText('6 out of 10')).not.toBeChecked();
});

test('an attempt can be resumed just after midnight', async () => {
  await launchAndOpenList(DRAWER, 'Try step 1');
  jest.setSystemTime(new Date(2027, 0, 8, 23, 50));
  await pressControls('6 out of 10', 'Start', 'Back');
  await leaveAndReturn(new Date(2027, 0, 9, 0, 5));

  await pressControls('Go on with step 1');

  expect(screen.getByLabelText('Finished')).toBeVisible();
});
