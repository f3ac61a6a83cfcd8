import { PRACTICE_SCRIPTS } from '../practices';
import type { NarrationScript } from '../types';
import { CUE_SCRIPTS } from './cues';
import { LESSON_SCRIPTS } from './lessons';
import { READING_SCRIPTS } from './readings';

export const NARRATION_SCRIPTS: readonly NarrationScript[] = [
  ...CUE_SCRIPTS,
  ...LESSON_SCRIPTS,
  ...PRACTICE_SCRIPTS,
  ...READING_SCRIPTS,
];

export function getNarrationScript(audioAsset: string): NarrationScript {
  const script = NARRATION_SCRIPTS.find((candidate) => candidate.audioAsset === audioAsset);
  if (!script) throw new Error(`Unknown audioAsset: ${audioAsset}`);
  return script;
}
