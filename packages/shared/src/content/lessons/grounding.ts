import type { Lesson } from './types';

export const GROUNDING_LESSON: Lesson = {
  kind: 'lesson',
  id: 'L1',
  order: 1,
  title: 'Grounding',
  summary: 'Find something solid to hold when grief floods in.',
  topicIds: ['anxietyAndDepression'],
  steps: [
    {
      id: 'L1S1',
      lessonId: 'L1',
      order: 1,
      type: 'read',
      title: 'When grief floods in',
      sceneId: 'griefFloodsIn',
      audioAsset: 'reading_grief_floods_in',
      body: `You take down two cups. You hear a step outside, and part of you still waits for the key in the door. Then you know, all over again, that {partner} has died.

Grief often comes like this, in waves. Your throat goes tight and your eyes fill. It can happen in the first week or in the tenth year.

On other days it is more like fog. You lose words, or stand in a room and can't think why you came in. Or you feel nothing at all, and wonder what is wrong with you.

Many widows know all of these. They come in no set order, and none of them is a measure of how much you cared.

This lesson is about grounding. That means finding something solid while the feeling is here. It might be the floor, the edge of the sink, or the hum of the fridge.

It won't make the loss any smaller. It may give you something to hold on to.

There is nothing to get right. You can stop at any point, and one step is plenty for today.`,
    },
    {
      id: 'L1S2',
      lessonId: 'L1',
      order: 2,
      type: 'audio',
      title: 'Here, in this room',
      audioAsset: 'lesson_here_in_this_room',
      body: 'Three minutes to find your hands, your feet and the room around you. Your eyes can stay open. You can do this while you cry.',
    },
    {
      id: 'L1S3',
      lessonId: 'L1',
      order: 3,
      type: 'breathing',
      title: 'An easy breath',
      body: `Small, soft breaths are all you need. If you feel dizzy, breathe in your usual way.

If you would rather leave your breath alone, stroke your arm up and down at the same slow pace.`,
    },
    {
      id: 'L1S4',
      lessonId: 'L1',
      order: 4,
      type: 'bodyScan',
      title: 'What holds you up',
      audioAsset: 'lesson_what_holds_you_up',
      body: 'Your body has been through all of this too. Take five minutes with it, from your feet to your face. Skip any part you like.',
    },
  ],
  closing: {
    words:
      'Grief will flood in again, and it will not pick a good moment. But your feet and your hands go everywhere with you, so you will have what you need.',
    skill: {
      title: 'Steady yourself',
      text: 'Press your feet down. Touch something. Name one thing you can see or hear.',
    },
    next: {
      text: 'Try it once on an ordinary day, so that it is there on a bad one. Here it is for when you are out among people.',
      practiceId: 'waveInPublic',
    },
  },
  loadDetails: () => ({
    searchTerms: `
      grounding, ground myself, come back to the present, waves of grief, stages of grief,
      what is grief, how to cope, coping skills, what is normal, am i grieving right,
      grieving process`,
  }),
};
