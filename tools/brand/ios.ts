import { APPEARANCES, createLeafSvg, ICON_BACKGROUND_COLOR, ICON_LEAF_COLOR } from './leaf';
import { renderPng, writeAppFile } from './output';

const CATALOG_DIRECTORY = 'ios/Linden/Images.xcassets';
/** Xcode derives every other icon size from this one. */
const ICON_SIZE_PX = 1024;
const LAUNCH_MARK_SIZE_PT = 128;

// The App Store rejects a default icon with alpha. iOS draws the dark icon's background itself.
const ICON_VARIANTS = [
  { appearance: 'light', color: ICON_LEAF_COLOR, backgroundColor: ICON_BACKGROUND_COLOR },
  { appearance: 'dark', color: APPEARANCES.dark.primary },
  { appearance: 'tinted', color: 'white', backgroundColor: 'black' },
];

function createCatalogEntry(appearance: string, fields: object) {
  const appearances =
    appearance === 'light' ? undefined : [{ appearance: 'luminosity', value: appearance }];
  return { appearances, idiom: 'universal', ...fields };
}

function writeContents(directory: string, contents: object) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeAppFile(`${directory}/Contents.json`, `${json}\n`);
}

function writeColorSet(name: string, colorName: 'page' | 'primary') {
  const colors = Object.entries(APPEARANCES).map(([appearance, paletteColors]) => {
    const getChannel = (offset: number) =>
      `0x${paletteColors[colorName].slice(offset, offset + 2)}`;
    const components = {
      red: getChannel(1),
      green: getChannel(3),
      blue: getChannel(5),
      alpha: '1.000',
    };
    return createCatalogEntry(appearance, { color: { 'color-space': 'srgb', components } });
  });
  writeContents(`${CATALOG_DIRECTORY}/${name}.colorset`, { colors });
}

async function writeAppIcon() {
  const directory = `${CATALOG_DIRECTORY}/AppIcon.appiconset`;
  const size = `${ICON_SIZE_PX}x${ICON_SIZE_PX}`;
  const images = [];
  for (const { appearance, color, backgroundColor } of ICON_VARIANTS) {
    const filename = `${appearance}.png`;
    const svg = createLeafSvg(ICON_SIZE_PX, { scale: 0.78, color });
    writeAppFile(`${directory}/${filename}`, await renderPng(svg, backgroundColor));
    images.push(createCatalogEntry(appearance, { filename, platform: 'ios', size }));
  }
  writeContents(directory, { images });
}

async function writeLaunchMark() {
  const directory = `${CATALOG_DIRECTORY}/LaunchMark.imageset`;
  const images = [];
  for (const [appearance, { primary }] of Object.entries(APPEARANCES)) {
    for (const pixelsPerPoint of [2, 3]) {
      const filename = `${appearance}@${pixelsPerPoint}x.png`;
      const svg = createLeafSvg(LAUNCH_MARK_SIZE_PT * pixelsPerPoint, { scale: 1, color: primary });
      writeAppFile(`${directory}/${filename}`, await renderPng(svg));
      images.push(createCatalogEntry(appearance, { filename, scale: `${pixelsPerPoint}x` }));
    }
  }
  writeContents(directory, { images });
}

export async function generateIosAssets(): Promise<void> {
  writeColorSet('Page', 'page');
  writeColorSet('AccentColor', 'primary');
  await writeAppIcon();
  await writeLaunchMark();
}
