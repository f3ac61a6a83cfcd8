import {
  createDoctorPage,
  createDoctorSummary,
  DOCTOR_NOTE_GUIDANCE,
  DOCTOR_QUESTIONS,
  DOCTOR_REQUESTS,
  html,
  isCrisisAnswer,
  LOSS_PERIOD_PROMPT,
  LOSS_PERIODS,
  MOODS,
  type DoctorNote,
  type DoctorQuestion,
} from '../../../packages/shared/src';
import { CHECK_IN_DAY_COUNT } from '../../../packages/shared/src/care/doctorSummary';
import { formatList, formatRemark } from '../blocks';
import { formatGuidance } from '../guidance';
import { createReference } from '../references';
import type { Chapter, Entry } from '../types';

export const EXAMPLE_NOTE_FILE_NAME = 'doctor-example.html';

function createExampleNote(localDate: string, answerIndex: number): DoctorNote {
  const timestamp = `${localDate}T12:00:00.000Z`;
  return {
    id: localDate,
    estimatedLossDate: '2026-04-01',
    answers: Object.fromEntries(
      DOCTOR_QUESTIONS.map(({ id, answers }) => [id, answers[answerIndex]?.id ?? ''])
    ),
    requestIds: [DOCTOR_REQUESTS[0].id],
    customRequest: null,
    localDate,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Returns the page that the app would share, for made-up answers. */
export function createExampleDoctorPage(): string {
  const note = createExampleNote('2027-01-08', 2);
  const moodCounts = [{ localDate: note.localDate, mood: MOODS.hard, count: 1 }];
  const summary = createDoctorSummary(note, createExampleNote('2026-11-06', 1), moodCounts);
  return createDoctorPage({ ...summary, title: `${summary.title} (a made-up example)` });
}

function createQuestionEntry({ id, prompt, hint, topic, answers }: DoctorQuestion): Entry {
  const crisisAnswers = answers.filter((answer) => isCrisisAnswer(id, answer.id));
  return {
    reference: createReference('doctor', id),
    title: prompt,
    blocks: [
      formatRemark('Under the question', hint),
      formatList(answers.map(({ label }) => label)),
      formatRemark("On the doctor's page", topic),
      formatRemark(
        'Her crisis line shows at once after',
        ...crisisAnswers.map(({ label }) => `"${label}"`)
      ),
    ],
  };
}

export function createDoctorNoteChapter(): Chapter {
  return {
    id: 'doctor',
    title: 'A note for my doctor',
    summary:
      'Questions about her last two weeks, which make one page for her doctor. They are not a published questionnaire, and give no score. One is about suicide.',
    sections: [
      {
        title: 'The questions, any of which she can skip',
        entries: [
          {
            reference: 'doctor-time',
            title: LOSS_PERIOD_PROMPT,
            blocks: [formatList(LOSS_PERIODS.map(({ label }) => label))],
          },
          ...DOCTOR_QUESTIONS.map(createQuestionEntry),
          {
            reference: 'doctor-requests',
            title: 'What she can choose to ask',
            blocks: [formatList(DOCTOR_REQUESTS.map(({ label }) => label))],
          },
        ],
      },
      {
        title: 'Around the questions',
        entries: [
          {
            reference: 'doctor-guidance',
            title: 'What Linden tells her',
            blocks: [formatGuidance(DOCTOR_NOTE_GUIDANCE)],
          },
          {
            reference: 'doctor-page',
            title: 'What the doctor sees',
            blocks: [
              formatRemark(
                'It holds',
                `her answers, what changed since her last note, a count of ${CHECK_IN_DAY_COUNT} days of check-ins, and what she wants to ask.`
              ),
              formatRemark(
                'See',
                html`<a href="${EXAMPLE_NOTE_FILE_NAME}"
                  >a made-up example (${EXAMPLE_NOTE_FILE_NAME})</a
                >`
              ),
            ],
          },
        ],
      },
    ],
  };
}
