import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const EMPTY_HOUSE = defineHardMoment({
  id: 'emptyHouse',
  lessonId: 'L1',
  title: 'The empty house',
  summary: 'Something warm to hold, and a voice in the room.',
  audioAsset: 'moment_empty_house',
  scene: { artwork: 'RadioOnShelf', tint: 'teal' },
  topicIds: ['beingAlone'],
  suitableMonths: ANY_MONTH,
  recognition:
    'You shut the door, and nobody calls out. You may still listen for {partner} at the usual time, or take down two cups. Even with other people at home, one set of sounds is missing.',
  followUp: {
    type: 'action',
    label: 'Plan a call',
    valueLabel: 'Friendship',
    actionText: 'Ask someone to phone me this week, at the time of day when home feels most empty.',
  },
  loadDetails: () => ({
    searchTerms: `
      house is so quiet, too quiet, silence is deafening, silent, house feels empty,
      hate coming home, dread going home, coming home to nobody, no one there, home alone,
      empty chair, empty flat, apartment, evenings are the worst, lonely evenings,
      waiting for him to come home, expect him to walk through the door, key in the door,
      cant stand being in the house, rattling around, four walls, dog keeps waiting for him, cat,
      set the table for two, two cups, quiet, silence`,
    segments: [
      {
        text: 'A home has its own kind of quiet when someone is missing from it. You knew the sounds that person made, without ever trying to learn them. Your ears may still be waiting.',
        pauseSec: 5,
      },
      {
        text: 'We will bring two small things into this quiet. The first is warmth.',
        pauseSec: 2,
      },
      {
        text: 'Find something warm to hold. It might be a drink, or a blanket gathered in your lap. You can pause here while you fetch it, or simply tuck your hands under your arms.',
        pauseSec: 12,
      },
      {
        text: 'Settle in whichever spot you mind least. You do not have to face every room at once. This one corner is enough.',
        pauseSec: 6,
      },
      {
        text: 'Wrap your fingers round what you are holding. Notice where the warmth reaches first. It is often the middle of the palm.',
        pauseSec: 10,
      },
      {
        text: 'See how far it travels. Perhaps it gets to your wrists, and perhaps your fingertips are still cold.',
        pauseSec: 10,
      },
      {
        text: 'Your eyes may go to a certain chair, or to the front door. If that hurts, you can say so. There is nothing odd about speaking aloud in your own home.',
        pauseSec: 8,
      },
      {
        text: 'Then come back to your hands. If you like, bring the warmth in against your ribs, and keep it there a while.',
        pauseSec: 12,
      },
      {
        text: 'The second thing is a voice, to take over when this one stops. Think about what you could stand to hear. It might be the radio, a story, or a show about cooking.',
        pauseSec: 7,
      },
      {
        text: 'You would not have to follow it. It can just mutter away in the next room. Or there may be a person whose voice you would like, and you could phone for no reason.',
        pauseSec: 5,
      },
      {
        text: 'Choose one now, so that it is ready.',
        pauseSec: 9,
      },
      {
        text: 'It will not replace the sounds you knew. It is only something to have beside you for the next hour.',
        pauseSec: 5,
      },
      {
        text: 'Look around your corner of the room, and see if it needs more light. Feel the floor under your feet. Then, when you want to, go and switch on that voice.',
        pauseSec: 3,
      },
    ],
  }),
});
