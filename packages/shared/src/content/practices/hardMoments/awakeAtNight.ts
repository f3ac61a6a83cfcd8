import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const AWAKE_AT_NIGHT = defineHardMoment({
  id: 'awakeAtNight',
  lessonId: 'L1',
  title: 'Awake at 3 a.m.',
  summary: 'A lamp, the bed beneath you and three sounds.',
  audioAsset: 'moment_awake_at_night',
  scene: { artwork: 'BedsideLamp', tint: 'teal', isAlwaysDusk: true },
  topicIds: ['sleepAndHealth'],
  suitableMonths: ANY_MONTH,
  recognition:
    'At this hour there is nothing to keep you busy, and every thought is louder. Perhaps you woke and had to remember all over again that {partner} has died. Perhaps you have not slept at all. You do not have to work anything out before morning.',
  followUp: {
    type: 'journal',
    label: 'Leave a note for morning',
    prompt:
      'What is keeping you awake? Put it here in a few words. You can look at it in daylight, or not at all.',
  },
  loadDetails: () => ({
    searchTerms: `
      cant sleep, cant get back to sleep, wake up at 3 am, middle of the night, small hours,
      early hours, wide awake, lying awake, keep waking up, up all night, insomnia, sleepless,
      scared at night, night panic, nights are the worst, mind racing at night,
      brain wont switch off, tossing and turning, wake up and remember, waking too early,
      wake up and he is not there, reach for him in bed, dread the nights, hate nights, no sleep`,
    segments: [
      {
        text: 'It is the middle of the night, and you are awake. If there is a lamp within reach, you could switch it on.',
        pauseSec: 6,
      },
      {
        text: 'First, a word about your body. If you have chest pain, severe trouble breathing or fainting, please call your emergency number, even at this hour. Do the same for a drooping face, sudden weakness or slurred speech.',
        pauseSec: 4,
      },
      {
        text: 'Now give your eyes a moment to find the room. There are the walls, and there is the door.',
        pauseSec: 6,
      },
      {
        text: 'You may have woken with a jolt, or you may have been lying here for hours. Either way, it is a lonely time to be up.',
        pauseSec: 4,
      },
      {
        text: 'Slide one hand out flat beside you, on whichever side is easier. Press down a little, and feel the mattress push back. If you are in a chair tonight, press the seat.',
        pauseSec: 8,
      },
      {
        text: 'It has your hips as well, and your back. Find the spot where you are heaviest.',
        pauseSec: 9,
      },
      {
        text: 'Next we will look for three sounds. If hearing is hard, find three things to touch instead. Start with the nearest, which might be your own fingers on the sheet.',
        pauseSec: 10,
      },
      {
        text: 'Now find a second, a little further off. It could be a clock, or a pipe, or the hum of the fridge.',
        pauseSec: 11,
      },
      {
        text: 'The third may take some waiting for. Try beyond the walls.',
        pauseSec: 12,
      },
      {
        text: 'While you waited, your thoughts may have started up again. At night they all claim to be urgent. You could tell them that you will look at this when it is light.',
        pauseSec: 6,
      },
      {
        text: 'Then go round your three once more, from the furthest to the nearest.',
        pauseSec: 12,
      },
      {
        text: 'You might stay where you are, or sit somewhere else with a blanket. If the night feels like more than you can bear, the Help now button has numbers to call. You would not be waking anyone.',
        pauseSec: 4,
      },
      {
        text: 'Here is your hand, and the cloth under it. Here is the room around you. The lamp can stay on for as long as you like.',
        pauseSec: 3,
      },
    ],
  }),
});
