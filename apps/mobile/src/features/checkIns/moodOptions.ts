import { getMoodLabel } from '@linden/shared';
import type { ComponentType } from 'react';

import type { TintName } from '@/theme';

import {
  HeavyRain,
  LightRain,
  Overcast,
  SunBehindCloud,
  Sunshine,
  type WeatherProps,
} from './weather';

interface MoodOption {
  mood: number;
  label: string;
  tintName: TintName;
  Weather: ComponentType<WeatherProps>;
}

const MOOD_PICTURES: readonly Omit<MoodOption, 'label'>[] = [
  { mood: 1, tintName: 'violet', Weather: HeavyRain },
  { mood: 2, tintName: 'sky', Weather: LightRain },
  { mood: 3, tintName: 'teal', Weather: Overcast },
  { mood: 4, tintName: 'peach', Weather: SunBehindCloud },
  { mood: 5, tintName: 'amber', Weather: Sunshine },
];

/** In ascending order of mood. */
export const MOOD_OPTIONS: readonly MoodOption[] = MOOD_PICTURES.map((picture) => ({
  ...picture,
  label: getMoodLabel(picture.mood),
}));

export function getMoodOption(mood: number): MoodOption {
  const option = MOOD_OPTIONS.find((candidate) => candidate.mood === mood);
  if (!option) throw new RangeError(`mood must be an integer from 1 to 5, received ${mood}.`);
  return option;
}
