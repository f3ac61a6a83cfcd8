import {
  advanceTime,
  enterText,
  failNextWrite,
  launchWithRecords,
  pressControl,
  setAppState,
} from '@test/appDriver';
import { createFakeServices } from '@test/fakeServices';
import { fireEvent, screen } from '@testing-library/react-native';

const NOTE_FIELD = 'Note (optional)';

async function launchCheckInForm() {
  const services = await launchWithRecords();
  await pressControl(/^Check in,/);
  return services;
}

async function saveMood(moodLabel) {
  await pressControl(moodLabel);
  await pressControl('Save');
}

test('Save stores the mood, tags and note', async () => {
  const { repository } = await launchCheckInForm();
  await pressControl('Lonely');
  await pressControl('Sad');
  await enterText(NOTE_FIELD, 'A long evening.');
  await saveMood('Hard');

  expect(await repository.checkIn.list()).toMatchObject([
    { mood: 2, tags: ['sad', 'lonely'], note: 'A long evening.' },
  ]);
});

test('a blank note is stored as null', async () => {
  const { repository } = await launchCheckInForm();
  await enterText(NOTE_FIELD, ' \n ');
  await saveMood('Good');

  expect(await repository.checkIn.list()).toMatchObject([{ note: null }]);
});

test('Save without a mood is refused with a message', async () => {
  const { repository } = await launchCheckInForm();
  await pressControl('Save');

  expect(screen.getByText(/Please choose one/)).toBeVisible();
  expect(await repository.checkIn.list()).toEqual([]);
});

test('a note over 500 characters is refused whole', async () => {
  await launchCheckInForm();
  await enterText(NOTE_FIELD, 'Tired');
  await enterText(NOTE_FIELD, 'a'.repeat(501));

  expect(screen.getByDisplayValue('Tired')).toBeVisible();
});

test('a double tap on Save stores one check-in', async () => {
  const { repository } = await launchCheckInForm();
  await pressControl('Hard');
  fireEvent.press(screen.getByLabelText('Save'));
  await pressControl('Save');

  expect(await repository.checkIn.list()).toHaveLength(1);
});

test('a retry after a failed save stores the note once', async () => {
  const services = await launchCheckInForm();
  await enterText(NOTE_FIELD, 'Tired');
  failNextWrite(services);
  await saveMood('Hard');
  await pressControl('Save');

  expect(await services.repository.checkIn.list()).toMatchObject([{ note: 'Tired' }]);
});

test('Back with an unsaved note can be canceled', async () => {
  await launchCheckInForm();
  await enterText(NOTE_FIELD, 'Tired');
  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Tired')).toBeVisible();
});

test('a second check-in on the same day is a separate record', async () => {
  const { repository } = await launchCheckInForm();
  await saveMood('Hard');
  await pressControl(/^Check in,/);
  await saveMood('Good');

  expect(await repository.checkIn.list()).toHaveLength(2);
});

test('Home acknowledges a check-in until the next day', async () => {
  await launchCheckInForm();
  await saveMood('Hard');
  expect(screen.getByText('Saved for today')).toBeVisible();

  await setAppState('background');
  jest.setSystemTime(new Date(2027, 0, 9, 7));
  await setAppState('active');
  expect(screen.getByText('How is today?')).toBeVisible();
});

test('Home offers grounding for an hour after the lowest mood', async () => {
  await launchCheckInForm();
  await saveMood('Very hard');
  expect(screen.getByLabelText('Try grounding')).toBeVisible();

  await advanceTime(61 * 60_000);
  expect(screen.queryByLabelText('Try grounding')).toBeNull();
});

test('Home does not read the whole check-in table', async () => {
  const services = createFakeServices();
  const listCheckIns = jest.spyOn(services.repository.checkIn, 'list');
  await launchWithRecords({}, services);

  expect(listCheckIns).not.toHaveBeenCalled();
});
