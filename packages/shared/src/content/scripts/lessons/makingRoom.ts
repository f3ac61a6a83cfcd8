import type { NarrationScript } from '../../types';

export const MAKING_ROOM_SCRIPTS: readonly NarrationScript[] = [
  {
    audioAsset: 'lesson_start_small',
    segments: [
      {
        text: 'Before we begin, find something solid to touch, like the arm of a chair. You can come back to it, or stop, at any time. Your eyes can stay open.',
        pauseSec: 6,
      },
      {
        text: 'Now think of one small thing that hurt today. It might be a letter with both your names on it, or a loaf of bread that lasts too long. Leave the biggest things for another time.',
        pauseSec: 8,
      },
      {
        text: 'See if the feeling shows up anywhere in your body. It may be in your throat, or your stomach, or behind your eyes.',
        pauseSec: 8,
      },
      {
        text: 'If you feel numb, or you are not sure, you can notice what that is like instead.',
        pauseSec: 7,
      },
      {
        text: 'You may find that you are holding yourself stiff against it. See if you can give it a bit of space, as you would for a stranger on a bench.',
        pauseSec: 8,
      },
      {
        text: 'You did not invite it, and you do not have to make small talk. For a few moments, you are just sitting side by side.',
        pauseSec: 14,
      },
      {
        text: 'It may grow, or fade, or stay the same. None of those means you did it wrong. There is still space on the bench for you.',
        pauseSec: 9,
      },
      {
        text: 'That is long enough for now. Find that solid thing again, and press your hand against it.',
        pauseSec: 7,
      },
      {
        text: 'Let your attention go out to the room. Name one thing you can see or hear, and then one more.',
        pauseSec: 4,
      },
    ],
  },
  {
    audioAsset: 'lesson_a_heavier_feeling',
    segments: [
      {
        text: 'This time we will go back and forth. We will carry a feeling a short way and then put it down, as you would with a heavy bag.',
        pauseSec: 3,
      },
      {
        text: 'You decide how far we go. Your eyes can stay open, and you can stop at any point.',
        pauseSec: 3,
      },
      {
        text: 'First, choose something steady to come back to. It could be your feet on the floor, your hand on a table, or a sound in the room.',
        pauseSec: 9,
      },
      {
        text: 'Now, if you are willing, turn towards the heavier feeling. It may be longing for your partner, or anger at being left, or dread of the evenings.',
        pauseSec: 5,
      },
      {
        text: 'There is no need to go over what happened. If a memory starts to pull you in, go straight back to your steady thing.',
        pauseSec: 3,
      },
      {
        text: 'Just notice where the feeling sits today, and how much space it takes up.',
        pauseSec: 11,
      },
      {
        text: 'Now put it down, as best you can, and come back to your steady thing. Notice one small detail about it.',
        pauseSec: 12,
      },
      {
        text: 'Tell yourself what room you are in, and whether it is day or night. If that was enough, you can stay here for the rest of the time.',
        pauseSec: 8,
      },
      {
        text: 'If you want to, turn to the feeling once more. You might call it by its name, and tell it that you know why it has come.',
        pauseSec: 9,
      },
      {
        text: 'See if it can be the size it really is. For this moment, you do not have to protect anyone from it. If you cry, or if you cannot, that is all right.',
        pauseSec: 14,
      },
      {
        text: 'Once again, come back to your steady thing. Take your time finding it.',
        pauseSec: 11,
      },
      {
        text: 'It was there the whole time, even while you were feeling so much. Going back and forth like this is how heavy things get carried.',
        pauseSec: 9,
      },
      {
        text: 'This last time, see if you can notice both at once. There is the feeling, and there is also the floor, or the table, or the sound.',
        pauseSec: 14,
      },
      {
        text: 'That is enough carrying for today. The feeling may be lighter, or heavier, or just the same. It was never a test.',
        pauseSec: 5,
      },
      {
        text: 'If it is still very strong, you do not have to be alone with it. You could call someone you trust, or find a number on the help screen.',
        pauseSec: 4,
      },
      {
        text: 'Now stretch a little, and turn back to the room. Notice the walls around you, and any sounds from outside.',
        pauseSec: 4,
      },
    ],
  },
  {
    audioAsset: 'lesson_time_off_from_grief',
    segments: [
      {
        text: 'Grief can be like a job with no days off. For these few minutes, there is nothing to face and nothing to work out. You can stop whenever you like.',
        pauseSec: 5,
      },
      {
        text: 'It may feel as though you have to keep watch. You may fear that if you stop thinking of your partner, something more will be lost.',
        pauseSec: 3,
      },
      {
        text: 'But there were always hours when your mind was on other things. They took nothing away from what you shared. An hour off takes nothing away now.',
        pauseSec: 7,
      },
      {
        text: 'So let your mind drift towards some small thing that you like. It might be hot buttered toast, or the sun on your back, or a dog with its head out of a car window.',
        pauseSec: 8,
      },
      {
        text: 'Pick one thing, and take your time over it. What is the very best part?',
        pauseSec: 14,
      },
      {
        text: 'If nothing appeals today, plain rest will do. You can just sit, like a cat on a warm step.',
        pauseSec: 12,
      },
      {
        text: 'Guilt may put its head around the door. You can tell it that you are on a break.',
        pauseSec: 8,
      },
      {
        text: 'Later on, you might take a longer one. You could do a puzzle, or watch something silly, or talk with a friend about nothing at all. If you laugh, you do not have to say sorry.',
        pauseSec: 8,
      },
      {
        text: 'Now come back to the room, in your own time. See if there is one colour or one sound here that you like.',
        pauseSec: 4,
      },
    ],
  },
];
