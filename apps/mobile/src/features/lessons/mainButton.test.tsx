import { LESSONS } from '@linden/shared';
import {
  enterText,
  launchWithRecords,
  openStep,
  pressControl,
  pressControls,
} from '@test/appDriver';
import { finishTrack } from '@test/audioDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { screen, within } from '@testing-library/react-native';

async function playToEnd(services, ...controlNames) {
  await pressControls(...controlNames);
  await finishTrack(services);
}

async function writeAndPress(fieldLabel, ...controlNames) {
  await enterText(fieldLabel, 'It was my fault');
  await pressControls(...controlNames);
}

const STEP_CASES = [
  ['audio', 'Play', (services) => playToEnd(services, 'Play')],
  ['bodyScan', 'Play', (services) => playToEnd(services, 'Play')],
  ['breathing', 'Start', () => pressControls('Start', 'Stop')],
  ['unhook', 'Continue', () => writeAndPress('Your thought', 'Continue', 'Let it float by')],
  ['unhook', 'Continue', () => writeAndPress('Your thought', 'Continue', 'Save thought')],
  ['journal', 'Save', () => writeAndPress('Your words', 'Save')],
  [
    'values',
    'Plan an action',
    () => pressControls('Family', 'Plan an action', 'Water the plants', 'Save'),
  ],
  [
    'makingRoom',
    'Start the guide',
    (services) => playToEnd(services, 'Longing', '6 out of 10', 'Start the guide'),
  ],
];

/** Uses large text, with which the footer holds only the main button. */
async function launchStep(stepType) {
  const services = await launchWithRecords({ profile: [{ ...DEFAULT_PROFILE, textScale: 1.6 }] });
  await openStep(LESSONS.flatMap(({ steps }) => steps).find(({ type }) => type === stepType).id);
  return services;
}

function queryPinnedControl(name) {
  return within(screen.getByTestId('page-footer')).queryByLabelText(name);
}

test.each(STEP_CASES)('a %s step pins %s, then Mark complete', async (type, firstLabel, doWork) => {
  const services = await launchStep(type);
  expect(queryPinnedControl(firstLabel)).toBeVisible();
  expect(queryPinnedControl('Mark complete')).toBeNull();
  expect(screen.getByLabelText('Mark complete')).toBeVisible();

  await doWork(services);
  expect(queryPinnedControl('Mark complete')).toBeVisible();
  expect(queryPinnedControl(firstLabel)).toBeNull();
  expect(screen.getByLabelText('Leave')).toBeVisible();
});

test('a reading pins Mark complete, except while she listens', async () => {
  const services = await launchStep('read');
  expect(queryPinnedControl('Mark complete')).toBeVisible();

  await pressControl('Listen');
  expect(queryPinnedControl('Mark complete')).toBeNull();

  await finishTrack(services);
  expect(queryPinnedControl('Mark complete')).toBeVisible();
});
