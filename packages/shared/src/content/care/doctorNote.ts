import type { TemplateText } from '../types';

export interface DoctorAnswer {
  id: string;
  label: string;
  /** Set for an answer that is neither easier nor harder than the others. */
  isUnranked?: true;
}

export interface DoctorQuestion {
  /** Stored with her notes, as are the answers' ids. */
  id: string;
  prompt: TemplateText;
  hint?: string;
  /** Heads the answer on the doctor's page. */
  topic: string;
  showsEmergencySigns?: true;
  /** From easiest to hardest. */
  answers: readonly DoctorAnswer[];
}

const FREQUENCY_ANSWERS: readonly DoctorAnswer[] = [
  { id: 'rarely', label: 'Rarely or never' },
  { id: 'someDays', label: 'Some days' },
  { id: 'mostDays', label: 'Most days' },
  { id: 'everyDay', label: 'Every day' },
];

export const SUICIDE_QUESTION_ID = 'safety';

export const LOSS_PERIOD_PROMPT: TemplateText = 'About how long ago did {partner} die?';

/** Each is about the last two weeks. */
export const DOCTOR_QUESTIONS: readonly DoctorQuestion[] = [
  {
    id: 'sleep',
    prompt: 'How have you slept?',
    topic: 'Sleep',
    answers: [
      { id: 'well', label: 'Well enough' },
      { id: 'someNights', label: 'Badly some nights' },
      { id: 'mostNights', label: 'Badly most nights' },
      { id: 'more', label: 'Far too much', isUnranked: true },
    ],
  },
  {
    id: 'eating',
    prompt: 'How much have you been eating?',
    topic: 'Eating',
    answers: [
      { id: 'usual', label: 'Much as usual' },
      { id: 'less', label: 'Less than usual' },
      { id: 'hardly', label: 'Hardly anything' },
      { id: 'more', label: 'More than usual', isUnranked: true },
    ],
  },
  {
    id: 'longing',
    prompt: 'How often has longing for {partner} taken over your day?',
    topic: 'Intense longing',
    answers: FREQUENCY_ANSWERS,
  },
  {
    id: 'interest',
    prompt: 'How much interest have you taken in things?',
    topic: 'Interest in things',
    answers: [
      { id: 'usual', label: 'Much as before' },
      { id: 'less', label: 'Less than before' },
      { id: 'none', label: 'Almost none' },
    ],
  },
  {
    id: 'hope',
    prompt: 'How often has the future looked hopeless?',
    topic: 'Hopelessness',
    answers: FREQUENCY_ANSWERS,
  },
  {
    id: 'worry',
    prompt: 'Have you had much worry or panic?',
    topic: 'Worry and panic',
    showsEmergencySigns: true,
    answers: [
      { id: 'little', label: 'Not much' },
      { id: 'someDays', label: 'Worry some days' },
      { id: 'mostDays', label: 'Worry most days' },
      { id: 'panic', label: 'Times of panic' },
    ],
  },
  {
    id: 'images',
    prompt: 'How often have images of the death troubled you?',
    hint: 'You will not be asked what they are.',
    topic: 'Images of the death',
    answers: FREQUENCY_ANSWERS,
  },
  {
    id: 'tasks',
    prompt: 'How are you managing daily tasks?',
    hint: 'Washing, meals, work, or caring for others.',
    topic: 'Daily tasks',
    answers: [
      { id: 'most', label: 'I manage most' },
      { id: 'some', label: 'I manage some' },
      { id: 'few', label: 'I manage very few' },
    ],
  },
  {
    id: 'company',
    prompt: 'How often have you had company?',
    hint: 'A phone call counts.',
    topic: 'Company',
    answers: [
      { id: 'mostDays', label: 'Most days' },
      { id: 'fewTimes', label: 'A few times' },
      { id: 'rarely', label: 'Rarely or never' },
    ],
  },
  {
    id: 'alcohol',
    prompt: 'Have you used alcohol or pills to get through?',
    topic: 'Alcohol or pills to cope',
    answers: [{ id: 'no', label: 'No' }, ...FREQUENCY_ANSWERS.slice(1)],
  },
  {
    id: 'health',
    prompt: 'How has your own health been?',
    topic: 'My own health',
    showsEmergencySigns: true,
    answers: [
      { id: 'usual', label: 'Much as usual' },
      { id: 'worse', label: 'A little worse' },
      { id: 'muchWorse', label: 'Much worse' },
    ],
  },
  {
    id: SUICIDE_QUESTION_ID,
    prompt: 'Have you had thoughts of suicide, or of wanting to die?',
    topic: 'Thoughts of suicide',
    answers: [
      { id: 'no', label: 'No' },
      { id: 'wish', label: 'I have wanted to die' },
      { id: 'thoughts', label: 'I have thought of ending my life' },
      { id: 'plan', label: 'I have thought about how or when' },
      { id: 'inPerson', label: 'I would rather say in person', isUnranked: true },
    ],
  },
];

/** The questions that she can choose to ask. The ids are stored with her notes. */
export const DOCTOR_REQUESTS = [
  { id: 'diagnosis', label: 'Could this be depression, or prolonged grief?' },
  { id: 'referral', label: 'Can you refer me to someone I can talk to?' },
  { id: 'sleep', label: 'What could help me sleep?' },
  { id: 'worry', label: 'What could help with worry and panic?' },
  { id: 'checkup', label: 'Can we check my health and my medicines?' },
  { id: 'alcohol', label: 'Can you help me cut down on alcohol or pills?' },
] as const;

export const DOCTOR_NOTE_GUIDANCE = {
  introduction:
    'It is easy to sit down and say, "Not too bad." Tap through some short questions here, and you will have one page that says it for you. You can skip any of them.',
  contents:
    'The page holds your answers and a count of your check-ins. It holds nothing from your journal, and it gives no score.',
  crisis: 'Please talk to someone today.',
  crisisDetail:
    'Nobody else sees this answer until you show it. If you might act on these thoughts, call your emergency number now. When you ring the doctor, say this first, and ask to be seen today.',
  urgency: 'Please ask to be seen today. Help now has your crisis line.',
  disclaimer: 'My own answers, given in Linden, a self-help app. This is not a test or a score.',
};
