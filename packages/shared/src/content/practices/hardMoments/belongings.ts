import { defineHardMoment } from '../../declarations';

export const BELONGINGS = defineHardMoment({
  id: 'belongings',
  lessonId: 'L3',
  title: 'Belongings and the ring',
  summary: 'One thing at a time: keep it, give it or decide later.',
  audioAsset: 'moment_belongings',
  scene: { artwork: 'CoatAndRing', tint: 'amber' },
  topicIds: ['memoriesAndYears'],
  suitableMonths: { from: 2, until: Infinity },
  recognition:
    'The shoes are still by the door, or they went in the first week and now you wonder. A ring, a phone or a note that {partner} wrote can be too hard to look at and too hard to move. What you keep is no measure of what you felt.',
  followUp: {
    type: 'journal',
    label: 'Write its story',
    prompt:
      'Choose one thing that makes you think of {partner}, whether you still have it or not. What do you know about it that no one else would?',
  },
  loadDetails: () => ({
    searchTerms: `
      his clothes, his things, his stuff, what to do with his clothes, clearing out,
      sorting through, wardrobe, closet, shed, garage, shoes, coat, toothbrush, possessions,
      get rid of, throw away, give away, donate, charity shop, op shop, goodwill, thrift store,
      declutter, cant part with, wedding ring, take off my ring, still wear my ring,
      wedding band, jewellery, mangalsutra, keepsake, sleep with his shirt, wear his jumper,
      sweater, pillow, smells of him, cant wash the sheets, his tools, his car, his chair,
      his room, left everything as it was, clothes, his side of the wardrobe,
      cant go in the bedroom, ring`,
    segments: [
      {
        text: "Choose just one thing. Let it be something of your partner's, or something from your life together. It does not need to be the hardest one.",
        pauseSec: 9,
      },
      {
        text: 'You can hold it, or set it in front of you, or only think of it. If it is a ring, it can stay right where it is.',
        pauseSec: 5,
      },
      {
        text: 'Begin with what a stranger would notice. How heavy is it? Where is it worn, or scratched, or faded?',
        pauseSec: 11,
      },
      {
        text: 'Now there is the part that a stranger would miss. You know where it has been. Let a little of that come to mind, whether it is sweet or sore.',
        pauseSec: 13,
      },
      {
        text: 'If that is a lot, put the thing down, and feel your feet on the floor.',
        pauseSec: 6,
      },
      {
        text: 'There are three things that can happen to it. We will try each one, only in thought, and you can see how it sits with you.',
        pauseSec: 3,
      },
      {
        text: 'First, suppose you keep it. Where would it go? It could be worn, or out on a shelf, or at the back of a drawer.',
        pauseSec: 11,
      },
      {
        text: 'Next, suppose you give it away. It might go to someone you know, or to someone who simply needs one. Notice whether your hands tighten or ease.',
        pauseSec: 11,
      },
      {
        text: 'Last, suppose you decide later. It goes back where it was, and nothing changes today. People leave things that way for years, and that is a real choice too.',
        pauseSec: 9,
      },
      {
        text: 'Did one of the three feel more like you? If you cannot tell, then later is your answer for now.',
        pauseSec: 7,
      },
      {
        text: 'If you have to clear a place in a hurry, you might keep one box for all you are unsure of. And a ring can come off on Monday and go back on by Friday. It is not an announcement.',
        pauseSec: 5,
      },
      {
        text: 'Set the thing down now, or leave it where it is. Touch something else nearby, something with no story at all. A spoon will do, or a light switch.',
        pauseSec: 3,
      },
    ],
  }),
});
