import type { Reading, ReadingId } from '../types';
import { PRACTICAL_READINGS } from './practical';
import { SAFETY_READINGS } from './safety';

export const READINGS: readonly Reading[] = [...SAFETY_READINGS, ...PRACTICAL_READINGS];

export function getReading(id: ReadingId): Reading {
  const reading = READINGS.find((candidate) => candidate.id === id);
  if (!reading) throw new Error(`Unknown reading id: ${id}`);
  return reading;
}
