import {
  createDoctorPage,
  createDoctorSummary,
  DOCTOR_QUESTIONS,
  DOCTOR_REQUESTS,
  MAX_LENGTH,
} from '@linden/shared';
import { expect, test } from '@playwright/test';

import { buildRecord } from '../fixtures/records';

function buildAnswers(getAnswerIndex) {
  return Object.fromEntries(
    DOCTOR_QUESTIONS.map(({ id, answers }, index) => [id, answers.at(getAnswerIndex(index)).id])
  );
}

/** Every answer has changed, in all three ways, and she asks every question. */
const LONGEST_SUMMARY = createDoctorSummary(
  buildRecord('doctorNote', {
    answers: { ...buildAnswers((index) => (index % 2 ? 0 : -1)), safety: 'plan' },
    requestIds: DOCTOR_REQUESTS.map(({ id }) => id),
    customRequest: ''.padEnd(MAX_LENGTH.doctorRequest, 'When would be a good time to come back? '),
  }),
  buildRecord('doctorNote', { answers: { ...buildAnswers(() => 1), safety: 'thoughts' } }),
  [1, 2, 3, 4, 5].map((mood) => ({ localDate: '2026-05-27', mood, count: 30 }))
);

for (const format of ['A4', 'Letter']) {
  test(`the longest note prints on one sheet of ${format}`, async ({ page }, testInfo) => {
    await page.setContent(createDoctorPage(LONGEST_SUMMARY));
    const pdf = await page.pdf({ format, path: testInfo.outputPath('note.pdf') });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
