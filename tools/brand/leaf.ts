import { readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { type Palette, palettes } from '../../apps/mobile/src/theme/palettes';

interface SvgPath {
  d: string;
  'stroke-width': string;
}

interface LeafStyle {
  /** The leaf's size as a fraction of the canvas. */
  scale: number;
  color: string;
}

export const ICON_BACKGROUND_COLOR = palettes.light.colors.primary;
export const ICON_LEAF_COLOR = palettes.light.tints.teal.background;
export const APPEARANCES: Record<'light' | 'dark', Palette['colors']> = {
  light: palettes.light.colors,
  dark: palettes.dark.colors,
};

const LEAF_PATH = path.join(__dirname, '../../assets/brand/leaf.svg');

const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
const leafDocument = parser.parse(readFileSync(LEAF_PATH)) as {
  svg: { path: [SvgPath, SvgPath, SvgPath] };
};
const [stem, blade, veins] = leafDocument.svg.path;

/** The veins are transparent, so they survive in icons that the system reduces to alpha. */
export function createLeafSvg(sizePx: number, { scale, color }: LeafStyle, backgroundSvg = '') {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100" fill="none" stroke-linecap="round">
  ${backgroundSvg}
  <mask id="veins">
    <rect width="100" height="100" fill="white"/>
    <path d="${veins.d}" stroke="black" stroke-width="${veins['stroke-width']}"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="${stem.d}" stroke="${color}" stroke-width="${stem['stroke-width']}"/>
    <path d="${blade.d}" fill="${color}" mask="url(#veins)"/>
  </g>
</svg>`;
}

function createVectorStroke(svgPath: SvgPath, color: string) {
  return `<path
            android:pathData="${svgPath.d}"
            android:strokeColor="${color}"
            android:strokeLineCap="round"
            android:strokeWidth="${svgPath['stroke-width']}" />`;
}

/** Android vector drawables have no masks, so the veins are drawn in `veinColor`. */
export function createLeafVector(sizeDp: number, { scale, color }: LeafStyle, veinColor: string) {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale}" android:scaleY="${scale}">
        ${createVectorStroke(stem, color)}
        <path
            android:pathData="${blade.d}"
            android:fillColor="${color}" />
        ${createVectorStroke(veins, veinColor)}
    </group>
</vector>`;
}
