import { enterText, launchWithRecords, pressControl, pressControls } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

const FAMILY = buildRecord('value');
const FRIENDSHIP = buildRecord('value', { label: 'Friendship' });
const OFFER = 'Plan to get in touch';

/** Opens an offer whose suggested value is Friendship. */
async function launchOffer(values) {
  const services = await launchWithRecords({ value: values });
  await pressControl(/^Hard moments/);
  await pressControl(/^Left out or overlooked/);
  await pressControl(OFFER);
  return services;
}

test('nothing is stored until she chooses a value', async () => {
  const { repository } = await launchOffer([FAMILY]);
  await pressControl('Save');

  expect(screen.getByText('Please tap a word to keep it under.')).toBeVisible();
  expect(await repository.value.list()).toEqual([FAMILY]);
  expect(await repository.action.list()).toEqual([]);
});

test('she can keep it under one of her own values', async () => {
  const { repository } = await launchOffer([FAMILY]);
  await pressControl('Family');
  await pressControl('Save');

  expect(await repository.value.list()).toEqual([FAMILY]);
  expect(await repository.action.list()).toMatchObject([{ valueId: FAMILY.id }]);
});

test('a new value that she chooses is created in the same transaction', async () => {
  const { repository } = await launchOffer([]);
  const applyChanges = jest.spyOn(repository, 'applyChanges');
  await pressControl('Something else');
  await pressControl('Courage');
  await pressControl('Save');

  expect(applyChanges.mock.lastCall[0]).toMatchObject([
    { type: 'value', record: { label: 'Courage' } },
    { type: 'action', record: { text: expect.stringMatching(/^Send a few words/) } },
  ]);
});

test('the suggested value is selected when it is already hers', async () => {
  await launchOffer([FRIENDSHIP]);

  expect(screen.getByLabelText('Friendship')).toBeChecked();
});

test('opening the offer again edits the planned action', async () => {
  const { repository } = await launchOffer([FRIENDSHIP]);
  await pressControl('Save');
  await pressControl(OFFER);
  expect(screen.getByText(/^You have already planned this/)).toBeVisible();
  await pressControl('Tomorrow');
  await pressControl('Save');

  expect(await repository.action.list()).toMatchObject([{ dueDate: '2027-01-09' }]);
});

test('her own wording, saved twice, is stored once', async () => {
  const { repository } = await launchOffer([FRIENDSHIP]);
  await enterText('One small action', 'Write to Ann');
  await pressControl('Save');
  await pressControl(OFFER);
  await enterText('One small action', ' Write to Ann ');
  await pressControl('Save');

  expect(await repository.action.list()).toHaveLength(1);
});

test('saving the text of a planned action again keeps its date and value', async () => {
  const { repository } = await launchOffer([FAMILY, { ...FRIENDSHIP, id: 'friendship' }]);
  await enterText('One small action', 'Ring Ann');
  await pressControls('Family', 'Tomorrow', 'Save');
  const [{ id, dueDate }] = await repository.action.list();

  await pressControl(OFFER);
  await enterText('One small action', 'Ring Ann');
  await pressControl('Save');

  expect(await repository.action.list()).toMatchObject([{ id, dueDate, valueId: FAMILY.id }]);
});
