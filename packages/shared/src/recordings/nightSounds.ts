export const SOUND_LOOP_DURATION_SEC = 180;
export const SOUND_ENDING_DURATION_SEC = 60;

function defineSound<Id extends string>(id: Id, title: string, summary: string) {
  return {
    id,
    title,
    summary,
    /** Starts and ends at a very low level, because the phones' players leave a gap at the seam. */
    loopAsset: `sound_${id}_loop`,
    /** Starts at the level of the loop's seam, and fades to silence. */
    endingAsset: `sound_${id}_ending`,
  };
}

/** Synthesized by tools/sounds. */
export const NIGHT_SOUNDS = [
  defineSound('rain', 'Rain', 'Soft showers that come and go.'),
  defineSound('sea', 'The sea', 'Slow waves on a quiet beach.'),
  defineSound('wind', 'Wind in leaves', 'A breeze passing through tall trees.'),
  defineSound('hum', 'A low hum', 'One warm note that swells and ebbs.'),
] as const;

export type NightSound = (typeof NIGHT_SOUNDS)[number];
