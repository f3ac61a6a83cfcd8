import { createIconSet } from '@react-native-vector-icons/common';
import { memo } from 'react';

import glyphMap from './glyphMap.json';

/** After using another name from Material Design Icons, run `npm run icons` to add it here. */
export type GlyphName = keyof typeof glyphMap;

// Autolinking bundles this font from @react-native-vector-icons/material-design-icons.
const MaterialDesignIcons = createIconSet(glyphMap, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

interface GlyphProps {
  name: GlyphName;
  color: string;
  size?: number;
}

/** A decorative icon. The control around it carries the label. */
export const Glyph = memo(function Glyph({ name, color, size = 24 }: GlyphProps) {
  return <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />;
});
