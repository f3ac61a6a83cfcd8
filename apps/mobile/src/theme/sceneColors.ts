import type { TintName } from './palettes';

/**
 * `haze` to `deep` run from the most distant layer of a scene to the nearest. Objects use `decor`,
 * which has the tint's hue, or `accent`, which contrasts with it.
 */
type Ramp = Record<
  'zenith' | 'horizon' | 'wall' | 'haze' | 'far' | 'mid' | 'near' | 'deep' | 'accent' | 'decor',
  string
>;

const dayRamps: Record<TintName, Ramp> = {
  teal: {
    zenith: '#B5E0DE',
    horizon: '#FDF3DC',
    wall: '#DDF0E8',
    haze: '#C0E0D5',
    far: '#93CBBF',
    mid: '#5AA99F',
    near: '#2E807C',
    deep: '#17545A',
    accent: '#E58B6D',
    decor: '#4F9F97',
  },
  sky: {
    zenith: '#B5D5F0',
    horizon: '#FBF0E4',
    wall: '#E0ECF6',
    haze: '#C5DAED',
    far: '#9DBFDF',
    mid: '#6C9AC6',
    near: '#426F9F',
    deep: '#27456E',
    accent: '#E8926F',
    decor: '#6491C0',
  },
  amber: {
    zenith: '#F5D497',
    horizon: '#FFF7E3',
    wall: '#FBEBC6',
    haze: '#F0D8A2',
    far: '#DFC382',
    mid: '#B3AE6A',
    near: '#788953',
    deep: '#3D5040',
    accent: '#3F8F88',
    decor: '#C8824A',
  },
  rose: {
    zenith: '#F2C2CB',
    horizon: '#FFF2E3',
    wall: '#FBE5E1',
    haze: '#F2CCCA',
    far: '#E4A8AE',
    mid: '#CA8091',
    near: '#9D5872',
    deep: '#623954',
    accent: '#4E948C',
    decor: '#B86F85',
  },
  violet: {
    zenith: '#C4C0EE',
    horizon: '#FEEBE0',
    wall: '#E9E4F7',
    haze: '#D5CDED',
    far: '#B2A8DE',
    mid: '#8A80C6',
    near: '#615AA0',
    deep: '#3A376E',
    accent: '#E9967A',
    decor: '#8479C2',
  },
  peach: {
    zenith: '#F8CDB0',
    horizon: '#FFF5E4',
    wall: '#FDE9D6',
    haze: '#F6D2B5',
    far: '#ECB28F',
    mid: '#D78C6B',
    near: '#AA6250',
    deep: '#653D3C',
    accent: '#44898A',
    decor: '#CC7D5E',
  },
};

const duskRamps: Record<TintName, Ramp> = {
  teal: {
    zenith: '#0F2738',
    horizon: '#4A8580',
    wall: '#25505A',
    haze: '#356A6D',
    far: '#2A5B61',
    mid: '#1F4952',
    near: '#163843',
    deep: '#0C222D',
    accent: '#C97D66',
    decor: '#458783',
  },
  sky: {
    zenith: '#111E3D',
    horizon: '#54739F',
    wall: '#293F63',
    haze: '#3D5884',
    far: '#314A75',
    mid: '#263B62',
    near: '#1B2C4D',
    deep: '#101B33',
    accent: '#CC8468',
    decor: '#587FB2',
  },
  amber: {
    zenith: '#1A2340',
    horizon: '#B98757',
    wall: '#3F4348',
    haze: '#6A6058',
    far: '#53524F',
    mid: '#3D4745',
    near: '#2A3637',
    deep: '#162124',
    accent: '#4C9088',
    decor: '#B57A4C',
  },
  rose: {
    zenith: '#261C39',
    horizon: '#9C6074',
    wall: '#52364F',
    haze: '#754A64',
    far: '#603D58',
    mid: '#4B304A',
    near: '#37243B',
    deep: '#211729',
    accent: '#4A8882',
    decor: '#A4667F',
  },
  violet: {
    zenith: '#181840',
    horizon: '#74619F',
    wall: '#383565',
    haze: '#524A85',
    far: '#433E75',
    mid: '#343162',
    near: '#26254C',
    deep: '#171733',
    accent: '#CC866F',
    decor: '#756DB0',
  },
  peach: {
    zenith: '#281F37',
    horizon: '#B06F58',
    wall: '#563E42',
    haze: '#7F544D',
    far: '#684543',
    mid: '#52373B',
    near: '#3C2A31',
    deep: '#241A22',
    accent: '#468184',
    decor: '#B0705A',
  },
};

/** Colors that do not vary with the tint. */
const dayMaterials = {
  light: '#FFFBEA',
  glow: '#FFEBB8',
  gold: '#EFB957',
  cloud: '#FFFFFF',
  paper: '#FFFCF5',
  paperShade: '#EADFCE',
  wood: '#D6A377',
  woodShade: '#A87552',
  leafLight: '#A9CF94',
  leaf: '#5FA382',
  leafShade: '#2F7466',
  petal: '#FFF1EE',
  petalShade: '#F0A5A8',
};

type Materials = typeof dayMaterials;

const duskMaterials: Materials = {
  light: '#FCEBC0',
  glow: '#D9A55E',
  gold: '#E5B05C',
  cloud: '#8A94B5',
  paper: '#E2D8C8',
  paperShade: '#B0A59E',
  wood: '#97705A',
  woodShade: '#674B44',
  leafLight: '#6FA588',
  leaf: '#3D7C6E',
  leafShade: '#1F5152',
  petal: '#EFD5D2',
  petalShade: '#C98590',
};

export type SceneColors = Ramp & Materials;

export type SceneColorName = keyof SceneColors;

/** Low-luminance colors for scenes shown on the night palette's page. */
export const nightSceneColors: SceneColors = {
  zenith: '#060914',
  horizon: '#242D48',
  wall: '#111624',
  haze: '#1B2338',
  far: '#161D30',
  mid: '#111727',
  near: '#0C111D',
  deep: '#070A12',
  accent: '#4A3833',
  decor: '#2B344D',
  light: '#C9B489',
  glow: '#6B4F28',
  gold: '#A5814A',
  cloud: '#2B344D',
  paper: '#4B4E5C',
  paperShade: '#333746',
  wood: '#352B28',
  woodShade: '#211B1C',
  leafLight: '#223A3D',
  leaf: '#172B31',
  leafShade: '#0E1C23',
  petal: '#4B4E5C',
  petalShade: '#4A3833',
};

/** Multipliers for red, green and blue, which make a dusk color dimmer and warmer. */
const NIGHT_CHANNEL_GAINS = [0.72, 0.68, 0.58];

function dimColor(hexColor: string): string {
  const channels = NIGHT_CHANNEL_GAINS.map((gain, index) =>
    Math.round(gain * parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16))
  );
  return `rgb(${channels.join(', ')})`;
}

export function getSceneColors(tintName: TintName, isDark: boolean, isNight = false): SceneColors {
  if (!isDark) return { ...dayRamps[tintName], ...dayMaterials };

  const colors = { ...duskRamps[tintName], ...duskMaterials };
  if (isNight) {
    for (const name of Object.keys(colors) as SceneColorName[])
      colors[name] = dimColor(colors[name]);
  }
  return colors;
}
