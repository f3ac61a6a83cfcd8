import type { AvoidedItem } from '../../records';

interface AvoidedKind {
  id: AvoidedItem['kind'];
  label: string;
  examples: readonly string[];
  /** From smallest to largest. */
  stepIdeas: readonly string[];
}

export const AVOIDED_KINDS: readonly AvoidedKind[] = [
  {
    id: 'place',
    label: 'A place',
    examples: ['The shop we went to', 'A room at home'],
    stepIdeas: [
      'Go past it with someone',
      'Stop outside for a minute',
      'Go in for five minutes, with someone',
      'Stay a while on my own',
    ],
  },
  {
    id: 'object',
    label: 'An object',
    examples: ['A drawer I do not open', 'Our photographs'],
    stepIdeas: [
      'Sit near it for a few minutes',
      'Take one look, then put it back as it was',
      'Hold one thing for a minute',
      'Spend ten minutes with it',
    ],
  },
  {
    id: 'activity',
    label: 'An activity',
    examples: ['Listening to music', 'Cooking a meal we liked'],
    stepIdeas: [
      'Get out what I would need',
      'Do it for two minutes',
      'Do it with someone',
      'Do it on my own',
    ],
  },
];

export const AVOIDANCE_GUIDANCE = {
  introduction:
    'List the safe places, objects and activities that you miss. Then take the easiest one back, a little at a time.',
  scope: 'Only something safe, that you want back. Leave out anything to do with the death itself.',
  firstStep: 'What is the smallest piece of this? Start with a step that you could bear today.',
  repetition: 'Try one step on a few different days. You decide when it is time for the next.',
  highRating: 'A smaller step, or another day, is fine too.',
  during:
    'Put the phone down, and take your time. Stay a little while if you can. Tears do not mean that it has gone wrong.',
  ratings: 'Ratings are not scores, and a stronger feeling is no failure.',
  stopped: 'It will be there another day.',
  finished: 'That is enough for now.',
  ending: 'Feel what is holding you up, and notice one thing near you.',
};
