import { addDays } from '@linden/shared';
import { advanceTime, failNextWrite, launchWithRecords, pressControl } from '@test/appDriver';
import { buildCheckIn } from '@test/fixtures/checkIns';
import { screen } from '@testing-library/react-native';

const NO_TREND_MESSAGE = 'Check in a few times to see a trend.';
const MONDAY_ROW = /^Hard, Monday 4 January 2027/;
const MONDAY_CHECK_IN = buildCheckIn('2027-01-04', 2);

async function launchHistory(checkIns) {
  const services = await launchWithRecords({ checkIn: checkIns });
  await pressControl('History');
  return services;
}

test('the empty state leads to a first check-in, which is then listed', async () => {
  await launchHistory([]);
  await pressControl('Check in');
  await pressControl('Good');
  await pressControl('Save');

  expect(screen.getByLabelText(/^Good, Friday 8 January 2027, 10:00 am/)).toBeVisible();
});

test('two check-ins on one day are too few points for a chart', async () => {
  await launchHistory([MONDAY_CHECK_IN, buildCheckIn('2027-01-04', 5)]);

  expect(screen.getByText(NO_TREND_MESSAGE)).toBeVisible();
});

test("the chart's text alternative gives each day's mean in words", async () => {
  await launchHistory([
    MONDAY_CHECK_IN,
    buildCheckIn('2027-01-05', 2),
    buildCheckIn('2027-01-05', 5),
  ]);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Chart of the last 30 days. 4 January: Hard. 5 January: between Getting by and All right.'
  );
});

test('the chart covers today and the 29 days before it', async () => {
  await launchHistory(
    ['2026-12-09', '2026-12-10', '2027-01-08'].map((date) => buildCheckIn(date, 5))
  );

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Chart of the last 30 days. 10 December: Good. 8 January: Good.'
  );
});

test('the words under a flat chart say that it is flat', async () => {
  await launchHistory(
    Array.from({ length: 21 }, (_, age) => buildCheckIn(addDays('2027-01-07', -age), 1))
  );

  expect(screen.getByText('Every day you checked in was Very hard.')).toBeVisible();
});

test.each([
  [
    '3 months',
    'Chart of the last three months. 10 October: Good. 4 January to 5 January: Getting by.',
  ],
  [
    'Year',
    'Chart of the last year. January 2026: Very hard. October 2026: Good. January 2027: Getting by.',
  ],
])('%s charts its own range, with a text version', async (viewLabel, expectedName) => {
  await launchHistory([
    buildCheckIn('2026-01-08', 5),
    buildCheckIn('2026-01-09', 1),
    buildCheckIn('2026-10-10', 5),
    MONDAY_CHECK_IN,
    buildCheckIn('2027-01-05', 4),
  ]);
  await pressControl(viewLabel);

  expect(screen.getByRole('img')).toHaveAccessibleName(expectedName);
});

test.each([
  ['Calendar', 'Lonely, once'],
  ['30 days', 'Lonely, 2 times'],
  ['Year', 'Lonely, 3 times'],
])('%s counts the feelings of its own range', async (viewLabel, expectedName) => {
  const dates = ['2026-03-01', '2026-12-20', '2027-01-04'];
  await launchHistory(dates.map((date) => buildCheckIn(date, 2, { tags: ['lonely'] })));
  await pressControl(viewLabel);

  expect(screen.getByLabelText(expectedName)).toBeVisible();
});

test("Monday's check-in keeps its time and day when edited on Friday", async () => {
  const { repository } = await launchHistory([MONDAY_CHECK_IN]);
  await pressControl(MONDAY_ROW);
  await pressControl('Good');
  await pressControl('Save');

  expect(await repository.checkIn.list()).toEqual([
    { ...MONDAY_CHECK_IN, mood: 5, updatedAt: new Date().toISOString() },
  ]);
});

test('a deleted check-in is removed from the list and the chart', async () => {
  await launchHistory([MONDAY_CHECK_IN, buildCheckIn('2027-01-05', 5)]);
  await pressControl(MONDAY_ROW);
  await pressControl('Delete check-in');
  await pressControl('Delete');

  expect(screen.queryByLabelText(MONDAY_ROW)).toBeNull();
  expect(screen.getByText(NO_TREND_MESSAGE)).toBeVisible();
});

test('a failed delete keeps the editor open and shows a toast', async () => {
  const services = await launchHistory([MONDAY_CHECK_IN]);
  await pressControl(MONDAY_ROW);
  await pressControl('Delete check-in');
  failNextWrite(services);
  await pressControl('Delete');

  expect(screen.getByText('Edit check-in')).toBeVisible();
  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
});

describe('during a slow delete', () => {
  async function startSlowDelete() {
    const { repository } = await launchHistory([MONDAY_CHECK_IN]);
    const { applyChanges } = repository;
    jest.spyOn(repository, 'applyChanges').mockImplementationOnce(async (changes) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await applyChanges(changes);
    });
    await pressControl(MONDAY_ROW);
    await pressControl('Delete check-in');
    await pressControl('Delete');
    return repository;
  }

  test('Help now stays open when the editor closes', async () => {
    await startSlowDelete();
    await pressControl('Help now');
    await advanceTime(1000);

    expect(screen.getByText('Your own people')).toBeVisible();
  });

  test('Save does not recreate the check-in', async () => {
    const repository = await startSlowDelete();
    await pressControl('Save');
    await advanceTime(1000);

    expect(await repository.checkIn.list()).toEqual([]);
  });
});

test('History leads to the note for her doctor', async () => {
  await launchHistory([MONDAY_CHECK_IN]);
  await pressControl('A note for my doctor');

  expect(screen.getByRole('heading', { name: 'A note for my doctor' })).toBeVisible();
});
