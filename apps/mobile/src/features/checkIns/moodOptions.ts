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

/** In ascending order of mood. */
export const MOOD_OPTIONS: readonly MoodOption[] = [
  { mood: 1, label: 'Very hard', tintName: 'violet', Weather: HeavyRain },
  { mood: 2, label: 'Hard', tintName: 'sky', Weather: LightRain },
  { mood: 3, label: 'Getting by', tintName: 'teal', Weather: Overcast },
  { mood: 4, label: 'All right', tintName: 'peach', Weather: SunBehindCloud },
  { mood: 5, label: 'Good', tintName: 'amber', Weather: Sunshine },
];

export function getMoodOption(mood: number): MoodOption {
  const option = MOOD_OPTIONS.find((candidate) => candidate.mood === mood);
  if (!option) throw new RangeError(`mood must be an integer from 1 to 5, received ${mood}.`);
  return option;
}
