import type { SafetyPlanItem } from '../records';

export const CRISIS_GUIDANCE = [
  'Tell one person how bad it is. You can say: "I am not coping. Can you stay with me?"',
  'Move away from anything you could use to hurt yourself.',
  'Go where other people are, or ask someone to come to you.',
  'Leave alcohol aside for now. Think only about the next ten minutes.',
] as const;

export const ELSEWHERE_GUIDANCE =
  'If a life is in danger, call your local emergency number or go to the nearest hospital. In many countries, 112 works from a mobile phone. A doctor can tell you the crisis line for your area.';

/** Shown when mentionsSelfHarm matches her writing. */
export const SAFETY_BANNER_TEXT = {
  message: 'That sounds very heavy to carry alone.',
  link: 'Find someone to talk to',
};

interface SafetyPlanPart {
  title: string;
  question: string;
  suggestions: readonly string[];
  acceptsPhone: boolean;
}

export const SAFETY_PLAN_PARTS: Record<SafetyPlanItem['section'], SafetyPlanPart> = {
  warningSigns: {
    title: 'My warning signs',
    question: 'How can you tell that a very bad time is starting?',
    suggestions: [
      'Awake night after night',
      'Not answering the phone',
      'Not eating',
      'Drinking more',
      'Feeling like a burden',
      'Wanting to join my partner',
    ],
    acceptsPhone: false,
  },
  copingAlone: {
    title: 'Things I can do alone',
    question: 'What gets you through the next half hour?',
    suggestions: [
      'Use Calm now',
      'Put the lights on',
      'Make a warm drink',
      'Turn on the radio',
      'Have a shower',
      'Keep my hands busy',
    ],
    acceptsPhone: false,
  },
  distractions: {
    title: 'Company and places',
    question: 'Who or where takes your mind off it? You need not say what is wrong.',
    suggestions: ['The library', 'A busy cafe', 'The shops', 'A chat with a neighbour'],
    acceptsPhone: true,
  },
  peopleToTell: {
    title: 'People I can tell',
    question: 'Who could you tell the truth to? One person is enough.',
    suggestions: ['A close friend', 'Someone in my family', 'A neighbour I trust'],
    acceptsPhone: true,
  },
  professionals: {
    title: 'Doctors and crisis lines',
    question: 'Who is trained to help, by day and by night?',
    suggestions: ['My doctor', 'My counsellor', 'The nearest hospital'],
    acceptsPhone: true,
  },
  saferHome: {
    title: 'A safer home',
    question: 'What would put time and distance between you and harm?',
    suggestions: [
      'Ask someone to keep anything I could use to hurt myself',
      'Keep no alcohol at home',
      'Ask someone to stay the night',
      'Give someone a spare key',
    ],
    acceptsPhone: false,
  },
};
