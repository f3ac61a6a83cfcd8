import {
  DOCTOR_QUESTIONS,
  DOCTOR_REQUESTS,
  type DoctorAnswer,
  type DoctorQuestion,
} from '../content/care';
import { MOOD_LABELS } from '../content/labels';
import type { DoctorNote } from '../records';
import { addDays, formatLocalDate } from '../rules/localDate';
import { getLossPeriod } from '../rules/lossPeriods';
import { isCrisisAnswer } from './doctorNote';

export const CHECK_IN_DAY_COUNT = 30;
const CHANGE_LABELS = ['Harder', 'Easier', 'Different'] as const;

export interface SummaryAnswer {
  topic: string;
  answer: string;
  /** Her answer in the previous note, when it was a different one. */
  previousAnswer: string | null;
}

export interface SummarySection {
  heading: string;
  lines: string[];
}

/** Every word of the doctor's page. The screen and the printable file only lay it out. */
export interface DoctorSummary {
  title: string;
  dateText: string;
  lossText: string;
  /** Her answer on suicide, unless it is "No". It is not repeated in answers. */
  urgentAnswer: SummaryAnswer | null;
  answersHeading: string;
  answers: SummaryAnswer[];
  skippedText: string | null;
  /** Changes and check-ins. A section with no lines is left out. */
  sections: SummarySection[];
  requests: SummarySection | null;
}

interface MoodCount {
  localDate: string;
  mood: number;
  count: number;
}

interface QuestionResponse {
  question: DoctorQuestion;
  answer: DoctorAnswer;
  previous: DoctorAnswer | undefined;
}

/** The days whose check-ins a note counts, as inclusive bounds. */
export function getCheckInRange({ localDate }: DoctorNote) {
  return { min: addDays(localDate, 1 - CHECK_IN_DAY_COUNT), max: localDate };
}

function findAnswer(question: DoctorQuestion, note: DoctorNote | null) {
  return question.answers.find(({ id }) => id === note?.answers[question.id]);
}

function formatTopics(questions: readonly DoctorQuestion[]): string {
  return questions.map(({ topic }) => topic.toLowerCase()).join(', ');
}

function getChangeLabel({ question, answer, previous }: QuestionResponse) {
  if (!previous || previous === answer) return null;
  if (answer.isUnranked || previous.isUnranked) return 'Different';
  return question.answers.indexOf(answer) > question.answers.indexOf(previous)
    ? 'Harder'
    : 'Easier';
}

function describeChanges(responses: readonly QuestionResponse[]): string[] {
  if (!responses.some(({ previous }) => previous)) return ['I answered no question both times.'];
  const lines = CHANGE_LABELS.flatMap((label) => {
    const questions = responses
      .filter((response) => getChangeLabel(response) === label)
      .map(({ question }) => question);
    return questions.length > 0 ? `${label}: ${formatTopics(questions)}.` : [];
  });
  return lines.length > 0 ? lines : ['No change in what I answered both times.'];
}

function describeCheckIns(moodCounts: readonly MoodCount[]): string[] {
  const dayCount = new Set(moodCounts.map(({ localDate }) => localDate)).size;
  if (dayCount === 0) return [];
  const totals = MOOD_LABELS.map((label, index) => {
    const groups = moodCounts.filter(({ mood }) => mood === index + 1);
    return `${label} ${groups.reduce((sum, { count }) => sum + count, 0)}`;
  });
  return [
    `I noted my mood on ${dayCount} of the last ${CHECK_IN_DAY_COUNT} days.`,
    `${totals.join(', ')}.`,
  ];
}

function describeLoss({ estimatedLossDate, localDate }: DoctorNote): string {
  if (estimatedLossDate === null) return 'My partner has died.';
  return `My partner died ${getLossPeriod(estimatedLossDate, localDate).label.toLowerCase()} ago.`;
}

function listRequests({ requestIds, customRequest }: DoctorNote): string[] {
  const labels = DOCTOR_REQUESTS.filter(({ id }) => requestIds.includes(id)).map(
    ({ label }) => label
  );
  return customRequest === null ? labels : [...labels, customRequest];
}

function toSummaryAnswer({ question, answer, previous }: QuestionResponse): SummaryAnswer {
  const previousAnswer = previous && previous !== answer ? previous.label : null;
  return { topic: question.topic, answer: answer.label, previousAnswer };
}

/** moodCounts covers the days of getCheckInRange(note). */
export function createDoctorSummary(
  note: DoctorNote,
  previousNote: DoctorNote | null,
  moodCounts: readonly MoodCount[]
): DoctorSummary {
  const responses = DOCTOR_QUESTIONS.flatMap((question) => {
    const answer = findAnswer(question, note);
    return answer ? { question, answer, previous: findAnswer(question, previousNote) } : [];
  });
  const urgentResponse = responses.find(({ question, answer }) =>
    isCrisisAnswer(question.id, answer.id)
  );
  const skippedQuestions = DOCTOR_QUESTIONS.filter((question) => !findAnswer(question, note));
  const requestLines = listRequests(note);
  const changeSections = previousNote
    ? [
        {
          heading: `Since my note of ${formatLocalDate(previousNote.localDate)}`,
          lines: describeChanges(responses),
        },
      ]
    : [];

  return {
    title: 'A note for my doctor',
    dateText: formatLocalDate(note.localDate),
    lossText: describeLoss(note),
    urgentAnswer: urgentResponse ? toSummaryAnswer(urgentResponse) : null,
    answersHeading: 'In the last two weeks',
    answers: responses.filter((response) => response !== urgentResponse).map(toSummaryAnswer),
    skippedText:
      skippedQuestions.length > 0 ? `Not answered: ${formatTopics(skippedQuestions)}.` : null,
    sections: [
      ...changeSections,
      { heading: 'My check-ins', lines: describeCheckIns(moodCounts) },
    ].filter(({ lines }) => lines.length > 0),
    requests:
      requestLines.length > 0 ? { heading: 'I would like to ask', lines: requestLines } : null,
  };
}
