import type { Lesson } from './types';

export const BEING_KIND_LESSON: Lesson = {
  kind: 'lesson',
  id: 'L4',
  order: 4,
  title: 'Being Kind',
  summary: 'Answer guilt and harsh words the way a good friend would.',
  topicIds: ['guiltAndAnger'],
  steps: [
    {
      id: 'L4S1',
      lessonId: 'L4',
      order: 1,
      type: 'read',
      title: 'The harsh voice',
      sceneId: 'harshVoice',
      audioAsset: 'reading_harsh_voice',
      body: `There may be a voice in you that keeps a list. It has the time you snapped, and the call you didn't make. It says you cry too much. The next day it says you don't cry enough.

That voice has one thing you didn't have. It knows how things turned out. Looking back, a few moments seem lit up like signs. At the time they were mixed in with the shopping, the washing and a hundred other cares.

You may have real regrets as well. Two people can't share a life without some. You can be sorry about a thing and still need gentle care.

And you may feel relief. Perhaps the illness was long, and you had not slept through a night in years. Perhaps life with {partner} was hard. Relief is common, though few widows say it out loud. It can sit right next to love, or anger, or both.

You don't have to prove the voice wrong, or forgive anyone. This lesson just adds a second voice. It is the one you would have for a friend who came to your door feeling like this.`,
    },
    {
      id: 'L4S2',
      lessonId: 'L4',
      order: 2,
      type: 'audio',
      title: 'A little warmth',
      audioAsset: 'lesson_a_little_warmth',
      body: "Four minutes of being spoken to kindly. Bring a blanket or a warm drink if you like. You don't have to feel that you have earned it.",
    },
    {
      id: 'L4S3',
      lessonId: 'L4',
      order: 3,
      type: 'journal',
      title: 'As you would to a friend',
      body: "Picture a friend at your kitchen table. Her partner has died, and she is as hard on herself as you can be. You wouldn't lie to her. But you would be fair, and you would bring up the parts she leaves out.",
      prompt:
        'Write down one harsh thing you say to yourself. If a friend said it about herself, what would you tell her?',
    },
    {
      id: 'L4S4',
      lessonId: 'L4',
      order: 4,
      type: 'read',
      title: 'Enough for today',
      sceneId: 'enoughForToday',
      audioAsset: 'reading_enough_for_today',
      body: `Maybe {partner} was the one who saw when you were tired. Or maybe you did all the looking after, and lost the habit of asking what you need.

Either way, grief is hard work for a body. Some days, kindness is as plain as a slice of toast.

Cooking for one can feel pointless. Soup from a tin counts, and so does eating it on the sofa, away from the empty chair. Have a glass of water while the kettle boils.

If you can't sleep, lying somewhere warm is still rest.

Your own health may have gone to the bottom of the pile. Is there a check-up you put off, or a pain you haven't told anyone about? You could book that one visit. Tell the doctor that {partner} has died.

When someone offers a lift or a meal, try saying yes. You don't have to tidy up first, or be good company.

Tonight there will be jobs left undone. Most of them will keep. You could say it out loud as you turn off the light. "That is enough for today."`,
    },
    {
      id: 'L4S5',
      lessonId: 'L4',
      order: 5,
      type: 'journal',
      title: 'Things unsaid',
      body: `There is often more to say. It could be thank you, or sorry, or how could you leave me with all this. It could just be the news from next door.

A letter comforts some people and upsets others. You can mark this step complete without writing a word.`,
      prompt: 'What would you like to say to {partner} today?',
    },
    {
      id: 'L4S6',
      lessonId: 'L4',
      order: 6,
      type: 'values',
      title: 'Kindness in both directions',
      body: 'You may miss having someone to do small things for. Or you may have given all you had. Pick a value, then plan one kind act. It counts just as much if it is for you.',
      prompt: 'Who could do with a little kindness this week?',
      exampleActions: [
        'Warm the bed before I get in',
        'Buy the fruit that only I like',
        'Say no to one thing I am dreading',
        'Thank someone who kept in touch',
      ],
    },
  ],
  closing: {
    words:
      'The harsh voice has had years of practice, and the kind one has only just begun. It will sound stiff for a while. Keep giving it a turn.',
    skill: {
      title: 'Answer as a friend',
      text: 'When you catch yourself being harsh, ask what you would tell a friend. Say that, with your own name in front.',
    },
    next: {
      text: 'Guilt can be loudest just after a good moment. Here is a way to answer it, for whenever you need one.',
      practiceId: 'someoneNew',
    },
  },
  loadDetails: () => ({
    searchTerms: `
      be kind to myself, self compassion, self care, hard on myself, beating myself up, guilt,
      feel guilty, survivor guilt, should have been me, regrets, bad wife,
      wasnt a good enough wife, lost my patience with him, took him for granted, failure,
      forgive myself, wish i had been kinder, nicer to him, shouted at him, nagged him,
      was horrible to him, things i said, we argued, guilty for being alive, wish it had been me`,
  }),
};
