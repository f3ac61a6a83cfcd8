import { z } from 'zod/v3';

import { normalizePhoneNumber } from '../rules/phoneNumber';

/** Maximum lengths in UTF-16 code units, as String.length counts them. */
export const MAX_LENGTH = {
  nickname: 30,
  partnerName: 30,
  journalText: 10_000,
  thoughtText: 300,
  label: 40,
  actionText: 140,
  checkInNote: 500,
  phone: 20,
  safetyPlanText: 200,
  doctorRequest: 140,
  avoidanceText: 100,
  taskTitle: 100,
  taskNote: 200,
} as const;

export const MIN_TEXT_SCALE = 1;
export const MAX_TEXT_SCALE = 1.6;

const MIN_PHONE_DIGITS = 3;

/** The SQLite binding truncates text at NUL, and UTF-8 cannot encode a lone surrogate. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').replaceAll('\r\n', '\n').replaceAll('\r', '\n').toWellFormed();
}

function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** True when text has only whitespace and invisible format characters. */
export function isBlank(text: string): boolean {
  return !/[^\s\p{Cf}]/u.test(text);
}

/** Formats 10000 as "10,000". */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

function createTextSchema(maxLength: number, normalize: (text: string) => string) {
  return z
    .string()
    .transform(normalize)
    .refine(
      (text) => text.length <= maxLength,
      `There is room for ${formatCount(maxLength)} characters here.`
    );
}

function requireText(schema: z.ZodType<string>, blankMessage: string) {
  return schema.refine((text) => !isBlank(text), blankMessage);
}

const labelSchema = createTextSchema(MAX_LENGTH.label, normalizeLine);

/** Rules for typed input, shared by forms and record schemas. The messages are shown to the user. */
export const fieldSchemas = {
  nickname: createTextSchema(MAX_LENGTH.nickname, normalizeLine),
  partnerName: createTextSchema(MAX_LENGTH.partnerName, normalizeLine),
  checkInNote: createTextSchema(MAX_LENGTH.checkInNote, normalizeText),
  doctorRequest: createTextSchema(MAX_LENGTH.doctorRequest, normalizeLine),
  taskNote: createTextSchema(MAX_LENGTH.taskNote, normalizeLine),
  journalText: requireText(
    createTextSchema(MAX_LENGTH.journalText, normalizeText),
    'There is nothing to save yet. One word is enough.'
  ),
  thoughtText: requireText(
    createTextSchema(MAX_LENGTH.thoughtText, normalizeLine),
    'Please write the thought first. A few words are enough.'
  ),
  actionText: requireText(
    createTextSchema(MAX_LENGTH.actionText, normalizeLine),
    'Please write the action first. It can be very small.'
  ),
  safetyPlanText: requireText(
    createTextSchema(MAX_LENGTH.safetyPlanText, normalizeLine),
    'Please write a few words first.'
  ),
  avoidanceText: requireText(
    createTextSchema(MAX_LENGTH.avoidanceText, normalizeLine),
    'Please write a few words, or choose an idea.'
  ),
  taskTitle: requireText(
    createTextSchema(MAX_LENGTH.taskTitle, normalizeLine),
    'Please write what needs doing. A few words are enough.'
  ),
  valueLabel: requireText(labelSchema, 'Please write a word for what matters to you.'),
  emotion: requireText(labelSchema, 'Please choose a feeling, or write your own.'),
  contactLabel: requireText(labelSchema, 'Please add a name, so you know who this is.'),
  dateLabel: requireText(labelSchema, 'Please give this date a name.'),
  phone: z
    .string()
    .transform(normalizePhoneNumber)
    .refine(
      (phone) => /^[\d+ -]*$/.test(phone),
      'A phone number can have only digits, spaces, + and -.'
    )
    .refine(
      (phone) => phone.replace(/\D/g, '').length >= MIN_PHONE_DIGITS,
      'A phone number needs three digits or more.'
    )
    .refine(
      (phone) => phone.length <= MAX_LENGTH.phone,
      `A phone number can have up to ${MAX_LENGTH.phone} characters.`
    ),
};

/** Returns the message to show beside the field, or null when text is valid. */
export function getFieldError(fieldName: keyof typeof fieldSchemas, text: string): string | null {
  return fieldSchemas[fieldName].safeParse(text).error?.issues[0]?.message ?? null;
}
