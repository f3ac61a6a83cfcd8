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

const anyText = z.string();

/** One transform with both checks: each chained refinement would slow every launch and backup. */
function createTextSchema(
  normalize: (text: string) => string,
  maxLength: number,
  blankMessage?: string
) {
  return anyText.transform((input, context) => {
    const text = normalize(input);
    if (text.length > maxLength) {
      const message = `There is room for ${formatCount(maxLength)} characters here.`;
      context.addIssue({ code: 'custom', message });
    } else if (blankMessage !== undefined && isBlank(text)) {
      context.addIssue({ code: 'custom', message: blankMessage });
    }
    return text;
  });
}

/** Without blankMessage, the line may be blank. */
function createLineSchema(maxLength: number, blankMessage?: string) {
  return createTextSchema(normalizeLine, maxLength, blankMessage);
}

/** Rules for typed input, shared by forms and record schemas. The messages are shown to the user. */
export const fieldSchemas = {
  nickname: createLineSchema(MAX_LENGTH.nickname),
  partnerName: createLineSchema(MAX_LENGTH.partnerName),
  checkInNote: createTextSchema(normalizeText, MAX_LENGTH.checkInNote),
  doctorRequest: createLineSchema(MAX_LENGTH.doctorRequest),
  taskNote: createLineSchema(MAX_LENGTH.taskNote),
  journalText: createTextSchema(
    normalizeText,
    MAX_LENGTH.journalText,
    'There is nothing to save yet. One word is enough.'
  ),
  thoughtText: createLineSchema(
    MAX_LENGTH.thoughtText,
    'Please write the thought first. A few words are enough.'
  ),
  actionText: createLineSchema(
    MAX_LENGTH.actionText,
    'Please write the action first. It can be very small.'
  ),
  safetyPlanText: createLineSchema(MAX_LENGTH.safetyPlanText, 'Please write a few words first.'),
  avoidanceText: createLineSchema(
    MAX_LENGTH.avoidanceText,
    'Please write a few words, or choose an idea.'
  ),
  taskTitle: createLineSchema(
    MAX_LENGTH.taskTitle,
    'Please write what needs doing. A few words are enough.'
  ),
  valueLabel: createLineSchema(MAX_LENGTH.label, 'Please write a word for what matters to you.'),
  emotion: createLineSchema(MAX_LENGTH.label, 'Please choose a feeling, or write your own.'),
  contactLabel: createLineSchema(MAX_LENGTH.label, 'Please add a name, so you know who this is.'),
  dateLabel: createLineSchema(MAX_LENGTH.label, 'Please give this date a name.'),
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
