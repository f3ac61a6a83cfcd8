import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const RELIEF = defineHardMoment({
  id: 'relief',
  lessonId: 'L4',
  title: 'Relief, and the guilt after it',
  summary: 'For when the caring was long, or life together was hard.',
  audioAsset: 'moment_relief',
  scene: { artwork: 'ClearingRain', tint: 'rose' },
  topicIds: ['guiltAndAnger', 'circumstances'],
  suitableMonths: ANY_MONTH,
  circumstanceIds: ['longIllness'],
  recognition:
    'Perhaps you cared for {partner} for a long time, or perhaps life together was painful. Now something has stopped, and part of you is relieved. Many people feel this, and few say it aloud. It can come with deep sorrow, or with very little.',
  followUp: {
    type: 'journal',
    label: 'Write what it cost',
    prompt:
      'What did those years cost you? Think of sleep, health, work, friends and plans. You do not have to be fair to anyone here, or add the good parts.',
  },
  loadDetails: () => ({
    searchTerms: `
      feel relieved, relieved he died, guilty for feeling relieved, glad its over,
      glad he is dead, wished he would die, wanted it to end, feel free, freedom, dont miss him,
      didnt love him, unhappy marriage, difficult marriage, bad marriage,
      complicated relationship, he was abusive, abuse, controlling, violent, he hit me,
      mixed feelings, am i a bad person, feel lighter, weight lifted, happier without him,
      life is easier now, glad he isnt suffering, narcissist, relief, relieved`,
    segments: [
      {
        text: 'Here is something that seldom gets said at a funeral. When a person dies, the one who was nearest may feel relief.',
        pauseSec: 5,
      },
      {
        text: 'It can come in small ways. You sleep right through, or you stay out without checking the time. And then, just behind it, comes the guilt.',
        pauseSec: 5,
      },
      {
        text: 'Perhaps you spent years listening for a call from the next room. Perhaps you were listening for what mood would come through the door. Either way, some part of you was always on duty.',
        pauseSec: 6,
      },
      {
        text: 'See if you can find that part now. It might be in your neck, or your jaw, or your stomach. If you would rather not look inward, just notice your hands.',
        pauseSec: 10,
      },
      {
        text: 'When you have been on duty that long, your body notices that it can stop. It does not ask you first.',
        pauseSec: 6,
      },
      {
        text: 'If it is true for you, try saying it here, where no one is listening: part of me is relieved.',
        pauseSec: 10,
      },
      {
        text: 'You may even have wished, some nights, that those years would end. A great many tired people have wished that. You do not have to hold a trial about it today.',
        pauseSec: 7,
      },
      {
        text: 'People may have asked for years how your partner was. Here is a question about you. What did that time cost you?',
        pauseSec: 13,
      },
      {
        text: 'Was it sleep, or friends, or work, or your own opinions? Choose one, and give it its name.',
        pauseSec: 9,
      },
      {
        text: 'Now lay one hand over the other, if that feels all right. Speak as you would to a woman just home from a very long shift: that was hard, and it went on a long time.',
        pauseSec: 11,
      },
      {
        text: 'Some people miss their partner badly, and still do not want those days back. Some do not miss much at all. If those years still frighten you or weigh on you, a doctor or counsellor is someone you can tell.',
        pauseSec: 5,
      },
      {
        text: 'Let your hands come apart. Listen for one sound around you that needs nothing done about it. Leave it to carry on, while you stay sitting down.',
        pauseSec: 3,
      },
    ],
  }),
});
