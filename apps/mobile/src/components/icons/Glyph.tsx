import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

export type GlyphName = MaterialDesignIconsIconName;

interface GlyphProps {
  name: GlyphName;
  color: string;
  size?: number;
}

/** A decorative icon. The control around it carries the label. */
export function Glyph({ name, color, size = 24 }: GlyphProps) {
  return <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />;
}
