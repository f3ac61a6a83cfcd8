import type { ReadingOf } from '../declarations';
import { CHILDREN_READINGS } from './circumstances/children';
import { FAMILY_AND_CUSTOM_READINGS } from './circumstances/familyAndCustom';
import { LATER_LIFE_READINGS } from './circumstances/laterLife';
import { LONG_ILLNESS_READINGS } from './circumstances/longIllness';
import { SUDDEN_DEATH_READINGS } from './circumstances/suddenDeath';
import { SUICIDE_READINGS } from './circumstances/suicide';
import { UNMARRIED_READINGS } from './circumstances/unmarried';
import { WORK_READINGS } from './circumstances/work';
import { BEING_ALONE_READINGS } from './isThisNormal/beingAlone';
import { CRYING_READINGS } from './isThisNormal/crying';
import { GUILT_AND_ANGER_READINGS } from './isThisNormal/guiltAndAnger';
import { HEALTH_READINGS } from './isThisNormal/health';
import { MEMORY_READINGS } from './isThisNormal/memories';
import { MOOD_READINGS } from './isThisNormal/mood';
import { PRACTICAL_READINGS } from './practical';
import { SAFETY_READINGS } from './safety';

const DECLARED_READINGS = [
  ...PRACTICAL_READINGS,
  ...MOOD_READINGS,
  ...CRYING_READINGS,
  ...HEALTH_READINGS,
  ...GUILT_AND_ANGER_READINGS,
  ...BEING_ALONE_READINGS,
  ...MEMORY_READINGS,
  ...SUICIDE_READINGS,
  ...SUDDEN_DEATH_READINGS,
  ...LONG_ILLNESS_READINGS,
  ...CHILDREN_READINGS,
  ...WORK_READINGS,
  ...UNMARRIED_READINGS,
  ...LATER_LIFE_READINGS,
  ...FAMILY_AND_CUSTOM_READINGS,
  ...SAFETY_READINGS,
];

export type ReadingId = (typeof DECLARED_READINGS)[number]['id'];

/** A reading outside the lessons. */
export type Reading = ReadingOf<ReadingId>;

export const READINGS: readonly Reading[] = DECLARED_READINGS;

export function getReading(id: ReadingId): Reading {
  const reading = READINGS.find((candidate) => candidate.id === id);
  if (!reading) throw new Error(`Unknown reading id: ${id}`);
  return reading;
}
