import { NIGHT_PRACTICES, NIGHT_SOUNDS } from '@linden/shared';

/** The recording or sound that a night starts with. */
export type NightChoice = ReturnType<typeof getNightChoice>;

/** Falls back to the first recording, for null or a stored id that names no choice. */
export function getNightChoice(choiceId: string | null) {
  const sound = NIGHT_SOUNDS.find(({ id }) => id === choiceId);
  if (sound) return { ...sound, audioAsset: sound.loopAsset, isSound: true };
  const practice = NIGHT_PRACTICES.find(({ id }) => id === choiceId) ?? NIGHT_PRACTICES[0];
  return { ...practice, isSound: false };
}
