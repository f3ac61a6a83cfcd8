import type { PaperworkAnswer } from '../records';
import type { TaskQuestion } from './types';

/** Rules no task out. A skipped question is stored with this answer. */
export const UNSURE_ANSWER_ID = 'unsure';

export function listTaskQuestions(): TaskQuestion[] {
  const unsure = { id: UNSURE_ANSWER_ID, label: 'Not sure' };
  const yesOrNo = [{ id: 'yes', label: 'Yes' }, { id: 'no', label: 'No' }, unsure];
  return [
    { id: 'children', prompt: 'Are there children at home, or in school?', answers: yesOrNo },
    { id: 'car', prompt: 'Did either of you have a car?', answers: yesOrNo },
    {
      id: 'home',
      prompt: 'Is your home rented or owned?',
      answers: [
        { id: 'rented', label: 'Rented' },
        { id: 'owned', label: 'Owned' },
        { ...unsure, label: 'Other, or not sure' },
      ],
    },
    {
      id: 'job',
      prompt: 'Was either of you working?',
      answers: [
        { id: 'partner', label: 'My partner was' },
        { id: 'self', label: 'I was' },
        { id: 'both', label: 'We both were' },
        { id: 'neither', label: 'Neither of us' },
      ],
    },
  ];
}

export function listUnansweredQuestions(answers: readonly PaperworkAnswer[]): TaskQuestion[] {
  return listTaskQuestions().filter(({ id }) => !answers.some((answer) => answer.id === id));
}
