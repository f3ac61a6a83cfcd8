import { z } from 'zod/v3';

import { normalizeText } from './fields';

/** The id of every record type that has at most one row. */
export const SINGLETON_ID = 'default';

export const id = z.string().regex(/^[\w-]{1,64}$/);
// Fixed precision keeps timestamps comparable as strings. datetime() would compile its pattern
// again for every value.
export const timestamp = z.string().regex(z.datetimeRegex({ precision: 3 }));
export const localDate = z.string().date();
export const localTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const intensity = z.number().int().min(0).max(10);
export const shortText = z.string().max(1000).transform(normalizeText);

/** The fields that every singleton has. */
export const singletonFields = { id: z.literal(SINGLETON_ID), updatedAt: timestamp };
