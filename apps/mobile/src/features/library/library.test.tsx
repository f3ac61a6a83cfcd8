import { failNextWrite, launchWithRecords, pressControl, setAppState } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

const NEAR_DATE = buildRecord('importantDate', { date: '1976-01-11', dismissedOccurrence: null });
const ANNIVERSARY_OFFER = 'Anniversaries and holidays, In 3 days: Our anniversary';

async function openWhatHelps(recordLists) {
  await launchWithRecords(recordLists);
  await pressControl(/^Hard moments/);
  await pressControl('What helps me');
}

test('Home offers the anniversary practice before an important date', async () => {
  await launchWithRecords({ importantDate: [NEAR_DATE] });

  expect(screen.getByLabelText(ANNIVERSARY_OFFER)).toBeVisible();
});

test('the anniversary offer is dismissed for this occurrence, also after a failed write', async () => {
  const services = await launchWithRecords({ importantDate: [NEAR_DATE] });
  failNextWrite(services);
  await pressControl('Not this time');
  await pressControl('Not this time');

  expect(screen.queryByLabelText(ANNIVERSARY_OFFER)).toBeNull();
  expect(await services.repository.importantDate.list()).toMatchObject([
    { dismissedOccurrence: '2027-01-11' },
  ]);
});

test('Home suggests the night practice on a return at 3 a.m.', async () => {
  await launchWithRecords();
  await setAppState('background');
  jest.setSystemTime(new Date(2027, 0, 9, 3));
  await setAppState('active');

  expect(screen.getByText('Awake at 3 a.m.')).toBeVisible();
});

test('What helps me lists a favorite practice', async () => {
  await openWhatHelps({
    favoritePractice: [buildRecord('favoritePractice', { id: 'emptyHouse' })],
  });

  expect(screen.getByText('The empty house')).toBeVisible();
});

test('What helps me shows a rating of zero', async () => {
  await openWhatHelps({
    exerciseSession: [buildRecord('exerciseSession', { intensityBefore: 3, intensityAfter: 0 })],
  });

  expect(screen.getByText('27 May 2026. Before: 3. After: 0.')).toBeVisible();
});
