import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  failNextWrite,
  launchWithRecords,
  openStep,
  pressControl,
  pressControls,
  setAppState,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch } from '@test/interruptions';

const THOUGHT = 'It was my fault';
const REFRAMED = 'I am noticing the thought that it was my fault';
const SELF_HARM_THOUGHT = 'I will kill myself at work tomorrow';

async function typeThought(text = THOUGHT) {
  const services = await launchWithRecords();
  await openStep('L2S3');
  await enterText('Your thought', text);
  return services;
}

async function submitThought(text = THOUGHT) {
  const services = await typeThought(text);
  await pressControl('Continue');
  return services;
}

async function openSavedThoughts(thoughtNote) {
  const services = await launchWithRecords({ thoughtNote });
  await pressControl('Journal');
  await pressControl('Saved thoughts');
  return services;
}

describe('writing a thought', () => {
  test('an example fills the field', async () => {
    await typeThought('');
    await pressControl('If only I had known');

    expect(screen.getByLabelText('Your thought')).toHaveDisplayValue('If only I had known');
  });

  test('blank text gets a message beside the field', async () => {
    await submitThought(' \n');

    expect(screen.getByText(/^Please write the thought first/)).toBeOnTheScreen();
  });

  test('Change the words returns to the typed text', async () => {
    await submitThought();
    await pressControl('Change the words');

    expect(screen.getByLabelText('Your thought')).toHaveDisplayValue(THOUGHT);
  });
});

describe('viewing a thought', () => {
  test('buttons dismiss and restore the leaf without dragging', async () => {
    await submitThought();
    await pressControl('Let it float by');
    expect(screen.queryByText(REFRAMED)).toBeNull();

    await pressControl('See it again');
    expect(screen.getByText(REFRAMED)).toBeOnTheScreen();
  });

  test('the plain card can be chosen before the stream is shown', async () => {
    await typeThought();
    await pressControl('A plain card');
    await pressControl('Continue');

    expect(screen.getByText(REFRAMED)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Let it float by')).toBeNull();
  });
});

describe('saving a thought', () => {
  test('a double tap stores one reframed note', async () => {
    const { repository } = await submitThought();
    fireEvent.press(screen.getByLabelText('Save thought'));
    await pressControl('Save thought');

    expect(await repository.thoughtNote.list()).toMatchObject([
      { text: THOUGHT, reframed: REFRAMED },
    ]);
  });

  test('a failed write shows no success, and a retry stores one note', async () => {
    const services = await submitThought();
    failNextWrite(services);
    await pressControl('Save thought');
    expect(screen.queryByText(/is saved/)).toBeNull();

    await pressControl('Save thought');
    expect(screen.getByText(/is saved/)).toBeOnTheScreen();
    expect(await services.repository.thoughtNote.list()).toHaveLength(1);
  });

  test('another thought becomes a separate note', async () => {
    const { repository } = await submitThought();
    await pressControl('Save thought');
    await pressControl('Try another thought');
    await pressControl('If only I had known');
    await pressControl('Continue');
    await pressControl('Save thought');

    expect(await repository.thoughtNote.list()).toHaveLength(2);
  });
});

describe('leaving the step', () => {
  test('Leave keeps the text for next time without storing a note', async () => {
    const { repository } = await submitThought();
    await pressControl('Leave');
    fireEvent.press(screen.getByText('If only'));
    await advanceTime(0);

    expect(screen.getByLabelText('Your thought')).toHaveDisplayValue(THOUGHT);
    expect(await repository.thoughtNote.list()).toEqual([]);
  });

  test('backgrounding stores the text as a draft', async () => {
    const { repository } = await typeThought();
    await setAppState('background');

    expect(await repository.draft.list()).toMatchObject([{ fields: { text: THOUGHT } }]);
  });

  test('Back asks before discarding', async () => {
    await typeThought();
    await pressControl('Back');

    expect(screen.getByLabelText('Keep editing')).toBeOnTheScreen();
  });

  test('Mark complete keeps nothing of a thought that she did not save', async () => {
    const { repository } = await submitThought();
    await pressControl('Let it float by');
    await advanceTime(1000);
    await pressControl('Mark complete');

    expect(await repository.thoughtNote.list()).toEqual([]);
    expect(await repository.draft.list()).toEqual([]);
    expect(await repository.stepProgress.list()).toMatchObject([{ status: 'complete' }]);
  });

  test('Mark complete keeps the step open when its write fails', async () => {
    const services = await typeThought();
    failNextWrite(services);
    await pressControl('Mark complete');

    expect(screen.getByLabelText('Your thought')).toHaveDisplayValue(THOUGHT);
    expect(await services.repository.stepProgress.list()).toMatchObject([{ status: 'inProgress' }]);
  });
});

describe('a thought of self-harm', () => {
  test('is stored only by Save, and unchanged', async () => {
    const { repository } = await submitThought(SELF_HARM_THOUGHT);
    expect(await repository.thoughtNote.list()).toEqual([]);
    await pressControl('Save thought');

    expect(await repository.thoughtNote.list()).toMatchObject([
      { text: SELF_HARM_THOUGHT, reframed: SELF_HARM_THOUGHT },
    ]);
  });

  test('gets an offer of help instead of the reframe and the leaf', async () => {
    await submitThought(SELF_HARM_THOUGHT);

    expect(screen.getByLabelText('Open Help now')).toBeOnTheScreen();
    expect(screen.queryByText(/I am noticing/)).toBeNull();
    expect(screen.queryByLabelText('Let it float by')).toBeNull();
  });

  test('that an earlier release reframed is listed as she wrote it, and never put on a leaf', async () => {
    const reframed = `I am noticing the thought that ${SELF_HARM_THOUGHT}`;
    await openSavedThoughts([buildRecord('thoughtNote', { text: SELF_HARM_THOUGHT, reframed })]);

    expect(screen.getByText(SELF_HARM_THOUGHT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Open Help now')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Put it on the stream/)).toBeNull();
  });
});

describe('Saved thoughts', () => {
  test('explains the empty list', async () => {
    await openSavedThoughts([]);

    expect(screen.getByText(/^Thoughts that you save/)).toBeOnTheScreen();
  });

  test('puts a thought on the stream again, without storing a second one', async () => {
    const { repository } = await openSavedThoughts([buildRecord('thoughtNote')]);
    await pressControl(`Put it on the stream: ${THOUGHT}`);
    expect(screen.getByText(REFRAMED)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save thought')).toBeNull();
    await pressControl('Let it float by');
    await pressControl('Done');

    expect(await repository.thoughtNote.list()).toHaveLength(1);
  });

  test('deletes a thought after confirmation', async () => {
    const { repository } = await openSavedThoughts([buildRecord('thoughtNote')]);
    await pressControl(`Delete thought: ${THOUGHT}`);
    await pressControl('Delete');

    expect(screen.queryByText(REFRAMED)).toBeNull();
    expect(await repository.thoughtNote.list()).toEqual([]);
  });

  test('keeps a thought when the confirmation is declined', async () => {
    const { repository } = await openSavedThoughts([buildRecord('thoughtNote')]);
    await pressControl(`Delete thought: ${THOUGHT}`);
    await pressControl('Keep it');

    expect(await repository.thoughtNote.list()).toHaveLength(1);
  });

  test('reports a failed delete and keeps the row', async () => {
    const services = await openSavedThoughts([buildRecord('thoughtNote')]);
    failNextWrite(services);
    await pressControl(`Delete thought: ${THOUGHT}`);
    await pressControl('Delete');

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
    expect(screen.getByText(REFRAMED)).toBeOnTheScreen();
  });
});

test('the choice of a plain card is remembered', async () => {
  await launchWithRecords();
  await openStep('L2S3');
  await enterText('Your thought', 'It was my fault');
  await pressControl('A plain card');
  await pressControl('Leave');
  await pressControl(/^If only/);

  expect(screen.getByLabelText('A plain card')).toBeChecked();
});

describe('a thought that has floated by', () => {
  test('is not kept as a draft', async () => {
    const services = await submitThought();
    await advanceTime(1000);
    await pressControl('Let it float by');

    const { repository } = await closeAndRelaunch(services);

    expect(await repository.draft.list()).toEqual([]);
  });

  test('returns to the field with Change the words', async () => {
    await submitThought();
    await pressControls('Let it float by', 'Change the words');

    expect(screen.getByLabelText('Your thought')).toHaveDisplayValue(THOUGHT);
  });
});

describe('a step that is reopened after Save thought', () => {
  async function reopenSavedStep() {
    const services = await submitThought();
    await pressControl('Save thought');
    const relaunchedServices = await closeAndRelaunch(services);
    await openStep('L2S3');
    return relaunchedServices;
  }

  test('says that the thought is saved, and does not offer to save it again', async () => {
    await reopenSavedStep();

    expect(screen.getByText('Your thought is saved in the Journal tab.')).toBeVisible();
    expect(screen.queryByLabelText('Save thought')).toBeNull();
  });

  test('can save another thought', async () => {
    const { repository } = await reopenSavedStep();
    await pressControls('Try another thought', 'If only I had known', 'Continue', 'Save thought');

    expect(await repository.thoughtNote.count()).toBe(2);
  });

  test('has no draft after Mark complete', async () => {
    const { repository } = await reopenSavedStep();
    await pressControl('Mark complete');

    expect(await repository.draft.list()).toEqual([]);
  });
});
