import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const SHARING_NEWS = defineHardMoment({
  id: 'sharingNews',
  lessonId: 'L5',
  title: 'Wanting to share some news',
  summary: 'Stay a moment with the ache, and give the news somewhere to go.',
  audioAsset: 'moment_sharing_news',
  scene: { artwork: 'TwoCups', tint: 'violet' },
  topicIds: ['beingAlone'],
  suitableMonths: ANY_MONTH,
  recognition:
    'Something happens, and you think, I must tell {partner}. You may have the phone in your hand before you remember. It is often the smallest news that has nowhere else to go.',
  followUp: {
    type: 'journal',
    label: 'Write down the news',
    prompt:
      'What did you want to tell {partner}? Write it just as you would have said it, or simply note what happened.',
  },
  loadDetails: () => ({
    searchTerms: `
      i miss him, miss him so much, missing him, want him back, longing, yearning, pining,
      want to tell him, wish i could tell him, miss talking to him, went to call him,
      picked up the phone, keep texting him, no one to tell, nobody to share things with,
      good news, he is missing everything, he will never meet the new grandchild, graduation,
      my best friend, soulmate, miss my husband, still love him, ache for him, need him,
      wish he was here, would give anything`,
    segments: [
      {
        text: 'For a second, you were going to tell your partner. The words were all lined up. And then you remembered.',
        pauseSec: 6,
      },
      {
        text: 'That reach was made by all the times you did it before. A habit like that can go on for years. It does not mean that you are confused.',
        pauseSec: 4,
      },
      {
        text: 'Most of the time, you hurry past this moment. If you are willing, we will stop in it for a little while. Keep one hand on something firm, so that you have a place to come back to.',
        pauseSec: 6,
      },
      {
        text: 'Where did it land, when you remembered? Some people feel a drop in the stomach, like missing a stair. For others it is in the throat, where the words were.',
        pauseSec: 10,
      },
      {
        text: 'See if that ache can have the space it takes up. You do not need to make it smaller, or to dig for more.',
        pauseSec: 13,
      },
      {
        text: 'If it grows too strong, press down with your hand and look about you. You can stop there for today.',
        pauseSec: 6,
      },
      {
        text: 'And there is still the news itself. Perhaps it is big. Perhaps it is only what the neighbours have done now, which nobody else would see the point of.',
        pauseSec: 4,
      },
      {
        text: 'If you would like to, tell it anyway, aloud or in your head. Start the way you always started. If speaking to your partner does not feel right, just say what happened.',
        pauseSec: 18,
      },
      {
        text: 'You may know just what look you would have got. Or there may be only quiet, where the answer once came. Take a moment with whichever it is.',
        pauseSec: 12,
      },
      {
        text: 'Check on the ache again. Has it shifted, or is it just the same? The news was worth telling either way.',
        pauseSec: 7,
      },
      {
        text: 'Write it down afterwards, if you want it kept somewhere. Or tell another person, even though you will have to explain who everyone is.',
        pauseSec: 4,
      },
      {
        text: 'Now feel the firm thing under your hand. Lift your head, and see what has been going on around you. Find one small thing that has changed since we began.',
        pauseSec: 5,
      },
    ],
  }),
});
