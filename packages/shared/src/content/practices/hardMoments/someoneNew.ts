import { defineHardMoment } from '../../declarations';

export const SOMEONE_NEW = defineHardMoment({
  id: 'someoneNew',
  lessonId: 'L4',
  title: 'Laughter, desire, someone new',
  summary: 'Answer the guilt the way a good friend would.',
  audioAsset: 'moment_someone_new',
  scene: { artwork: 'FirstBlossom', tint: 'rose' },
  topicIds: ['memoriesAndYears', 'guiltAndAnger'],
  suitableMonths: { from: 9, until: Infinity },
  recognition:
    'You laughed, or missed being touched, or found that you liked someone. Then came the feeling that you had let {partner} down. This can happen after weeks or after years, and it does not commit you to anything.',
  followUp: {
    type: 'journal',
    label: "Write a friend's answer",
    prompt:
      'What did you enjoy, or want? Write what the guilt said about it. Then write what a good friend would say back.',
  },
  loadDetails: () => ({
    searchTerms: `
      dating again, too soon to date, online dating, met someone, new relationship, new man,
      new partner, new boyfriend, attracted to someone, feelings for someone else, crush,
      fall in love again, will i ever love again, remarry, marry again, companion,
      feels like cheating, betraying him, disloyal, guilty for laughing, guilty for being happy,
      guilty for having fun, enjoyed myself, good day, moving on, slept with someone, sex,
      widows fire, see someone else, seeing someone, asked me out, like another man,
      kids dont approve, ok to be happy, smile again, laughed and felt bad,
      dont want anyone else, dating, laughing, happy`,
    segments: [
      {
        text: 'Something in you sat up and took an interest. Maybe you laughed until you had to wipe your eyes. Maybe you wanted to be held, or caught yourself hoping that a certain person would call.',
        pauseSec: 5,
      },
      {
        text: 'And then guilt cleared its throat. What did it say to you?',
        pauseSec: 9,
      },
      {
        text: 'It often says: how could you, or it is too soon, or what will people think. Notice whether the voice is yours, or whether it sounds like someone you know.',
        pauseSec: 8,
      },
      {
        text: 'Now imagine that a friend is sitting across the table. Her partner has died too, and you have seen what she has been through. She is turning her cup round and round, because she has something to confess.',
        pauseSec: 5,
      },
      {
        text: 'At last she tells you, and it is the very same thing that happened to you. Then she looks up to see how you will take it.',
        pauseSec: 6,
      },
      {
        text: 'What does she see in your face?',
        pauseSec: 8,
      },
      {
        text: 'What is the first thing you say to her?',
        pauseSec: 11,
      },
      {
        text: 'Perhaps you tell her that you have missed her laugh. Perhaps you say that skin gets lonely, and that there is no shame in it. Or you just say: tell me more.',
        pauseSec: 5,
      },
      {
        text: 'Now change chairs. You are the one holding the cup. Say those same words again, and put your own name in front.',
        pauseSec: 12,
      },
      {
        text: 'You may not believe them yet. Guilt likes to have the last word, and sadness often comes too. You can enjoy an evening and still cry on the way home.',
        pauseSec: 7,
      },
      {
        text: 'Nothing has to follow from this. You can go slowly, or change your mind, or never want anyone new. You also get to choose who is told, and when.',
        pauseSec: 5,
      },
      {
        text: 'If you like, go back to the good moment, just as it was before the guilt spoke. Have a few seconds of it.',
        pauseSec: 11,
      },
      {
        text: 'Now leave that table, and come back to where you really are. Feel the air on your face. Find a colour that pleases you, and look at it for as long as you like.',
        pauseSec: 4,
      },
    ],
  }),
});
