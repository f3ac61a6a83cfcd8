import { getRecordingTiming, type Step, type StepType } from '@linden/shared';

import type { GlyphName } from '@/components/icons/Glyph';

export const STEP_TYPES: Record<StepType, { icon: GlyphName; label: string }> = {
  read: { icon: 'book-open-page-variant-outline', label: 'Read or listen' },
  audio: { icon: 'headphones', label: 'Listen' },
  breathing: { icon: 'weather-windy', label: 'Breathe' },
  bodyScan: { icon: 'human', label: 'Body scan' },
  unhook: { icon: 'leaf', label: 'Notice a thought' },
  values: { icon: 'compass-outline', label: 'Choose and plan' },
  journal: { icon: 'pencil-outline', label: 'Write' },
  makingRoom: { icon: 'waves', label: 'Make room' },
};

/** Returns the type's label, with the length of the recording for a guided step. */
export function describeStep(step: Step): string {
  const { label } = STEP_TYPES[step.type];
  if (step.type === 'read' || !('audioAsset' in step)) return label;
  return `${label}, ${Math.round(getRecordingTiming(step.audioAsset).durationSec / 60)} minutes`;
}
