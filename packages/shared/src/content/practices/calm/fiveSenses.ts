import { ANY_MONTH, defineCalmPractice } from '../../declarations';

export const FIVE_SENSES = defineCalmPractice({
  id: 'fiveSenses',
  title: 'Five senses',
  summary: 'Steady yourself with what is around you. No focus on breathing.',
  audioAsset: 'calm_five_senses',
  scene: { artwork: 'PearAndTea', tint: 'teal' },
  topicIds: ['anxietyAndDepression', 'earlyDays'],
  suitableMonths: ANY_MONTH,
  loadDetails: () => ({
    searchTerms: `
      calm down, calm me down, need to calm down now, grounding exercise, ground myself, 54321,
      overwhelmed, too much, freaking out, spiralling, panicking, anxious right now, stressed,
      quick exercise, mindfulness, steady, everything is too much, cant cope`,
    segments: [
      {
        text: 'Look straight ahead, and pick one thing. Say what it is, and what colour it is.',
        pauseSec: 5,
      },
      {
        text: 'Now find something darker than that. Then find something lighter.',
        pauseSec: 7,
      },
      {
        text: 'We will go through the senses one by one. If any of them is hard for you, stay with one that is easier.',
        pauseSec: 2,
      },
      {
        text: 'Touch what you are wearing. Rub the cloth between your finger and thumb, and feel how thick it is.',
        pauseSec: 6,
      },
      {
        text: 'Now reach for something hard, like a wall or a table. Is it warmer or cooler than your hand?',
        pauseSec: 7,
      },
      {
        text: 'Next, listen for the loudest sound around you.',
        pauseSec: 5,
      },
      {
        text: 'See if there is a smaller sound behind it.',
        pauseSec: 7,
      },
      {
        text: 'Notice whether there is any smell here. There may be soap on your hands, or there may be nothing at all.',
        pauseSec: 6,
      },
      {
        text: 'Notice any taste in your mouth. If you have a drink nearby, take a sip.',
        pauseSec: 7,
      },
      {
        text: 'You may still feel shaken, and you have not done it wrong. Go back to the sense that was easiest, and find one more thing.',
        pauseSec: 7,
      },
      {
        text: 'Now return to the very first thing you picked. Take in the room around it, and the floor under you. You can go round again, or tap Help now if you need a person.',
        pauseSec: 2,
      },
    ],
  }),
});
