import type { NarrationScript } from '../types';

export const CARE_GUIDE_SCRIPTS: readonly NarrationScript[] = [
  {
    audioAsset: 'lesson_my_week',
    segments: [
      {
        text: 'When grief has gone on for a long time, the days can get very small. You stop going out. People stop asking. It happens slowly, without anyone choosing it.',
        pauseSec: 2,
      },
      {
        text: 'It is natural to wait until you feel like doing things. That can be a long wait. So this week, try it the other way round. Do a small thing first, whatever you feel.',
        pauseSec: 3,
      },
      {
        text: 'There are three things to choose. The first looks after your body. Think of a hot meal, or some fresh air. What has your body been going without?',
        pauseSec: 8,
      },
      {
        text: 'The second is one other person. A short message is enough. Whose voice would you be glad to hear?',
        pauseSec: 8,
      },
      {
        text: 'The third is something of your own. It could be a thing you once enjoyed, or a thing you have always wondered about.',
        pauseSec: 8,
      },
      {
        text: 'Now picture doing each one on a bad day. If it looks too big, cut it in half.',
        pauseSec: 6,
      },
      {
        text: 'You might do all three, and enjoy none of them. That is common at first. And if you do enjoy one, it takes nothing away from your partner.',
        pauseSec: 3,
      },
      {
        text: 'When the week is over, nobody will add them up. You can keep each one, make it smaller, or drop it. You can stop on any day.',
        pauseSec: 3,
      },
      {
        text: 'For now, lift your head from the phone. Notice where the nearest door is, and listen for what is going on beyond it.',
        pauseSec: 3,
      },
    ],
  },
  {
    audioAsset: 'lesson_small_steps',
    segments: [
      {
        text: 'There is nothing to do while you listen. Keep your eyes open if you like, and stop whenever you want.',
        pauseSec: 2,
      },
      {
        text: 'Perhaps there is a drawer you never open, or a street you no longer walk down. Staying away has spared you some pain. It may also have cost you something that you want back.',
        pauseSec: 4,
      },
      {
        text: 'These steps are only for things that are safe, and that you do want. They are never for going back over the death.',
        pauseSec: 2,
      },
      {
        text: 'Please do not try them alone if you have flashbacks, or thoughts of ending your life. The same goes if you need drink or pills to get through the day. Talk to a doctor first.',
        pauseSec: 3,
      },
      {
        text: 'Start with the easiest thing on your list, and find the smallest piece of it. Suppose it is the drawer. On the first day, you only sit beside it. Another day, you open it and shut it again. Later, you take out one thing, and hold it.',
        pauseSec: 5,
      },
      {
        text: 'Before a step, note how strong the feeling is. Then take the step, and stay a little while. Crying does not mean that it has gone wrong. Afterwards, note the feeling again.',
        pauseSec: 3,
      },
      {
        text: 'Try the same step on a few different days. The numbers can go down, or up, or stay where they are. Nobody is marking you. You decide when it is time for the next step.',
        pauseSec: 3,
      },
      {
        text: 'If it is too much, you can stop. The drawer will be there another day, and you can ask someone to sit with you.',
        pauseSec: 4,
      },
      {
        text: 'That is all for now. Rest a hand on whatever is beside you, and notice whether it is rough or smooth.',
        pauseSec: 3,
      },
    ],
  },
];
