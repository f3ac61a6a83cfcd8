import type { NarrationScript } from '../../types';

export const ACTING_ON_VALUES_SCRIPTS: readonly NarrationScript[] = [
  {
    audioAsset: 'lesson_what_still_matters',
    segments: [
      {
        text: 'Settle in any way that suits you. There will be three questions. You can skip any of them, or stop when you like.',
        pauseSec: 3,
      },
      {
        text: 'When your partner died, a lot of things may have lost their point. We are only looking for one thing that still matters.',
        pauseSec: 4,
      },
      {
        text: 'First, think about the last few days. Was there anyone, or anything, that you took some trouble over, even though you were tired?',
        pauseSec: 13,
      },
      {
        text: 'For the second question, think of someone who has been good to have around. What is it that you like about them?',
        pauseSec: 11,
      },
      {
        text: 'Perhaps they listen, or tell the truth, or simply turn up. What you like in them may be a clue to how you want to be.',
        pauseSec: 5,
      },
      {
        text: 'The last question goes further back. What did you care about before you and your partner ever met?',
        pauseSec: 11,
      },
      {
        text: 'You may have been the one who made things, or stayed out in all weathers, or stood up for people.',
        pauseSec: 6,
      },
      {
        text: 'See if there is one word for any of this. It might be kindness, or home, or courage. If no word comes today, you can leave the space empty.',
        pauseSec: 10,
      },
      {
        text: 'If you did find a word, think where it might fit into tomorrow. Five minutes would be plenty.',
        pauseSec: 6,
      },
      {
        text: 'Now come back to the room. Notice one thing near you that someone has taken care of. That someone may be you.',
        pauseSec: 3,
      },
    ],
  },
];
