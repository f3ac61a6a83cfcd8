import type { Lesson } from './types';

export const UNHOOKING_LESSON: Lesson = {
  kind: 'lesson',
  id: 'L2',
  order: 2,
  title: 'Unhooking',
  summary: 'Step back a little from "if only" and "what if".',
  topicIds: ['guiltAndAnger'],
  steps: [
    {
      id: 'L2S1',
      lessonId: 'L2',
      order: 1,
      type: 'read',
      title: 'Thoughts that circle',
      sceneId: 'thoughtsThatCircle',
      audioAsset: 'reading_thoughts_that_circle',
      body: `You are washing a plate when it starts. "If only I had known." By the time you look up, the water has gone cold.

After a death, the mind can go over the same ground for months. It hunts for the one thing that would have kept {partner} here. Or it runs ahead, to every bill and every winter you may have to face alone.

When a thought pulls you out of your day like this, we say it has hooked you. You may have tried to argue with it. It always seems to have one more thing to say.

Unhooking is a smaller job than winning that fight. You spot the thought. You call it by its name. Then you turn back to the plate in your hand. The thought may come too, and that is all right.

You don't have to decide if it is true. If it points to a real problem, you can get help with that in daylight.

Stepping back from a thought is not forgetting {partner}. You knew so much more of each other than the part your mind keeps playing.`,
    },
    {
      id: 'L2S2',
      lessonId: 'L2',
      order: 2,
      type: 'audio',
      title: 'That thought again',
      audioAsset: 'lesson_that_thought_again',
      body: 'Three minutes to practise spotting a thought and turning back to your day. Have something plain to hold, like a cup or your sleeve.',
    },
    {
      id: 'L2S3',
      lessonId: 'L2',
      order: 3,
      type: 'unhook',
      title: 'If only',
      body: 'Blame can look a little different once it is outside your head. One line is enough. There is no need to go back over what happened.',
      prompt: 'When your mind blames you, what does it say?',
      exampleThoughts: [
        'I could have done more',
        'If only I had known',
        "I wasn't patient enough",
        'I left too much unsaid',
      ],
    },
    {
      id: 'L2S4',
      lessonId: 'L2',
      order: 4,
      type: 'unhook',
      title: 'What will become of me?',
      body: `Fear hands you all the years ahead at once. Here you can look at one worry by itself.

If it is about debt, losing your home or someone hurting you, please tell a person you trust as well. Those need practical help.`,
      prompt: 'When you think of life without {partner}, which fear keeps coming back?',
      exampleThoughts: [
        "I won't manage on my own",
        'It will always hurt this much',
        'No one will look after me if I get ill',
        'I will forget the little things about us',
      ],
    },
    {
      id: 'L2S5',
      lessonId: 'L2',
      order: 5,
      type: 'journal',
      title: 'When it comes back',
      body: 'The thought is likely to come back, and that does not mean you did this wrong. It may even keep to set times, like supper for one, or just after you turn off the lamp.',
      prompt:
        'When does that thought tend to find you? Next time, what could you turn to, or who could you call?',
    },
  ],
  closing: {
    words:
      'You have looked straight at some of your hardest thoughts, which takes nerve. They will call again. You know their knock now.',
    skill: {
      title: 'Name the thought',
      text: 'Say, "There is that thought again." Then go back to whatever is in your hands.',
    },
    next: {
      text: "Other people's words can hook you just as your own do. The same skill works on them.",
      practiceId: 'hurtfulRemarks',
    },
  },
  loadDetails: () => ({
    searchTerms: `
      unhooking, if only, what ifs, overthinking, ruminating, negative thoughts,
      thoughts going round and round, blame myself, cant stop thinking, mind wont stop,
      going over and over, obsessing`,
  }),
};
