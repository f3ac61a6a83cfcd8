import type { SceneDeclaration } from './types';

interface TopicDeclaration {
  id: string;
  title: string;
  summary: string;
  scene: SceneDeclaration;
  /** Set on a long topic, whose page can be narrowed to one section. */
  filterLabel?: string;
}

export const TOPICS = [
  {
    id: 'isThisNormal',
    title: 'Is this normal?',
    summary: 'Straight answers to what is hard to ask.',
    scene: { artwork: 'HillsideVillage', tint: 'teal' },
  },
  {
    id: 'earlyDays',
    title: 'The early days',
    summary: 'For when it has only just happened, or still feels that way.',
    scene: { artwork: 'SteppingStones', tint: 'violet' },
  },
  {
    id: 'sleepAndHealth',
    title: 'Sleep and health',
    summary: 'Grief happens to the body too.',
    scene: { artwork: 'HammockBetweenTrees', tint: 'sky', isAlwaysDusk: true },
  },
  {
    id: 'anxietyAndDepression',
    title: 'Anxiety and depression',
    summary: 'For fear, panic and days with no light in them.',
    scene: { artwork: 'ShelteredHarbor', tint: 'amber' },
  },
  {
    id: 'beingAlone',
    title: 'Loneliness',
    summary: 'When the one you would talk to about this is the one who died.',
    scene: { artwork: 'BenchByLake', tint: 'rose' },
  },
  {
    id: 'guiltAndAnger',
    title: 'Guilt and anger',
    summary: 'For "if only" and "how could you".',
    scene: { artwork: 'WaterfallAndPool', tint: 'teal' },
  },
  {
    id: 'moneyHomeAndWork',
    title: 'Money, home and work',
    summary: 'The jobs that two people once shared, one at a time.',
    scene: { artwork: 'KeysAndLetters', tint: 'sky' },
  },
  {
    id: 'familyAndFriends',
    title: 'Family and friends',
    summary: 'What to say, what to ask for, and when to say no.',
    scene: { artwork: 'TeaUnderBoughs', tint: 'peach' },
  },
  {
    id: 'memoriesAndYears',
    title: 'Memories and years ahead',
    summary: 'What you keep, the dates that come round, and who you are now.',
    scene: { artwork: 'PhotosOnLine', tint: 'amber' },
  },
  {
    id: 'circumstances',
    title: 'Your own situation',
    summary: 'No two widows have the same story.',
    filterLabel: 'What fits yours?',
    scene: { artwork: 'BranchingPaths', tint: 'violet' },
  },
] as const satisfies readonly TopicDeclaration[];

type Topic = (typeof TOPICS)[number];

export type TopicId = Topic['id'];

export function getTopic(id: TopicId): Topic {
  const topic = TOPICS.find((candidate) => candidate.id === id);
  if (!topic) throw new Error(`Unknown topic id: ${id}`);
  return topic;
}
