import type { NarrationScript } from '../../types';

export const UNHOOKING_SCRIPTS: readonly NarrationScript[] = [
  {
    audioAsset: 'lesson_that_thought_again',
    segments: [
      {
        text: 'For this practice, it helps to hold something plain, like a cup or your sleeve. Your eyes can stay open, and you can stop at any time.',
        pauseSec: 5,
      },
      {
        text: 'Your only job is to get to know this thing by touch. Run your thumb over it, and find an edge.',
        pauseSec: 8,
      },
      {
        text: 'Before long, your mind is likely to wander off. Since your partner died, it has had a great deal to work on.',
        pauseSec: 2,
      },
      {
        text: 'Wait a moment, and see where it goes. You do not need to look for anything painful.',
        pauseSec: 10,
      },
      {
        text: 'Perhaps it went back to something you wish were different. Perhaps it ran ahead to a worry, or to a job still not done.',
        pauseSec: 4,
      },
      {
        text: 'Try greeting it like a neighbour whose knock you know. Say to yourself, there is that thought again.',
        pauseSec: 6,
      },
      {
        text: 'If you like, give it a short name. It could be the blaming one, or the money one, or the one that asks why.',
        pauseSec: 7,
      },
      {
        text: 'You do not have to answer it, or send it away. It can wait on the step while your thumb finds that edge again.',
        pauseSec: 8,
      },
      {
        text: 'Now try it once without me. Spot the thought, give it a name, and come back to your hand.',
        pauseSec: 14,
      },
      {
        text: 'Expect to do this a great many times a day. Coming back is the whole skill.',
        pauseSec: 3,
      },
      {
        text: 'Now take your hand away, and look up. Whatever you were doing before this, you can pick it up where you left off.',
        pauseSec: 3,
      },
    ],
  },
];
