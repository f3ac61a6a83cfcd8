import type { NarrationScript } from '../types';

export const CUE_SCRIPTS: readonly NarrationScript[] = [
  { audioAsset: 'cue_inhale', segments: [{ text: 'Breathe in.', pauseSec: 0 }] },
  { audioAsset: 'cue_exhale', segments: [{ text: 'Breathe out.', pauseSec: 0 }] },
  {
    audioAsset: 'cue_finish',
    segments: [
      { text: 'That is enough for now. Take a moment to notice the room around you.', pauseSec: 0 },
    ],
  },
];
