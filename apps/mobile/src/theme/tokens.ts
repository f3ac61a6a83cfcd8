export const gaps = { 4: 4, 8: 8, 12: 12, 16: 16, 20: 20, 24: 24, 32: 32, 40: 40 } as const;

export const radii = { control: 12, card: 20, hero: 24, pill: 999 } as const;

export const layoutMetrics = {
  gutter: 20,
  touchTarget: 48,
  controlHeight: 52,
  headerHeight: 64,
  /** Keeps lines readable on tablets. */
  maxContentWidth: 640,
} as const;

// Each name is both the PostScript name (iOS) and the file name (Android).
const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  semiBold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
} as const;

/** maxScale limits the app and system scales combined, so that long words still fit on a line. */
export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40, maxScale: 1.15 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32, maxScale: 1.8 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28, maxScale: 2.1 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 26, maxScale: 2.3 },
  prose: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 28, maxScale: 2.3 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 26, maxScale: 2.4 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 26, maxScale: 2.4 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22, maxScale: 2.4 },
  footnoteStrong: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 15,
    lineHeight: 22,
    maxScale: 2.4,
  },
} as const;

export type TextVariant = keyof typeof textVariants;

export const boxShadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.08)',
  tabBar: '0 -2px 8px rgba(15, 23, 42, 0.06)',
} as const;
