import { enterText, failNextWrite, launchWithRecords, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch } from '@test/interruptions';
import { fireEvent, screen } from '@testing-library/react-native';

const NAME_FIELD = "Your partner's name";
const LOSS_DETAILS = buildRecord('lossDetails', {
  partnerName: 'José',
  estimatedLossDate: '2025-11-27',
});
const ANNIVERSARY = buildRecord('importantDate', { label: 'Our anniversary', date: '1976-02-29' });

async function launchAboutYou(recordLists) {
  const services = await launchWithRecords(recordLists);
  await pressControl('Settings');
  await pressControl(/^About you/);
  return services;
}

async function fillNewDate(suggestion) {
  await pressControl('Add a date');
  await pressControl(/^Day and month/);
  fireEvent(screen.getByLabelText('Choose a date'), 'change', new Date(1950, 2, 14, 22));
  await pressControl(suggestion);
}

test('the chosen period is stored as an estimated date', async () => {
  const { repository } = await launchAboutYou();
  await pressControl('Less than a month');
  await pressControl('Save');

  expect(await repository.lossDetails.list()).toMatchObject([
    { partnerName: null, estimatedLossDate: '2026-12-25' },
  ]);
});

test("a name typed before adding a date is kept, and used in the date's label", async () => {
  const services = await launchAboutYou();
  await enterText(NAME_FIELD, 'Tom');
  await fillNewDate("Tom's birthday");
  await pressControl('Save');
  const { repository } = await closeAndRelaunch(services);

  expect(await repository.lossDetails.list()).toMatchObject([{ partnerName: 'Tom' }]);
  expect(await repository.importantDate.list()).toMatchObject([{ label: "Tom's birthday" }]);
});

test('the selected period follows the age of the stored estimate', async () => {
  await launchAboutYou({ lossDetails: [LOSS_DETAILS] });

  expect(screen.getByLabelText('1 to 2 years')).toBeChecked();
});

test('reselecting the stored period keeps the stored estimate', async () => {
  const { repository } = await launchAboutYou({ lossDetails: [LOSS_DETAILS] });
  await pressControl('1 to 3 months');
  await pressControl('1 to 2 years');
  await pressControl('Save');

  expect(await repository.lossDetails.list()).toMatchObject([{ estimatedLossDate: '2025-11-27' }]);
});

test('reselecting the period replaces an estimate made with the clock ahead', async () => {
  const { repository } = await launchAboutYou({
    lossDetails: [{ ...LOSS_DETAILS, estimatedLossDate: '2029-01-01' }],
  });
  await pressControl('Less than a month');
  await pressControl('Save');

  expect(await repository.lossDetails.list()).toMatchObject([{ estimatedLossDate: '2026-12-25' }]);
});

test.each([
  ['Remove name', 'partnerName'],
  ['Rather not say', 'estimatedLossDate'],
])('"%s" clears only %s', async (controlLabel, fieldName) => {
  const { repository } = await launchAboutYou({ lossDetails: [LOSS_DETAILS] });
  await pressControl(controlLabel);
  await pressControl('Save');

  expect(await repository.lossDetails.list()).toEqual([
    { ...LOSS_DETAILS, [fieldName]: null, updatedAt: new Date().toISOString() },
  ]);
});

test('a retry after a failed save stores the name', async () => {
  const services = await launchAboutYou();
  await enterText(NAME_FIELD, 'Ann');
  failNextWrite(services);
  await pressControl('Save');
  await pressControl('Save');

  expect(await services.repository.lossDetails.list()).toMatchObject([{ partnerName: 'Ann' }]);
});

test('an unsaved name is kept while a date is added', async () => {
  await launchAboutYou();
  await enterText(NAME_FIELD, 'Ann');
  await fillNewDate('My birthday');
  await pressControl('Save');

  expect(screen.getByDisplayValue('Ann')).toBeVisible();
});

test('a saved date is listed without its year', async () => {
  await launchAboutYou({ lossDetails: [LOSS_DETAILS] });
  await fillNewDate("José's birthday");
  await pressControl('Save');

  expect(screen.getByLabelText("José's birthday, 14 March")).toBeVisible();
});

test('an empty date form shows an error for each field', async () => {
  await launchAboutYou();
  await pressControl('Add a date');
  await pressControl('Save');

  expect(screen.getByText('Please choose the day.')).toBeVisible();
  expect(screen.getByText('Please give this date a name.')).toBeVisible();
});

test('a retry after a failed save stores the date once', async () => {
  const services = await launchAboutYou();
  await fillNewDate('My birthday');
  failNextWrite(services);
  await pressControl('Save');
  await pressControl('Save');

  expect(await services.repository.importantDate.list()).toMatchObject([
    { label: 'My birthday', date: '1950-03-14' },
  ]);
});

test('renaming a date changes only its label and updatedAt', async () => {
  const { repository } = await launchAboutYou({ importantDate: [ANNIVERSARY] });
  await pressControl('Our anniversary, 29 February');
  await enterText('Name of this date', 'Wedding day');
  await pressControl('Save');

  expect(await repository.importantDate.list()).toEqual([
    { ...ANNIVERSARY, label: 'Wedding day', updatedAt: new Date().toISOString() },
  ]);
});

test('a date is deleted after confirmation', async () => {
  const { repository } = await launchAboutYou({ importantDate: [ANNIVERSARY] });
  await pressControl(/^Our anniversary/);
  await pressControl('Delete date');
  await pressControl('Delete');

  expect(await repository.importantDate.list()).toEqual([]);
  expect(screen.getByLabelText('Add a date')).toBeVisible();
});
