import { screen } from '@testing-library/react-native';

import { palettes } from '@/theme/palettes';
import { advanceTime, launchWithRecords, pressControl, setAppState } from '@test/appDriver';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';

function launchAt(localTime, appearance = 'system') {
  jest.setSystemTime(new Date(`2027-01-08T${localTime}`));
  return launchWithRecords({ profile: [{ ...DEFAULT_PROFILE, appearance }] });
}

function expectPalette(paletteName) {
  expect(screen.getAllByRole('heading')[0]).toHaveStyle({
    color: palettes[paletteName].colors.text,
  });
}

test.each([
  ['21:59', 'system', 'light'],
  ['21:59', 'dark', 'dark'],
  ['22:00', 'system', 'night'],
  ['03:00', 'dark', 'night'],
  ['03:00', 'light', 'light'],
  ['05:59', 'system', 'night'],
  ['06:00', 'system', 'light'],
])('at %s, the appearance %s uses the %s palette', async (localTime, appearance, paletteName) => {
  await launchAt(localTime, appearance);
  // Home's heading takes its color from the sky behind it, not from the palette.
  await pressControl('Lessons');

  expectPalette(paletteName);
});

test('the palette and the system bars change at 22:00 while the app is open', async () => {
  const { systemAppearance } = await launchAt('21:59');
  await advanceTime(60_000);

  expectPalette('night');
  expect(systemAppearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the system scheme applies again when she returns in the morning', async () => {
  const { systemAppearance } = await launchAt('03:00');
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-08T08:00'));
  await setAppState('active');

  expectPalette('light');
  expect(systemAppearance.setColorScheme).toHaveBeenLastCalledWith('system');
});

describe('a night screen opened by day', () => {
  beforeEach(async () => {
    await launchAt('15:00', 'light');
    await pressControl(/^Hard moments/);
    await pressControl(/^Nights/);
  });

  test('opens Help now in the night palette', async () => {
    await pressControl('Help now');

    expectPalette('night');
  });

  test('restores the palette when she leaves it', async () => {
    await pressControl('Back');

    expectPalette('light');
  });
});
