import type { Lesson } from './types';

export const ACTING_ON_VALUES_LESSON: Lesson = {
  kind: 'lesson',
  id: 'L3',
  order: 3,
  title: 'Acting on Your Values',
  summary: 'Find what still matters to you, and do one small thing for it.',
  topicIds: ['memoriesAndYears'],
  steps: [
    {
      id: 'L3S1',
      lessonId: 'L3',
      order: 1,
      type: 'read',
      title: 'Grieving and living',
      sceneId: 'grievingAndLiving',
      audioAsset: 'reading_grieving_and_living',
      body: `In the morning you cry into a coat that still hangs by the door. At noon you put the bins out. Later, something on the radio makes you laugh, and you stop short.

It can feel wrong that all this fits in one day. But it is how most people grieve. They turn towards the loss, then towards daily life, then back again. They need rest from both, too.

When {partner} died, the plans you shared went as well. Even small ones, like what to have for supper. It can be hard to see what a day is for.

This lesson won't ask you to build a new life. It asks what you still care about, even faintly. You might care about being a good friend, or telling the truth, or keeping one plant alive. We call these things your values.

A value can be acted on in a very small way. You answer one message. You water the plant. You don't have to feel like it first.

You can miss {partner} the whole time you are doing it.`,
    },
    {
      id: 'L3S2',
      lessonId: 'L3',
      order: 2,
      type: 'audio',
      title: 'What still matters',
      audioAsset: 'lesson_what_still_matters',
      body: 'Three quiet questions about what you care about. If no answers come today, it is fine just to listen.',
    },
    {
      id: 'L3S3',
      lessonId: 'L3',
      order: 3,
      type: 'values',
      title: 'One small thing',
      body: 'Pick a word or two, or add your own. Then plan one thing that fits. Make it small enough to do after a bad night.',
      prompt: 'What still matters to you, even a little?',
      exampleActions: [
        'Take my morning drink outside',
        'Water the plants',
        'Answer one message',
        'Cook one thing that I like',
      ],
    },
    {
      id: 'L3S4',
      lessonId: 'L3',
      order: 4,
      type: 'journal',
      title: 'Kept, changed, mine',
      body: 'Two people build up a lot of habits. Which side of the bed, what time to eat, how Sundays go. You may hold some of them dear. Others may never have suited you. Nothing has to be settled today.',
      prompt:
        'What do you want to keep from your life with {partner}? What would you like to change? What is just yours?',
    },
    {
      id: 'L3S5',
      lessonId: 'L3',
      order: 5,
      type: 'values',
      title: 'One other person',
      body: 'People say, "Tell me if you need anything." Many of them mean it, and have no idea what to do. Pick a value, then plan one call or one clear request.',
      prompt: 'Who is easy to be with, and what could you ask of them?',
      exampleActions: [
        'Ask a friend to ring me on Sunday evening',
        'Invite a neighbour in for tea',
        'Ask someone to come to the shops with me',
        'Send a text that says "Today is hard"',
      ],
    },
    {
      id: 'L3S6',
      lessonId: 'L3',
      order: 6,
      type: 'journal',
      title: 'How it went',
      body: 'Come to this when you have had a chance to try your small thing. Maybe it helped. Maybe it felt flat, or you came home wanting to tell {partner}. Maybe you never got as far as your shoes. Any of these is worth knowing.',
      prompt:
        'What happened with the small thing you planned? Would you like to keep it, make it smaller, or set it aside?',
    },
  ],
  closing: {
    words:
      'So much was decided without you. What you care about is still yours, and it fits into very small things.',
    skill: {
      title: 'One small thing',
      text: 'Ask what matters to you today. Give it five minutes, whether or not you feel like it.',
    },
    next: {
      text: 'Some days need more of a plan than others. When a hard date is coming, start from what matters to you.',
      practiceId: 'anniversaries',
    },
  },
  loadDetails: () => ({
    searchTerms: `
      purpose, meaning, no purpose, reason to get up, feel lost, no direction, rebuild my life,
      start again, new life, move forward, how to move on, what now, future, goals, motivation,
      hope`,
  }),
};
