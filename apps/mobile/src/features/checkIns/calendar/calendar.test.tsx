import { launchWithRecords, pressControl } from '@test/appDriver';
import { buildCheckIn } from '@test/fixtures/checkIns';
import { screen } from '@testing-library/react-native';

const CHECK_INS = [
  buildCheckIn('2025-03-14', 5),
  buildCheckIn('2027-01-04', 2),
  buildCheckIn('2027-01-04', 3),
  buildCheckIn('2027-01-06', 4),
];

async function launchCalendar() {
  const services = await launchWithRecords({ checkIn: CHECK_INS });
  await pressControl('History');
  await pressControl('Calendar');
  return services;
}

test('a day is named with its mean, and opens its own check-ins', async () => {
  await launchCalendar();
  await pressControl('Monday 4 January: between Hard and Getting by');

  expect(screen.getAllByLabelText(/, Edit$/)).toHaveLength(2);
});

test('checking in for an empty day fills that day', async () => {
  await launchCalendar();
  await pressControl('Tuesday 5 January: check in');
  await pressControl('Good');
  await pressControl('Save');

  expect(screen.getByLabelText('Tuesday 5 January: Good')).toBeVisible();
});

test('Back from an untouched form for an empty day asks nothing', async () => {
  await launchCalendar();
  await pressControl('Tuesday 5 January: check in');
  await pressControl('Back');

  expect(screen.getByLabelText('Previous month')).toBeVisible();
});

test('another check-in can be added to a day', async () => {
  const { repository } = await launchCalendar();
  await pressControl(/^Wednesday 6 January:/);
  await pressControl('Add a check-in');
  await pressControl('Good');
  await pressControl('Save');

  expect(await repository.checkIn.count({ localDate: '2027-01-06' })).toBe(2);
});

test('only the days up to today can be pressed', async () => {
  await launchCalendar();

  expect(screen.getAllByLabelText(/\d January:/)).toHaveLength(8);
});

test('March of two years ago is four taps away', async () => {
  await launchCalendar();
  await pressControl('January 2027, choose a month');
  await pressControl('Previous year');
  await pressControl('Previous year');
  await pressControl('March');

  expect(screen.getByLabelText('Friday 14 March: Good')).toBeVisible();
});
