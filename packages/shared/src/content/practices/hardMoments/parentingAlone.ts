import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const PARENTING_ALONE = defineHardMoment({
  id: 'parentingAlone',
  lessonId: 'L3',
  title: 'Parenting alone',
  summary: 'One honest sentence for your child, and one adult for you.',
  audioAsset: 'moment_parenting_alone',
  scene: { artwork: 'ShelteredSapling', tint: 'amber' },
  topicIds: ['familyAndFriends', 'circumstances'],
  suitableMonths: ANY_MONTH,
  circumstanceIds: ['children'],
  recognition:
    "You have your own grief and your child's, and someone still has to think about dinner. The worries you might have shared with {partner} now stop with you. Whether your children are small or grown, that is a great deal for one person.",
  followUp: {
    type: 'action',
    label: 'Ask one adult',
    valueLabel: 'Family',
    actionText:
      'Ask one adult to take on one thing this week. It could be a meal, a lift or an hour of company.',
  },
  loadDetails: () => ({
    searchTerms: `
      single mum, single parent, solo parent, only parent, lone parent, widowed mother,
      young widow with kids, raising the kids alone, bringing up children on my own,
      cant cope with the kids, shouting at my kids, yelled, snapped at my son, bad mother,
      failing my children, being mum and dad, no break, no time to grieve, childcare,
      strong for the kids, pregnant`,
    segments: [
      {
        text: 'You have a few minutes, even if you are spending them behind the bathroom door. If you get called away, that is all right. Lean on something while you can.',
        pauseSec: 6,
      },
      {
        text: 'For this moment, nobody needs an answer from you. Let your arms go loose.',
        pauseSec: 10,
      },
      {
        text: 'Bring your child to mind. If you have more than one, start with whoever worries you most today. Are they clinging, or slamming doors, or acting as if nothing has happened?',
        pauseSec: 8,
      },
      {
        text: 'You cannot take this away from them, however much you want to. But think of what you would like them to find when they come to you. One word is enough, such as honest, or warm, or steady.',
        pauseSec: 9,
      },
      {
        text: 'Now look for one true sentence that goes with that word. Here is one: I am sad today, and it is not your job to fix it. Here is another: you can ask me anything, and I will say if I do not know.',
        pauseSec: 4,
      },
      {
        text: 'If it has been a bad day, it might be: I am sorry I shouted. Find your own, in words that suit their age.',
        pauseSec: 13,
      },
      {
        text: 'Try it once, quietly. Your voice is allowed to wobble.',
        pauseSec: 8,
      },
      {
        text: 'They may shrug, or ask what there is to eat. Children often take these things in small bites. There can be other talks.',
        pauseSec: 5,
      },
      {
        text: 'Now think about who could take some weight off you. Picture one adult, perhaps a friend, a teacher or another parent.',
        pauseSec: 9,
      },
      {
        text: 'Give that person one job, with a day attached: could you bring dinner on Thursday? Work out what your own message would say.',
        pauseSec: 10,
      },
      {
        text: 'If you are worried about your child, or too worn down to look after them, tell a doctor. If your child talks of wanting to die, get help straight away.',
        pauseSec: 4,
      },
      {
        text: 'Before you go back, feel whatever you are leaning on. Listen to what is going on out there without you. If it can wait, take a few more seconds that are only yours.',
        pauseSec: 4,
      },
    ],
  }),
});
