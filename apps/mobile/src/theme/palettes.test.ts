import { palettes } from './palettes';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const findPairsBelow = (minRatio, pairs) =>
  pairs.filter((pair) => getContrastRatio(...pair) < minRatio);

test('getContrastRatio matches a known ratio', () => {
  expect(getContrastRatio('#FFFFFF', '#0F766E')).toBeCloseTo(5.47, 2);
});

describe.each(Object.entries(palettes))('the %s palette', (_name, { colors, tints }) => {
  const backgrounds = [
    colors.page,
    colors.card,
    colors.field,
    colors.primaryContainer,
    ...Object.values(tints).map((tint) => tint.background),
  ];

  test.each(['text', 'textMuted', 'primaryText', 'errorText'])(
    '%s has 7:1 contrast on every background',
    (colorName) => {
      expect(
        findPairsBelow(
          7,
          backgrounds.map((background) => [colors[colorName], background])
        )
      ).toEqual([]);
    }
  );

  test('button labels have 4.5:1 contrast', () => {
    const pairs = [
      [colors.onPrimary, colors.primary],
      [colors.errorText, colors.errorContainer],
      [colors.onHero, colors.heroStart],
      ...Object.values(tints).map((tint) => [tint.foreground, tint.muted]),
    ];
    expect(findPairsBelow(4.5, pairs)).toEqual([]);
  });

  test('control outlines have 3:1 contrast', () => {
    expect(
      findPairsBelow(3, [
        [colors.outline, colors.page],
        [colors.outline, colors.card],
      ])
    ).toEqual([]);
  });
});
