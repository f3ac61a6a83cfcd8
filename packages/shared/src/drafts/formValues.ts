import type { z } from 'zod/v3';

import { isBlank } from '../records';
import type { DraftFields } from './draft';

/** One schema per field. A field's input must be a value that a draft can hold. */
export type FormSchemas = Record<string, z.ZodTypeAny>;

/** The fields as they are on screen. */
export type FormValues<Schemas extends FormSchemas> = {
  [Name in keyof Schemas]: z.input<Schemas[Name]>;
};

/** The fields once validated and normalized. */
export type ValidValues<Schemas extends FormSchemas> = {
  [Name in keyof Schemas]: z.output<Schemas[Name]>;
};

type FormErrors<Schemas extends FormSchemas> = Record<keyof Schemas, string | null>;

/** The schema of a choice that starts as null and must be made before saving. */
export function requireChoice<Choice>(schema: z.ZodType<Choice>, message: string) {
  return schema.nullable().refine((choice): choice is Choice => choice !== null, message);
}

/** validValues is null when any field has an error. */
export function validateValues<Schemas extends FormSchemas>(
  schemas: Schemas,
  values: FormValues<Schemas>
): { validValues: ValidValues<Schemas> | null; errors: FormErrors<Schemas> } {
  const results = Object.entries(schemas).map(
    ([name, schema]) => [name, schema.safeParse(values[name])] as const
  );
  const outputs = results.map(([name, { data }]) => [name, data as unknown]);
  const messages = results.map(([name, { error }]) => [name, error?.issues[0]?.message ?? null]);
  const isValid = results.every(([, { success }]) => success);
  return {
    validValues: isValid ? (Object.fromEntries(outputs) as ValidValues<Schemas>) : null,
    errors: Object.fromEntries(messages) as FormErrors<Schemas>,
  };
}

/**
 * Returns the draft's fields that have their schema's type. A draft is unfinished, so a field may
 * fail a refinement, such as being blank.
 */
export function readDraftFields<Schemas extends FormSchemas>(
  schemas: Schemas,
  fields: DraftFields
): Partial<FormValues<Schemas>> {
  const readableFields = Object.entries(fields).filter(([name, value]) => {
    if (!Object.hasOwn(schemas, name)) return false;
    const issues = schemas[name]?.safeParse(value).error?.issues ?? [];
    return issues.every(({ code }) => code === 'custom');
  });
  return Object.fromEntries(readableFields) as Partial<FormValues<Schemas>>;
}

function isFieldEqual(first: unknown, second: unknown): boolean {
  if (typeof first === 'string' && typeof second === 'string') {
    return first === second || (isBlank(first) && isBlank(second));
  }
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Blank texts count as equal. */
export function areValuesEqual<Values extends Record<string, unknown>>(
  first: Values,
  second: Values
): boolean {
  return Object.keys(first).every((name) => isFieldEqual(first[name], second[name]));
}
