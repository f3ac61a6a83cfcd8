import { listTaskQuestions, searchPieces } from '@linden/shared';
import {
  enterText,
  failNextWrite,
  launchWithRecords,
  pressControl,
  pressControls,
  setAppState,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

const SKIPPED_ANSWERS = listTaskQuestions().map(({ id }) =>
  buildRecord('paperworkAnswer', { id, answerId: 'unsure' })
);
const NEW_PROFILE = buildRecord('profile', { createdAt: '2027-01-05T10:00:00.000Z' });
const CUSTOM_TASK = buildRecord('paperworkTask');
const REGISTER_TASK = /^Register the death/;

function buildPreferences(overrides) {
  return { preferences: [buildRecord('preferences', overrides)] };
}

const openList = () => pressControl('Things to sort out');

async function launchAtList(recordLists = {}) {
  const services = await launchWithRecords({
    profile: [NEW_PROFILE],
    paperworkAnswer: SKIPPED_ANSWERS,
    ...recordLists,
  });
  await openList();
  return services;
}

describe('the questions', () => {
  const launchAtQuestions = () => launchAtList({ paperworkAnswer: [] });

  test('leave out what does not apply', async () => {
    await launchAtQuestions();
    await pressControls('Ireland', 'Yes', 'No', 'Rented', 'Neither of us', /^This week,/);

    expect(screen.getByText("Tell the children's school")).toBeVisible();
    expect(screen.queryByText('Check the car is still insured')).toBeNull();
  });

  test('can be skipped, which leaves nothing out', async () => {
    await launchAtQuestions();
    await pressControls('Not now', 'Skip to the list', /^This week,/);

    expect(screen.getByText('Check the car is still insured')).toBeVisible();
  });

  test('go on from the next one after a kill', async () => {
    const services = await launchAtQuestions();
    await pressControls('Not now', 'No', 'No');
    await closeAndRelaunch(services);
    await openList();

    expect(screen.getByText('Is your home rented or owned?')).toBeVisible();
  });

  test('Back returns to the last one, with her answer showing', async () => {
    await launchAtQuestions();
    await pressControls('Not now', 'No', 'Back');

    expect(screen.getByLabelText('No')).toBeChecked();
  });

  test('can be answered again', async () => {
    await launchAtList();
    await pressControls(/^Change your answers/, 'No', 'Skip to the list', /^This week,/);

    expect(screen.getByText('Check the car is still insured')).toBeVisible();
    expect(screen.queryByText("Tell the children's school")).toBeNull();
  });
});

test('the list opens on two tasks', async () => {
  await launchAtList();

  expect(screen.getAllByLabelText(/, This week/)).toHaveLength(2);
});

describe('marks', () => {
  test.each([
    ['Done', 'done'],
    ['Waiting', 'waiting'],
    ['Someone else is doing it', 'delegated'],
    ['Not needed', 'notNeeded'],
  ])('%s is stored, and brings up the next task', async (label, status) => {
    const { repository } = await launchAtList();
    await pressControls(REGISTER_TASK, 'Mark this task', label, 'Back to the list');

    expect(await repository.paperworkTask.list()).toMatchObject([{ id: 'registerDeath', status }]);
    expect(screen.getByText('Get copies of the death certificate')).toBeVisible();
  });

  test('Undo returns to the mark before, and keeps her notes', async () => {
    const { repository } = await launchAtList({ paperworkTask: [CUSTOM_TASK] });
    await pressControls(/^Give back the allotment key/, 'Change', 'Done', 'Undo');

    expect(await repository.paperworkTask.list()).toMatchObject([
      { status: 'waiting', reference: 'Plot 14' },
    ]);
  });

  test('Undo on a later day puts the task back', async () => {
    const services = await launchAtList();
    await pressControls(REGISTER_TASK, 'Mark this task', 'Waiting');
    const { repository } = await closeAndRelaunch(services, new Date(2027, 0, 20, 10));
    await openList();
    await pressControls('Register the death, Waiting', 'Undo');

    expect(await repository.paperworkTask.list()).toMatchObject([{ status: 'open' }]);
  });

  test('the circle in a list marks a task done, and takes the mark off', async () => {
    await launchAtList();
    await pressControls(/^This month,/, 'Finished: Tell the bank');
    expect(screen.getByLabelText('Tell the bank, Done')).toBeVisible();

    await pressControl('Finished: Tell the bank');
    expect(screen.getByLabelText('Finished: Tell the bank')).not.toBeChecked();
  });

  test('a failed write says so, and shows no mark', async () => {
    const services = await launchAtList();
    await pressControl(/^This month,/);
    failNextWrite(services);
    await pressControl('Finished: Tell the bank');

    expect(screen.getByText('That could not be saved. Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Finished: Tell the bank')).not.toBeChecked();
  });
});

describe('notes', () => {
  async function launchAndTypeNote(text) {
    const services = await launchAtList();
    await pressControls(REGISTER_TASK, /^Add a note/);
    await enterText('Who you spoke to', text);
    return services;
  }

  test('a name and a reference show on the task', async () => {
    await launchAndTypeNote('  Priya ');
    await enterText('Reference', 'RG-204');
    await pressControl('Save');

    expect(screen.getByText('Spoke to: Priya\nReference: RG-204')).toBeVisible();
  });

  test('an unsaved note comes back after a kill', async () => {
    await closeAndRelaunch(await launchAndTypeNote('Pri'));
    await openList();
    await pressControls(REGISTER_TASK, /^Add a note/);

    expect(screen.getByLabelText('Who you spoke to')).toHaveDisplayValue('Pri');
  });

  test('the lock hides them', async () => {
    await launchWithRecords({
      profile: [{ ...NEW_PROFILE, lockEnabled: true }],
      paperworkAnswer: SKIPPED_ANSWERS,
      paperworkTask: [CUSTOM_TASK],
    });
    await pressControl('Unlock');
    await openList();
    await pressControl(/^Give back the allotment key/);
    expect(screen.getByText(/Plot 14/)).toBeVisible();

    await setAppState('background');
    await setAppState('active');
    expect(screen.queryByText(/Plot 14/)).toBeNull();
  });
});

describe('her own tasks', () => {
  test('a new one appears in the list that she added it from', async () => {
    await launchAtList();
    await pressControls(/^Can wait,/, 'Add your own');
    await enterText('What needs doing', 'Return the library books');
    await pressControl('Save');

    expect(screen.getByLabelText('Finished: Return the library books')).not.toBeChecked();
  });

  test('a blank one is refused', async () => {
    const { repository } = await launchAtList();
    await pressControls('Add your own', 'Save');

    expect(screen.getByText(/^Please write what needs doing/)).toBeVisible();
    expect(await repository.paperworkTask.list()).toEqual([]);
  });

  test('editing one keeps its mark and notes', async () => {
    const { repository } = await launchAtList({ paperworkTask: [CUSTOM_TASK] });
    await pressControls(/^Give back the allotment key/, 'Edit task', 'Can wait', 'Save');

    expect(await repository.paperworkTask.list()).toMatchObject([
      { customPeriod: 'canWait', status: 'waiting', reference: 'Plot 14' },
    ]);
  });

  test('one can be deleted', async () => {
    const { repository } = await launchAtList({ paperworkTask: [CUSTOM_TASK] });
    await pressControls(/^Give back the allotment key/, 'Delete task', 'Delete');

    expect(await repository.paperworkTask.list()).toEqual([]);
    expect(screen.getByText('The whole list')).toBeVisible();
  });

  test('a self-harm phrase leaves the safety banner showing after the save', async () => {
    await launchAtList();
    await pressControl('Add your own');
    await enterText('What needs doing', 'Nothing, I want to die');
    await pressControl('Save');

    expect(screen.getByText('The whole list')).toBeVisible();
    expect(screen.getByLabelText('Hide this message')).toBeVisible();
  });
});

describe('time limits', () => {
  test.each([
    ['GB', /within 3 months of the death/],
    ['ZA', /within 14 days of the death/],
  ])('%s shows its own, and that rules change', async (helplineCountry, expectedText) => {
    await launchAtList(buildPreferences({ helplineCountry }));
    await pressControl(/^Claims and time limits/);

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByText(/^Rules change/)).toBeVisible();
  });

  test('without a country, a claim says to ask soon', async () => {
    await launchAtList();
    await pressControl(/^Ask about survivor's benefits/);

    expect(screen.getByText(/^There may be a time limit, so ask soon/)).toBeVisible();
  });

  test('a country with only helplines is told that the list is general', async () => {
    await launchAtList();
    await pressControls(/^Claims and time limits/, 'France');

    expect(screen.getByText(/this list is general/)).toBeVisible();
  });

  test('Call dials the body that pays the benefit', async () => {
    const { dialer } = await launchAtList(buildPreferences({ helplineCountry: 'GB' }));
    await pressControls(/^Ask about survivor's benefits/, 'Call Bereavement Service');

    expect(dialer.openDialer).toHaveBeenCalledWith('0800 151 2012');
  });

  test('About names their sources', async () => {
    await launchWithRecords();
    await pressControls('Settings', /^About and disclaimer/, /^Where the time limits come from/);

    expect(screen.getByText('justice.govt.nz')).toBeVisible();
  });
});

test('Share sends exactly the list that it shows', async () => {
  const { files } = await launchAtList({ paperworkTask: [CUSTOM_TASK] });
  await pressControls(/^Share the list/, 'Share');
  const [message] = files.shareText.mock.calls[0];

  expect(message).toContain('- Give back the allotment key\nSpoke to: Mrs Okafor');
  expect(screen.getByText(message)).toBeVisible();
});

test('a failed read offers a retry in place of the questions', async () => {
  const { repository } = await launchWithRecords({
    profile: [NEW_PROFILE],
    paperworkAnswer: SKIPPED_ANSWERS,
  });
  jest.spyOn(repository.paperworkAnswer, 'list').mockRejectedValueOnce(new Error('Read failure.'));
  await openList();
  await pressControl('Try again');

  expect(screen.getByText('The whole list')).toBeVisible();
});

describe('ways in', () => {
  test.each([
    'bank',
    'pension',
    'probate',
    'death certificate',
    'the will',
    'bills',
    'centrelink',
    'UIF',
    'tell us once',
    'provident fund',
  ])('a search for "%s" has the list in its first three results', (query) => {
    expect(searchPieces(query).slice(0, 3)).toContainEqual(
      expect.objectContaining({ id: 'thingsToSortOut' })
    );
  });

  test.each([/^The first weeks/, /^Paperwork and scams/, /^Paperwork and money/])(
    '%s leads to the list',
    async (pieceName) => {
      await launchWithRecords({ paperworkAnswer: SKIPPED_ANSWERS });
      await pressControls('Lessons', /^Find support/, 'The early days', pieceName);
      await pressControl(/^Things to sort out/);

      expect(screen.getByText('The whole list')).toBeVisible();
    }
  );
});
