/** The logo's paths fit a square viewBox of this size. */
export const LEAF_VIEW_BOX_SIZE = 100;

export const LEAF_BLADE_PATH =
  'M50 4C56 22 88 30 88 58 88 80 62 86 50 72 38 86 12 80 12 56 12 32 42 24 50 4z';

export const LEAF_STEM_PATH = 'M48 70h4q0 16 6 24l-3 2q-7-10-7-26z';
