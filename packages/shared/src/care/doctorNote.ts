import { z } from 'zod/v3';

import { DOCTOR_QUESTIONS, SUICIDE_QUESTION_ID } from '../content/care';
import { fieldSchemas, type DoctorNote } from '../records';
import { countDaysBetween, type LocalDate } from '../rules/localDate';

const EDITABLE_DAY_COUNT = 7;

export const doctorNoteFormSchemas = {
  /** The label of one of LOSS_PERIODS. */
  lossPeriod: z.string().nullable(),
  /** In the order of DOCTOR_QUESTIONS. Null for a skipped question. */
  answerIds: z.array(z.string().nullable()).length(DOCTOR_QUESTIONS.length),
  /** The local day of the first answer in answerIds. */
  firstAnswerDate: z.string().nullable(),
  requestIds: z.array(z.string()),
  customRequest: fieldSchemas.doctorRequest,
};

/** True for any answer but "No" to the question on suicide. Skipping is not an answer. */
export function isCrisisAnswer(questionId: string, answerId: string | null): boolean {
  return questionId === SUICIDE_QUESTION_ID && answerId !== null && answerId !== 'no';
}

/** A note keeps its date, so answers changed much later would mislead a doctor. */
export function canEditDoctorNote({ localDate }: DoctorNote, today: LocalDate): boolean {
  return countDaysBetween(localDate, today) < EDITABLE_DAY_COUNT;
}
