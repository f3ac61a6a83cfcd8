import type { ImportantDate } from '../records';

export type DayPlan = NonNullable<ImportantDate['plan']>;

/** A plan stores the text of each choice. */
export const DAY_PLAN_QUESTIONS = [
  {
    field: 'company',
    title: 'Who with',
    question: 'Who will you be with?',
    choices: ['On my own', 'With family', 'With one friend', 'A bit of each'],
  },
  {
    field: 'activity',
    title: 'What to do',
    question: 'What will you do?',
    choices: [
      'Go for a walk',
      'Share a meal',
      'Look at photos',
      'Light a candle',
      'Visit a place that matters',
      'Keep it an ordinary day',
    ],
  },
  {
    field: 'fallback',
    title: 'If it gets too much',
    question: 'And if it gets too much?',
    choices: [
      'Ring someone',
      'Step outside',
      'Leave early, with no reason given',
      'Call it off, and rest',
    ],
  },
] as const;

/** Returns the parts of the plan that were filled in. */
export function listDayPlanAnswers(
  plan: Omit<DayPlan, 'occurrence'>
): { title: string; text: string }[] {
  return [...DAY_PLAN_QUESTIONS, { field: 'note', title: 'Also' } as const].flatMap(
    ({ field, title }) => {
      const text = plan[field]?.trim();
      return text ? [{ title, text }] : [];
    }
  );
}
