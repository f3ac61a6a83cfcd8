import { addDays, LOW_MOOD_OFFER } from '@linden/shared';
import { failNextWrite, launchWithRecords, pressControl } from '@test/appDriver';
import { buildCheckIn } from '@test/fixtures/checkIns';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const OFFER_BUTTON = 'Talk to someone';
const TWICE_WEEKLY_HARD_DAYS = buildCheckIns([1, 4, 8, 11, 15], 2);

/** Each age is a number of days before today. */
function buildCheckIns(ages, mood) {
  return ages.map((age) => buildCheckIn(addDays('2027-01-08', -age), mood));
}

function buildDismissal(localDate) {
  return buildRecord('supportDismissal', { localDate, updatedAt: `${localDate}T12:00:00.000Z` });
}

function launchHome(records = {}) {
  return launchWithRecords({ checkIn: TWICE_WEEKLY_HARD_DAYS, ...records });
}

test('Home notices hard weeks in someone who checks in twice a week', async () => {
  await launchHome();

  expect(screen.getByText(LOW_MOOD_OFFER.titles.sustained)).toBeVisible();
});

test('the third Very hard day is answered with the offer as soon as it is saved', async () => {
  await launchHome({ checkIn: buildCheckIns([1, 2], 1) });
  expect(screen.queryByLabelText(OFFER_BUTTON)).toBeNull();

  await pressControl(/^Check in,/);
  await pressControl('Very hard');
  await pressControl('Save');
  expect(screen.getByText(LOW_MOOD_OFFER.titles.acute)).toBeVisible();
});

test.each([
  ['2026-10-10', LOW_MOOD_OFFER.earlyMessage],
  ['2026-10-08', LOW_MOOD_OFFER.laterMessage],
])('after a death on %s the offer says "%s"', async (estimatedLossDate, expectedMessage) => {
  await launchHome({ lossDetails: [buildRecord('lossDetails', { estimatedLossDate })] });

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test.each([
  [/^People who can help/, 'People who can help'],
  [/^A crisis line/, 'Help now'],
])('under Talk to someone, %s opens "%s"', async (controlName, expectedHeading) => {
  await launchHome();
  await pressControl(OFFER_BUTTON);
  await pressControl(controlName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('with contacts, Talk to someone lets her call one', async () => {
  const contact = buildRecord('crisisContact', { label: 'Ruth', phone: '5550100' });
  const { dialer } = await launchHome({ crisisContact: [contact] });
  await pressControl(OFFER_BUTTON);
  await pressControl('Call Ruth');

  expect(dialer.openDialer).toHaveBeenCalledWith('5550100');
});

test('Not now stores only its own day and time', async () => {
  // Without lossDetails, Home's invitation replaces the offer and makes its own write.
  const { repository } = await launchHome({ lossDetails: [buildRecord('lossDetails')] });
  const applyChanges = jest.spyOn(repository, 'applyChanges');
  await pressControl('Not now');

  const record = { id: 'default', localDate: '2027-01-08', updatedAt: new Date().toISOString() };
  expect(applyChanges.mock.calls.flatMap(([changes]) => changes)).toEqual([
    { operation: 'save', type: 'supportDismissal', record },
  ]);
});

test('Not now holds after a restart', async () => {
  const services = await launchHome();
  await pressControl('Not now');
  await closeAndRelaunch(services);

  expect(screen.queryByLabelText(OFFER_BUTTON)).toBeNull();
});

test('a failed Not now is reported', async () => {
  failNextWrite(await launchHome());
  await pressControl('Not now');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test.each([
  ['two weeks after Not now', { supportDismissal: [buildDismissal('2026-12-25')] }],
  [
    'after three more Very hard days',
    { supportDismissal: [buildDismissal('2027-01-04')], checkIn: buildCheckIns([1, 2, 3], 1) },
  ],
  [
    'despite a Not now made with the clock ahead',
    { supportDismissal: [buildDismissal('2028-01-08')] },
  ],
  [
    'despite Good check-ins made with the clock ahead',
    { checkIn: [...buildCheckIns([1, 2, 3], 1), ...buildCheckIns([0, -365], 5)] },
  ],
])('the offer shows %s', async (_description, records) => {
  await launchHome(records);

  expect(screen.getByLabelText(OFFER_BUTTON)).toBeVisible();
});

test('the offer leads to the note for her doctor', async () => {
  await launchHome();
  await pressControl('A note for my doctor');

  expect(screen.getByRole('heading', { name: 'A note for my doctor' })).toBeVisible();
});
