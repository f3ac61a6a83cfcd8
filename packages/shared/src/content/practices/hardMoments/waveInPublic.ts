import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const WAVE_IN_PUBLIC = defineHardMoment({
  id: 'waveInPublic',
  lessonId: 'L1',
  title: 'A wave of grief in public',
  summary: 'Find your feet without anyone knowing, then stay or leave.',
  audioAsset: 'moment_wave_in_public',
  scene: { artwork: 'QuietStreet', tint: 'teal' },
  topicIds: ['anxietyAndDepression', 'earlyDays'],
  suitableMonths: ANY_MONTH,
  recognition:
    'A song comes on in a shop, or a stranger has the same coat as {partner}. Sometimes there is no reason at all. Now you have the grief to deal with, and the people around you too.',
  followUp: {
    type: 'action',
    label: 'Plan for next time',
    valueLabel: 'Courage',
    actionText:
      'Pick one line to say when I need to step out, such as "I need some air. I\'ll be back."',
  },
  loadDetails: () => ({
    searchTerms: `
      crying in public, broke down in the supermarket, burst into tears in the shop,
      grocery store, shopping, tesco, walmart, woolies, mall, on the bus, on the train,
      crying in the car, crying at work, in church, meltdown, lost it in front of everyone,
      embarrassed, our song came on, music sets me off, triggered, triggers, grief attack,
      ambush, hit me out of nowhere, comes in waves, hold it together, cried at the checkout,
      queue, restaurant, cry in front of people`,
    segments: [
      {
        text: 'Press your heels down into your shoes. Nobody can see you doing it. Keep pressing, a little harder than you need to.',
        pauseSec: 6,
      },
      {
        text: 'Now ease off. Then press again, and feel how solid the ground is.',
        pauseSec: 7,
      },
      {
        text: 'Grief has caught you out among people. You do not have to speak, or shut your eyes, or fix your face. If you are driving, pull over before you go on.',
        pauseSec: 4,
      },
      {
        text: 'Find something to hold. A bag will do, or your keys, or the edge of your sleeve. Run your thumb along it until you come to a seam or a ridge.',
        pauseSec: 9,
      },
      {
        text: 'Give your eyes somewhere dull to go. Pick a sign, a tile or a patch of wall. Follow its outline all the way round.',
        pauseSec: 10,
      },
      {
        text: 'Your throat may be tight, and your face may be hot. If you are crying, you are doing nothing wrong. People have cried in every kind of shop, and on every kind of bus.',
        pauseSec: 5,
      },
      {
        text: 'Go back to your heels. Press the left one, and then the right. Carry on like that, as if you were walking very slowly without going anywhere.',
        pauseSec: 12,
      },
      {
        text: 'If someone asks, you can say that you just need a moment. You do not owe them the story. But if you feel faint or your chest hurts, ask them to call for emergency help.',
        pauseSec: 5,
      },
      {
        text: 'Now there is one small choice to make, which is whether to stay or to leave. Find the way out first, so that you know where it is.',
        pauseSec: 8,
      },
      {
        text: 'If you want to stay, pick the one thing you most need to do here. The others can be dropped.',
        pauseSec: 7,
      },
      {
        text: 'If you want to leave, you can go in the middle of things. A basket can be put down. A message can be sent later.',
        pauseSec: 5,
      },
      {
        text: 'Take a moment to see which way you lean.',
        pauseSec: 10,
      },
      {
        text: 'Lift your eyes a little, and take in the place around you. Notice where the light comes from, and where you could sit down. When you are ready to move, start with one foot.',
        pauseSec: 3,
      },
    ],
  }),
});
