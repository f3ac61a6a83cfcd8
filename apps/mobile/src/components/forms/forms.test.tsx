import {
  advanceTime,
  enterText,
  failNextWrite,
  launchApp,
  launchWithRecords,
  openStep,
  pressControl,
  pressControls,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch, delayNextWrite, killAndRelaunch } from '@test/interruptions';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { UnreadableRecordError } from '@/services/repository/Repository';

const TYPED_TEXT = 'Half a word';
const DAYS_LATER = new Date(2027, 0, 12, 9);
const RECORDS = {
  value: [buildRecord('value')],
  action: [buildRecord('action', { status: 'planned', doneAt: null })],
  importantDate: [buildRecord('importantDate')],
};

const openAboutYou = (...names) => pressControls('Settings', /^About you/, ...names);
const openValues = (...names) => pressControls('Journal', /^Values & Actions/, ...names);
const openNewAction = () => openValues('Add an action for Family');

async function launchAndType(openForm = openNewAction, fieldLabel = 'One small action') {
  const services = await launchWithRecords(RECORDS);
  await openForm();
  await enterText(fieldLabel, TYPED_TEXT);
  return services;
}

async function reopenActionDraft(relaunchTime) {
  const services = await closeAndRelaunch(await launchAndType(), relaunchTime);
  await openNewAction();
  return services;
}

test.each([
  ['a check-in', 'Note (optional)', () => pressControl(/^Check in,/)],
  ['a stored action', 'One small action', () => openValues('Edit Call my sister')],
  ['a custom value', 'Or write your own', () => openValues('Choose values')],
  ['About you', "Your partner's name", () => openAboutYou()],
  ['a date', 'Name of this date', () => openAboutYou('Add a date')],
  ['Nickname', 'First name or nickname', () => pressControls('Settings', /^Nickname/)],
  ['a thought', 'Your thought', () => openStep('L2S3')],
])('the draft of %s comes back visibly after a kill', async (_form, fieldLabel, openForm) => {
  await closeAndRelaunch(await launchAndType(openForm, fieldLabel));
  await openForm();

  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(TYPED_TEXT);
  expect(screen.getByText('Your unsaved draft from earlier today')).toBeVisible();
});

test('the draft of Welcome comes back after a kill', async () => {
  const services = await launchApp();
  await enterText(/^First name or nickname/, 'Ann');
  await closeAndRelaunch(services);

  expect(screen.getByDisplayValue('Ann')).toBeVisible();
});

test('a draft survives a kill in the foreground one second after typing', async () => {
  const services = await launchAndType();
  await advanceTime(1000);
  await killAndRelaunch(services);
  await openNewAction();

  expect(screen.getByDisplayValue(TYPED_TEXT)).toBeVisible();
});

test('emptying the form deletes its draft', async () => {
  const { repository } = await launchAndType();
  await advanceTime(1000);
  await enterText('One small action', ' ');
  await pressControl('Back');

  expect(await repository.draft.list()).toEqual([]);
});

describe('a restored draft', () => {
  test('shows its date on a later day', async () => {
    await reopenActionDraft(DAYS_LATER);

    expect(screen.getByText('Your unsaved draft from 8 January')).toBeVisible();
  });

  test.each([[['Throw it away']], [['Back', 'Discard']], [['Save']]])(
    'is deleted by %s',
    async (controlNames) => {
      const { repository } = await reopenActionDraft();
      await pressControls(...controlNames);
      await advanceTime(2000);

      expect(await repository.draft.list()).toEqual([]);
      expect(screen.queryByDisplayValue(TYPED_TEXT)).toBeNull();
    }
  );

  test('comes back with Undo after it is thrown away', async () => {
    await reopenActionDraft();
    await pressControls('Throw it away', 'Undo');

    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeVisible();
  });

  test('cannot replace new input through Undo', async () => {
    await reopenActionDraft();
    await pressControl('Throw it away');
    await enterText('One small action', 'Something else');

    expect(screen.queryByLabelText('Undo')).toBeNull();
  });
});

test('the system Back asks before it closes a form with changes', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchAndType();
  const listeners = addListener.mock.calls.map(([, listener]) => listener).reverse();
  act(() => void listeners.some((listener) => listener()));
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue(TYPED_TEXT)).toBeVisible();
});

test('a failed save keeps the text, and its retry stores one record', async () => {
  const services = await launchAndType();
  failNextWrite(services);
  await pressControl('Save');
  expect(screen.getByDisplayValue(TYPED_TEXT)).toBeVisible();

  await pressControl('Save');
  const actions = await services.repository.action.list();
  expect(actions.filter(({ text }) => text === TYPED_TEXT)).toHaveLength(1);
});

describe('a draft that cannot be stored', () => {
  async function failDraftWrite() {
    const services = await launchAndType();
    failNextWrite(services);
    await advanceTime(1000);
    return services;
  }

  test('is reported', async () => {
    await failDraftWrite();

    expect(screen.getByText('Draft not kept.')).toBeOnTheScreen();
    expect(screen.getByText(/^This is not stored yet/)).toBeVisible();
  });

  test('is no longer reported once a retry succeeds', async () => {
    const { repository } = await failDraftWrite();
    await advanceTime(1000);

    expect(await repository.draft.list()).toMatchObject([{ fields: { text: TYPED_TEXT } }]);
    expect(screen.queryByText(/^This is not stored yet/)).toBeNull();
  });
});

test('a slow delete leaves no draft of the deleted record', async () => {
  const services = await launchAndType(() => openValues('Edit Call my sister'));
  delayNextWrite(services, 3000);
  await pressControls('Delete action', 'Delete');
  await advanceTime(5000);

  expect(await services.repository.draft.list()).toEqual([]);
});

test('a record that is gone does not open as an empty form', async () => {
  const { repository } = await launchWithRecords(RECORDS);
  await openValues();
  await repository.action.eraseAll();
  await pressControl('Edit Call my sister');

  expect(screen.getByText('This is no longer on this phone.')).toBeVisible();
});

test('an unreadable record does not open as an empty form', async () => {
  const { repository } = await launchWithRecords(RECORDS);
  jest.spyOn(repository.action, 'get').mockRejectedValue(new UnreadableRecordError());
  await openValues('Edit Call my sister');

  expect(screen.getByText(/^This is damaged/)).toBeVisible();
});
