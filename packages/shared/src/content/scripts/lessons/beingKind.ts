import type { NarrationScript } from '../../types';

export const BEING_KIND_SCRIPTS: readonly NarrationScript[] = [
  {
    audioAsset: 'lesson_a_little_warmth',
    segments: [
      {
        text: 'Get as comfortable as you can. If there is a blanket within reach, you might pull it over you. You can keep your eyes open, and stop whenever you like.',
        pauseSec: 6,
      },
      {
        text: 'It may be a while since anyone asked about your day and waited for the real answer. So how has it been?',
        pauseSec: 11,
      },
      {
        text: 'Whatever your answer was, you do not have to tidy it up. Your partner has died, and still the days keep asking things of you.',
        pauseSec: 5,
      },
      {
        text: 'You may miss being touched, even just a hand on your back in the kitchen. If it feels all right, rest one hand on your other arm.',
        pauseSec: 3,
      },
      {
        text: 'If you would rather not, you could hold a cushion, or simply listen.',
        pauseSec: 4,
      },
      {
        text: 'Wherever your hand is resting, see if a little warmth gathers there. It is not the same as being held, and we will not pretend that it is.',
        pauseSec: 11,
      },
      {
        text: 'Here are some things a good friend might say. Keep any that fit, and leave the rest.',
        pauseSec: 3,
      },
      {
        text: 'No wonder you are tired. This is so much for one person.',
        pauseSec: 8,
      },
      {
        text: 'Nobody showed you how to do this. You do not have to be good at it.',
        pauseSec: 8,
      },
      {
        text: 'You can be sad, or cross, or behind with everything, and still be welcome at my table.',
        pauseSec: 9,
      },
      {
        text: 'The harsh voice may break in here, and say that this is meant for someone else. Kind words can sting at first, like warm water on cold hands. You do not have to believe them yet.',
        pauseSec: 7,
      },
      {
        text: 'Is there something you have been wishing someone would say to you? You could say it now, out loud or inside, with your own name at the start.',
        pauseSec: 15,
      },
      {
        text: 'When you are ready, let your hand move, and notice the light or the sounds around you.',
        pauseSec: 4,
      },
      {
        text: 'See if there is one small thing in this room that would make you more comfortable. It could be as simple as a pair of socks.',
        pauseSec: 3,
      },
    ],
  },
];
