import type { NarrationScript } from '../../types';

export const GROUNDING_SCRIPTS: readonly NarrationScript[] = [
  {
    audioAsset: 'lesson_here_in_this_room',
    segments: [
      {
        text: 'You can stay just as you are for this. Your eyes can stay open, and you can stop whenever you want.',
        pauseSec: 4,
      },
      {
        text: 'Your partner has died, and some hours are very hard to be in. We are only going to look after the next few minutes.',
        pauseSec: 4,
      },
      {
        text: 'See if you can tell what is with you now. It may be an ache, or fear, or nothing much at all.',
        pauseSec: 7,
      },
      {
        text: 'Give it a few plain words, if you can. It is enough to say, this is grief, and it is here today.',
        pauseSec: 6,
      },
      {
        text: 'If you can, rock your feet a little against whatever is under them. Then let them be heavy.',
        pauseSec: 8,
      },
      {
        text: 'Now find the edge of your sleeve, or a fold of blanket. Rub it between your finger and thumb, the way you might test cloth in a shop.',
        pauseSec: 8,
      },
      {
        text: 'The feeling may be just as strong as it was. That is all right. You are only giving yourself something to hold on to while it lasts.',
        pauseSec: 7,
      },
      {
        text: 'Now pick one ordinary thing that you can see or hear. It could be a lamp, or a clock, or the traffic outside.',
        pauseSec: 5,
      },
      {
        text: 'Stay with it until you find something about it that you had not noticed.',
        pauseSec: 10,
      },
      {
        text: 'Another wave may come later, on the stairs or at the sink. You can reach for your sleeve then, too.',
        pauseSec: 5,
      },
      {
        text: 'For now, take in the rest of the room. Notice where the door is, and what time of day it seems to be. There is no hurry to get up.',
        pauseSec: 3,
      },
    ],
  },
  {
    audioAsset: 'lesson_what_holds_you_up',
    segments: [
      {
        text: 'Your body has been through all of this with you. It has answered the door, and signed the forms, and got through the nights. It is more tired than anyone around you knows.',
        pauseSec: 3,
      },
      {
        text: 'We will visit it one part at a time, to find what is holding it up. You can sit or lie down, and your eyes can stay open.',
        pauseSec: 3,
      },
      {
        text: 'If any part hurts, or you would rather leave it alone, listen to the room until the next one. You can stop at any time.',
        pauseSec: 5,
      },
      {
        region: 'feet',
        text: 'We can begin with your feet. Notice if they are warm or cold, and what they are touching.',
        pauseSec: 9,
      },
      {
        region: 'feet',
        text: 'They have nowhere to take you just now. Let them rest where they are, like shoes left by the door.',
        pauseSec: 10,
      },
      {
        region: 'legs',
        text: 'Now come up to your legs. Grief can leave them heavy, or so restless that you wander from room to room.',
        pauseSec: 6,
      },
      {
        region: 'legs',
        text: 'Find the place where they meet the chair or the bed. If you cannot feel much, that is all right too.',
        pauseSec: 11,
      },
      {
        region: 'back',
        text: 'Next, bring your attention to your back. You are carrying things now that two people once shared.',
        pauseSec: 6,
      },
      {
        region: 'back',
        text: 'See if there is something behind you to lean on. If there is, give it a little more of your weight, and feel how it stays put.',
        pauseSec: 12,
      },
      {
        region: 'hands',
        text: 'Now come to your hands. Do they miss another hand, or are they just tired from all there has been to do?',
        pauseSec: 6,
      },
      {
        region: 'hands',
        text: 'If you like, let one of them rest inside the other. Notice which one is warmer.',
        pauseSec: 12,
      },
      {
        region: 'shoulders',
        text: 'From there, come up to your shoulders. They may still be braced, the way they are when the phone rings late.',
        pauseSec: 6,
      },
      {
        region: 'shoulders',
        text: 'Try lifting them a tiny bit, and then let them drop. Wherever they stop is far enough.',
        pauseSec: 10,
      },
      {
        region: 'face',
        text: 'Last of all, notice your face. Perhaps it has been telling people that you are fine.',
        pauseSec: 5,
      },
      {
        region: 'face',
        text: 'It can be off duty for a while. Your jaw can hang a little loose. If you need to cry, there is time for that.',
        pauseSec: 12,
      },
      {
        text: 'Now notice all the places where something is under you. It has been holding you up this whole time, without being asked.',
        pauseSec: 8,
      },
      {
        text: 'When you are ready, move your fingers and turn your attention to the room. Find one thing you can see or hear, and begin from there.',
        pauseSec: 3,
      },
    ],
  },
];
