import { advanceTime, pressControl } from './appDriver';

export function listPlayingAssets({ audio }) {
  return audio.tracks.filter((track) => track.isPlaying()).map((track) => track.audioAsset);
}

/** Moves the clock directly, which skips the polls in between. */
export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs - 250);
  return advanceTime(250);
}

export function finishTrack({ audio }) {
  return skipTime(audio.tracks.at(-1).getRemainingMs());
}

export async function playForSeconds(durationSec, controlName = 'Play') {
  await pressControl(controlName);
  await skipTime(durationSec * 1000);
}
