import { searchPieces } from '@linden/shared';
import { advanceTime, enterText, launchWithRecords, pressControl } from '@test/appDriver';
import { closeAndRelaunch } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

async function openLeaf() {
  await pressControl('Journal');
  await pressControl(/^Saved thoughts/);
  await pressControl('Notice a thought');
}

async function submitThought(text) {
  const services = await launchWithRecords();
  await openLeaf();
  await enterText('Your thought', text);
  await advanceTime(1000);
  await pressControl('Continue');
  return services;
}

test('Done keeps nothing of a thought that she let float by', async () => {
  const { repository } = await submitThought('It was my fault');
  await pressControl('Let it float by');
  await pressControl('Done');

  expect(screen.getByLabelText('Notice a thought')).toBeVisible();
  for (const type of ['thoughtNote', 'draft', 'stepProgress']) {
    expect(await repository[type].list()).toEqual([]);
  }
});

test('a saved thought is listed in Saved thoughts', async () => {
  await submitThought('Losing him was my fault');
  await pressControl('Save thought');
  await pressControl('Back');

  expect(
    screen.getByText('I am noticing the thought that losing him was my fault')
  ).toBeOnTheScreen();
});

test('an unsaved thought comes back after the app is closed', async () => {
  await closeAndRelaunch(await submitThought('It was my fault'));
  await openLeaf();

  expect(screen.getByLabelText('Your thought')).toHaveDisplayValue('It was my fault');
});

test('a statement of suicidal intent is never put on a leaf', async () => {
  await submitThought('I will kill myself at work tomorrow');

  expect(screen.getByLabelText('Open Help now')).toBeVisible();
  expect(screen.queryByText(/I am noticing/)).toBeNull();
  expect(screen.queryByLabelText('Let it float by')).toBeNull();
});

test('a draft thrown away while its leaf is shown is not called saved', async () => {
  await closeAndRelaunch(await submitThought('It was my fault'));
  await openLeaf();
  await pressControl('Continue');
  await pressControl('Throw it away');

  expect(screen.queryByText(/is saved/)).toBeNull();
});

test.each(['leaf', 'cant stop thinking', 'overthinking'])(
  'Find support finds it by %j',
  (query) => {
    expect(searchPieces(query).slice(0, 3)).toContainEqual(expect.objectContaining({ id: 'leaf' }));
  }
);
