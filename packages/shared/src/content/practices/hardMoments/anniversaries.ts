import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const ANNIVERSARIES = defineHardMoment({
  id: 'anniversaries',
  lessonId: 'L3',
  title: 'Anniversaries and holidays',
  summary: 'Make a loose plan for the day, with a way out.',
  audioAsset: 'moment_anniversaries',
  scene: { artwork: 'MarkedCalendar', tint: 'amber' },
  topicIds: ['memoriesAndYears'],
  suitableMonths: ANY_MONTH,
  recognition:
    'Some dates can be felt weeks away: a birthday, a holiday, the day {partner} died. It can be so in the first year or the twentieth, long after other people stop marking it. There is no right way to spend the day.',
  followUp: {
    type: 'action',
    label: 'Plan some company',
    valueLabel: 'Friendship',
    actionText:
      'Tell one person about the date. Ask them to keep some time free, and say that I may cancel.',
  },
  loadDetails: () => ({
    searchTerms: `
      anniversary of his death, wedding anniversary, first anniversary, one year since he died,
      year coming up, his birthday, my birthday, first christmas without him, xmas, thanksgiving,
      new years eve, easter, valentines day, mothers day, fathers day, diwali, eid, hanukkah,
      passover, holi, karva chauth, barsi, yahrzeit, months mind, matariki, festival,
      festive season, special days, special occasions, dreading the date, all the firsts,
      how to mark the day, holidays, death anniversary, deathiversary, would have been,
      day he died is coming up, bank holiday, long weekend, shraddh, ramadan, christmas,
      anniversary, birthday`,
    segments: [
      {
        text: 'There is a date on your mind, still to come or already here. Sometimes the weather or the light tells you, before the calendar does.',
        pauseSec: 5,
      },
      {
        text: 'To most people it is just a day, or even a happy one. You know what else it is. Say to yourself what this date is, for you.',
        pauseSec: 10,
      },
      {
        text: 'Other people will have ideas about how you are to spend it. Put those to one side for a moment, along with whatever you have done before.',
        pauseSec: 4,
      },
      {
        text: 'What would you like the day to have in it? It could be remembering, or company, or being out of doors. It could be as plain a day as you can make it.',
        pauseSec: 13,
      },
      {
        text: "Think of one small thing that would fit. Some people cook a certain meal, or say their partner's name to a friend. Some go somewhere that holds no memories at all.",
        pauseSec: 13,
      },
      {
        text: 'That can be the whole event. The other hours can be filled with toast and laundry.',
        pauseSec: 6,
      },
      {
        text: 'Now think about which part of the day will be hardest. Is it waking up, or a mealtime, or the evening?',
        pauseSec: 10,
      },
      {
        text: 'Who could you bear to have near you then, in person or on the phone? If nobody comes to mind, think of a place where there would be people about.',
        pauseSec: 12,
      },
      {
        text: 'People forget dates, so they will need telling. Here is one way: that day is a hard one for me, and I would like some company. Then add: I might cancel, even on the morning.',
        pauseSec: 5,
      },
      {
        text: 'Try saying it for yourself: I am allowed to change my mind.',
        pauseSec: 8,
      },
      {
        text: 'The day can hurt more than you expect, or pass with hardly any feeling. Neither one is a measure of your life together.',
        pauseSec: 6,
      },
      {
        text: 'That is enough planning. Leave that day where it is, and find out what the weather is doing on this one. This hour is the only one you are in.',
        pauseSec: 3,
      },
    ],
  }),
});
