import { defineHardMoment } from '../../declarations';

export const YEARS_LATER = defineHardMoment({
  id: 'yearsLater',
  lessonId: 'L5',
  title: 'Grief is back, years later',
  summary: 'Give it two minutes, then take a rest.',
  audioAsset: 'moment_years_later',
  scene: { artwork: 'AutumnReflection', tint: 'violet' },
  topicIds: ['memoriesAndYears'],
  suitableMonths: { from: 24, until: Infinity },
  recognition:
    'You have built whole days and years since {partner} died, and now it feels like last week. The people around you may have stopped asking, or may never have known you then. Grief often comes back like this. It does not undo the life you have made.',
  followUp: {
    type: 'lesson',
    label: 'Open Making Room',
    lessonId: 'L5',
  },
  loadDetails: () => ({
    searchTerms: `
      grief came back, hit me again, years on, years ago, after all these years, three years,
      five years, still miss him, still hurts, still crying after years, thought i was over it,
      thought i was doing better, back to square one, setback, going backwards, relapse,
      delayed grief, feels like yesterday, long time ago`,
    segments: [
      {
        text: 'It has been a long time, and here it is again. It can come with a smell, or a wedding, or a birthday your partner never reached. Often it gives no reason.',
        pauseSec: 5,
      },
      {
        text: 'Perhaps you thought you were past days like this. But there keep being new things for your partner to miss, and so there can be new things to grieve. All that you have done since then still stands.',
        pauseSec: 5,
      },
      {
        text: 'We will give it about two minutes, and then we will stop. You do not have to watch the time. Put your feet where you can feel them, and go back to them whenever you want.',
        pauseSec: 5,
      },
      {
        text: 'The two minutes start here. Let the feeling come as near as you can manage, with your eyes open or shut.',
        pauseSec: 11,
      },
      {
        text: 'Notice where it sits in your body. You know the way there by now.',
        pauseSec: 12,
      },
      {
        text: 'Is it just as it always was, or has it changed with the years? You are not quite the same woman who first met it.',
        pauseSec: 13,
      },
      {
        text: 'See what it is about today. Is it your partner, or the person you were then? Is it the years you thought you would have?',
        pauseSec: 15,
      },
      {
        text: 'If you cry, there is time for that. If nothing much comes, you can simply sit.',
        pauseSec: 15,
      },
      {
        text: 'There is a little longer to go. You might say to the feeling, I know you, and you can sit here with me.',
        pauseSec: 12,
      },
      {
        text: 'That is about two minutes. Press your feet down, and straighten your back. Roll your shoulders, as you would after a long drive.',
        pauseSec: 7,
      },
      {
        text: 'The feeling may not have finished, but you can stop attending to it. Think of something easy to do next, just for a rest.',
        pauseSec: 6,
      },
      {
        text: 'You can still tell someone that today was hard, however long it has been. And if grief is taking over most of your days, it is not too late to see a doctor.',
        pauseSec: 4,
      },
      {
        text: 'Now find something near you that has come into your life lately. Pick it up if you can, and remember how you came by it.',
        pauseSec: 3,
      },
    ],
  }),
});
