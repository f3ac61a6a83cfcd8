import { defineHardMoment } from '../../declarations';

export const PARTNERS_JOB = defineHardMoment({
  id: 'partnersJob',
  lessonId: 'L4',
  title: 'A job your partner always did',
  summary: 'Be a beginner at it, and ask for a hand.',
  audioAsset: 'moment_partners_job',
  scene: { artwork: 'ToolboxAndManual', tint: 'rose' },
  topicIds: ['moneyHomeAndWork'],
  suitableMonths: { from: 1, until: Infinity },
  recognition:
    'It might be the car, the cooking, the bills or the spider in the bath. It was always left to {partner}, and now it is left to you. A small job can bring the whole loss with it.',
  followUp: {
    type: 'action',
    label: 'Ask to be shown',
    valueLabel: 'Growth',
    actionText: 'Ask someone to show me one job, slowly, while I write down the steps.',
  },
  loadDetails: () => ({
    searchTerms: `
      he did everything, he always did that, he handled it, dont know how to fix, diy, repairs,
      maintenance, jobs around the house, chores, something broke, broken, boiler, furnace,
      geyser, leak, plumbing, fuse, light bulb, mow the lawn, mower, garden, yard, gutters, snow,
      car trouble, tyre, bins, trash, computer, handyman, tradie, feel useless, helpless,
      never done it before, never paid a bill, he did the cooking, cant cook,
      cant do it all myself, everything falls on me, tap, roof, power cut, load shedding,
      walk the dog, pets`,
    segments: [
      {
        text: 'If you have a tool or a set of instructions in your hand, put it down for now. Give your fingers a shake. If anything about the job is unsafe, step away and call for help first.',
        pauseSec: 5,
      },
      {
        text: 'A woman can get through a whole funeral, and then be undone by a light bulb. That is not silly. This job had a person, and that person has died.',
        pauseSec: 7,
      },
      {
        text: 'Are you sad, or are you furious at being left with it? If there is something you want to say about that, go ahead. It does not have to be polite.',
        pauseSec: 10,
      },
      {
        text: 'Now listen to what you have been calling yourself. Has a word like useless or stupid crept in?',
        pauseSec: 7,
      },
      {
        text: 'Here is another way to tell it. Two people split up the work, and each got good at their own share. While your partner was doing this, you were doing something else.',
        pauseSec: 4,
      },
      {
        text: 'Think of one thing that you can do without even looking.',
        pauseSec: 8,
      },
      {
        text: 'There was a first time for that, and it was probably slow and clumsy. Your partner had a first time at this job, too.',
        pauseSec: 6,
      },
      {
        text: 'Think of the most patient teacher you ever had, or make one up. Picture that person next to you, in no hurry at all. How would they speak to someone on her first day?',
        pauseSec: 11,
      },
      {
        text: 'Borrow that voice, and try these words: I am new at this, and I did not ask to be.',
        pauseSec: 9,
      },
      {
        text: 'A good teacher would give you only the first step. It might be finding the right switch, or taking a picture of the problem. What would yours be?',
        pauseSec: 11,
      },
      {
        text: 'Asking counts as a step. Tell someone: I have never done this, so please show me slowly. Or hand the job to someone else, and never learn it at all.',
        pauseSec: 4,
      },
      {
        text: 'See if a name comes to mind.',
        pauseSec: 8,
      },
      {
        text: 'Now turn your back on the job, and find three things near you that are working perfectly well. You can have another go, or you can have something to drink first.',
        pauseSec: 3,
      },
    ],
  }),
});
