import type { ReadingOf } from '../declarations';
import { PRACTICAL_READINGS } from './practical';
import { SAFETY_READINGS } from './safety';

const DECLARED_READINGS = [...SAFETY_READINGS, ...PRACTICAL_READINGS];

export type ReadingId = (typeof DECLARED_READINGS)[number]['id'];

/** A reading outside the lessons. */
export type Reading = ReadingOf<ReadingId>;

export const READINGS: readonly Reading[] = DECLARED_READINGS;

export function getReading(id: ReadingId): Reading {
  const reading = READINGS.find((candidate) => candidate.id === id);
  if (!reading) throw new Error(`Unknown reading id: ${id}`);
  return reading;
}
