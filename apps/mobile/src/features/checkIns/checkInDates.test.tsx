import { advanceTime, launchWithRecords, pressControl, setAppState } from '@test/appDriver';
import { buildCheckIn } from '@test/fixtures/checkIns';
import { closeAndRelaunch } from '@test/interruptions';
import { fireEvent, screen } from '@testing-library/react-native';

async function startCheckIn() {
  await pressControl(/^Check in,/);
  await pressControl('Hard');
  await pressControl(/, Change$/);
}

async function launchEditor(checkIn) {
  const services = await launchWithRecords({ checkIn: [checkIn] });
  await pressControl('History');
  await pressControl(/, Edit$/);
  return services;
}

async function pickValue(fieldName, mode, value) {
  await pressControl(fieldName);
  fireEvent(screen.getByLabelText(`Choose a ${mode}`), 'change', value);
  await advanceTime(0);
}

test('at 00:02 she can check in for the day just ended', async () => {
  const { repository } = await launchWithRecords();
  await setAppState('background');
  jest.setSystemTime(new Date(2027, 0, 9, 0, 2));
  await setAppState('active');
  await startCheckIn();
  await pressControl('Yesterday');
  await pressControl('Save');

  expect(await repository.checkIn.list()).toMatchObject([
    { localDate: '2027-01-08', localTime: null },
  ]);
});

test('she can check in for a day that she forgot', async () => {
  const { repository } = await launchWithRecords();
  await startCheckIn();
  await pickValue(/^Date,/, 'date', new Date(2026, 11, 30));
  await pressControl('Save');

  expect(await repository.checkIn.list()).toMatchObject([{ localDate: '2026-12-30' }]);
});

test('a day after today is refused with a message', async () => {
  const { repository } = await launchWithRecords();
  await startCheckIn();
  await pickValue(/^Date,/, 'date', new Date(2027, 0, 9));
  await pressControl('Save');

  expect(screen.getByText('Please choose today or an earlier day.')).toBeVisible();
  expect(await repository.checkIn.list()).toEqual([]);
});

test('the chosen day comes back with the draft', async () => {
  const services = await launchWithRecords();
  await startCheckIn();
  await pressControl('Yesterday');
  await closeAndRelaunch(services);
  await pressControl(/^Check in,/);

  expect(screen.getByText('How was yesterday?')).toBeVisible();
});

test("she can change a check-in's time", async () => {
  const { repository } = await launchEditor(buildCheckIn('2027-01-04', 2));
  await pressControl(/, Change$/);
  await pickValue(/^Time/, 'time', new Date(2026, 0, 7, 21, 30));
  await pressControl('Save');

  expect(await repository.checkIn.list()).toMatchObject([
    { localDate: '2027-01-04', localTime: '21:30', at: new Date(2027, 0, 4, 21, 30).toISOString() },
  ]);
});

test('a check-in made with the clock ahead can be edited without moving it', async () => {
  const { repository } = await launchEditor(buildCheckIn('2028-01-08', 2));
  await pressControl('Good');
  await pressControl('Save');

  expect(await repository.checkIn.list()).toMatchObject([{ localDate: '2028-01-08', mood: 5 }]);
});

test('a new check-in stores the clock time', async () => {
  const { repository } = await launchWithRecords();
  await startCheckIn();
  await pressControl('Save');

  expect(await repository.checkIn.list()).toMatchObject([{ localTime: '10:00' }]);
});

test('a check-in made at 08:00 in Auckland says 08:00 in another time zone', async () => {
  const at = new Date('2027-01-04T08:00+13:00').toISOString();
  await launchWithRecords({ checkIn: [buildCheckIn('2027-01-04', 2, { localTime: '08:00', at })] });
  await pressControl('History');

  expect(screen.getByLabelText(/^Hard, Monday 4 January 2027, 8:00 am/)).toBeVisible();
});

describe('after a Very hard check-in, Home', () => {
  async function saveVeryHard() {
    await pressControl('Very hard');
    await pressControl('Save');
  }

  test('offers help after westward travel to an earlier date', async () => {
    const at = new Date(2027, 0, 8, 6).toISOString();
    await launchWithRecords({ checkIn: [buildCheckIn('2027-01-09', 5, { at })] });
    await pressControl(/^Check in,/);
    await saveVeryHard();

    expect(screen.getByLabelText('Open Help now')).toBeVisible();
  });

  test('offers help when an earlier check-in was changed to it', async () => {
    const at = new Date(2027, 0, 8, 6).toISOString();
    await launchEditor(buildCheckIn('2027-01-08', 3, { at }));
    await saveVeryHard();
    await pressControl('Back');

    expect(screen.getByLabelText('Open Help now')).toBeVisible();
  });

  test('counts a third day that is saved seconds after midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 59, 50));
    await launchWithRecords({
      checkIn: [buildCheckIn('2027-01-07', 1), buildCheckIn('2027-01-08', 1)],
    });
    await advanceTime(20_000);
    await pressControl(/^Check in,/);
    await saveVeryHard();

    expect(screen.getByLabelText('Talk to someone')).toBeVisible();
  });

  test('does not treat one for last week as the present', async () => {
    await launchWithRecords();
    await startCheckIn();
    await pickValue(/^Date,/, 'date', new Date(2026, 11, 30));
    await saveVeryHard();

    expect(screen.queryByLabelText('Open Help now')).toBeNull();
  });
});
