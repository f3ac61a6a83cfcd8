import { ANY_MONTH, defineCalmPractice } from '../../declarations';

export const SHORT_BODY_SCAN = defineCalmPractice({
  id: 'shortBodyScan',
  title: 'Short body scan',
  summary: 'From your feet to your face in a few minutes.',
  audioAsset: 'calm_short_body_scan',
  scene: { artwork: 'FeetUp', tint: 'teal' },
  topicIds: ['anxietyAndDepression', 'sleepAndHealth'],
  suitableMonths: ANY_MONTH,
  loadDetails: () => ({
    searchTerms: `
      relax, relaxation, cant relax, tense, tension, tight shoulders, clenched jaw, wound up,
      stress, meditation, meditate, mindfulness, unwind, calm down, body scan`,
    segments: [
      {
        text: 'Stay just as you are, with your eyes open if you like. We will visit six places in your body. You can skip any of them.',
        pauseSec: 2,
      },
      {
        text: 'Start down at your feet. Curl your toes, and then spread them out. Notice what they are touching.',
        pauseSec: 8,
        region: 'feet',
      },
      {
        text: 'Come up into your legs. Tighten them a little, as if you were about to stand. Then let them be heavy.',
        pauseSec: 8,
        region: 'legs',
      },
      {
        text: 'Now find your back. If there is something behind you, lean into it, and let it do some of the work.',
        pauseSec: 8,
        region: 'back',
      },
      {
        text: 'Notice what your hands are doing. They may be gripping, or shaking, or still.',
        pauseSec: 4,
        region: 'hands',
      },
      {
        text: 'Squeeze them gently shut, and open them one finger at a time.',
        pauseSec: 7,
        region: 'hands',
      },
      {
        text: 'Go up to your shoulders. If it does not hurt, lift them a little way. Let them come down by their own weight.',
        pauseSec: 8,
        region: 'shoulders',
      },
      {
        text: 'Last of all, come to your face. Let your teeth part slightly. You do not have to look all right for anyone just now.',
        pauseSec: 8,
        region: 'face',
      },
      {
        text: 'Some places may have eased, and some may be tight or numb. You can leave them as they are.',
        pauseSec: 4,
      },
      {
        text: 'Now turn your head, and take in the room. Find one thing you can see, and one sound you can hear. Move again when you are ready.',
        pauseSec: 3,
      },
    ],
  }),
});
