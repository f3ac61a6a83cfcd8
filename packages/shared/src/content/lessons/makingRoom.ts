import type { Lesson } from './types';

export const MAKING_ROOM_LESSON: Lesson = {
  kind: 'lesson',
  id: 'L5',
  order: 5,
  title: 'Making Room',
  summary: 'Let sadness, anger or fear be here, a little at a time.',
  topicIds: ['guiltAndAnger'],
  steps: [
    {
      id: 'L5S1',
      lessonId: 'L5',
      order: 1,
      type: 'read',
      title: 'A little at a time',
      sceneId: 'littleAtATime',
      audioAsset: 'reading_little_at_a_time',
      nextIds: ['notEased'],
      body: `Perhaps there is a drawer you don't open, or a song you switch off. Perhaps you stay up late, so as not to see the other side of the bed.

That makes sense. Many widows fear that if they once start to cry, they will never stop. And some days, keeping busy is just what you need.

But holding a door shut all day is tiring. Making room means opening it a crack, at a time you choose. You let one feeling be there for a short while. You don't have to like it, or work out what it means.

We will never ask you to go back over how {partner} died. This is only about what you feel now. If you feel numb, you can start there.

If it gets to be too much, stop. Press your feet down, and name one thing you can see or hear. Knowing when to stop is part of the skill.

Some signs in your body must not wait. Call your emergency number for chest pain, fainting or a real struggle to breathe. Do the same for a drooping face, sudden weakness or slurred speech.`,
    },
    {
      id: 'L5S2',
      lessonId: 'L5',
      order: 2,
      type: 'makingRoom',
      title: 'Start small',
      audioAsset: 'lesson_start_small',
      body: 'Choose one of the smaller feelings from today, like the pang of buying less milk. We will stay with it for a short while, then come back to the room.',
    },
    {
      id: 'L5S3',
      lessonId: 'L5',
      order: 3,
      type: 'journal',
      title: 'Both can be true',
      body: 'You can miss {partner} and be furious. You can dread the quiet and like having the bed to yourself. Neither feeling has to win. If you feel nothing much, write about that.',
      prompt: 'What two things are both true for you today? Try "I feel... and I also feel..."',
    },
    {
      id: 'L5S4',
      lessonId: 'L5',
      order: 4,
      type: 'makingRoom',
      title: 'A heavier feeling',
      audioAsset: 'lesson_a_heavier_feeling',
      body: 'For five minutes we go back and forth between a feeling and something solid. Pick a time when you can rest afterwards. If today is already too much, this will keep.',
    },
    {
      id: 'L5S5',
      lessonId: 'L5',
      order: 5,
      type: 'audio',
      title: 'Time off from grief',
      audioAsset: 'lesson_time_off_from_grief',
      body: 'No one can grieve every minute. Here are three minutes for rest, and for something you might even enjoy.',
    },
    {
      id: 'L5S6',
      lessonId: 'L5',
      order: 6,
      type: 'read',
      title: 'When to see a doctor',
      sceneId: 'moreHelp',
      audioAsset: 'reading_more_help',
      nextIds: ['doctorNote', 'askingADoctor', 'prolongedGrief'],
      body: `A birthday can knock you flat, years on. You may think you hear {partner} in the next room. Both are common in grief.

Some things need more than an app can give. Please see a doctor if you can't eat, can't sleep, or can't care for those who rely on you. Go if you are leaning on drink or pills. Go if the death keeps coming back as though it were happening now, or if you feel hopeless. It is never too soon.

After six months to a year, longing may still stop you on most days. If that goes beyond what is usual in your faith or culture, ask a doctor about prolonged grief. There is a kind of talking therapy made just for this.

You don't need the right words. Start with, "My partner died, and I am not coping." Then tell them what yesterday was like.

If you have thoughts of ending your life, please tell someone today. You can tap Help now to find a crisis line. If you might act on those thoughts, call your emergency number.`,
    },
    {
      id: 'L5S7',
      lessonId: 'L5',
      order: 7,
      type: 'journal',
      title: 'For the next hard day',
      body: 'The lessons end here, and no one expects your grief to. On a hard day it can be tough to think what helps. Leave yourself a note, the kind you would leave for someone you love.',
      prompt:
        'Write a note for your next hard day. What can you try first? Who can you call? What will you need to hear?',
    },
  ],
  closing: {
    words:
      'You let a feeling come near, and you came back from it. Resting was part of that. You get to choose when, and for how long.',
    skill: {
      title: 'A little at a time',
      text: 'Name the feeling. Stay with it for a few breaths. Then go back to something solid.',
    },
    next: {
      text: 'Nothing here has to be finished. Any step can be done again, and it will be different each time. This is for the small, daily kind of missing.',
      practiceId: 'sharingNews',
    },
  },
  loadDetails: () => ({
    searchTerms: `
      sadness, feelings, emotions, avoiding my feelings, keeping busy, pushing it down,
      mood swings, up and down, rollercoaster, acceptance, break from grief, making room`,
  }),
};
