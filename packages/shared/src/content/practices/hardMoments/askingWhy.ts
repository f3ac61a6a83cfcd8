import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const ASKING_WHY = defineHardMoment({
  id: 'askingWhy',
  lessonId: 'L2',
  title: 'Asking why',
  summary: 'For the question that will not stop after a suicide or sudden death.',
  audioAsset: 'moment_asking_why',
  scene: { artwork: 'HeronInMist', tint: 'sky' },
  topicIds: ['guiltAndAnger', 'circumstances'],
  suitableMonths: ANY_MONTH,
  circumstanceIds: ['suicide', 'suddenDeath'],
  contentWarning:
    'This speaks of suicide and sudden death. It gives no details of how anyone died. You can skip it, or stop at any time.',
  recognition:
    'After a suicide or a sudden death, the mind can search the same days over and over. You may have questions that only {partner} could answer, while other people look to you to explain. Anger, shame and longing can all come in the same hour. You can take a break from the search without giving up the question.',
  followUp: {
    type: 'action',
    label: 'Plan to find support',
    valueLabel: 'Health',
    actionText: 'Call a doctor or a helpline. Ask what support there is after this kind of death.',
  },
  loadDetails: () => ({
    searchTerms: `
      why did he do it, why did he die, why him, why did this happen, need answers, no answers,
      will never know, dont understand, makes no sense, unanswered questions, left no note,
      he killed himself, he took his own life, he ended his life, died by suicide,
      missed the signs, could i have stopped him, why didnt he tell me, wasnt i enough,
      going over and over it`,
    segments: [
      {
        text: 'This practice speaks about suicide and sudden death, with no details. Your eyes can stay open, and you can stop at any point. Begin by laying one hand on something solid.',
        pauseSec: 5,
      },
      {
        text: 'Your partner died, and you have been left asking why. Of course you ask. It is tiring work, and it never lets you clock off.',
        pauseSec: 6,
      },
      {
        text: 'You will not be handed a neat answer here. A sudden death can leave gaps that no report fills. When it is suicide, there is no single cause, and much may have been out of sight.',
        pauseSec: 8,
      },
      {
        text: 'For now, leave the details where they are, and listen only to the question. What words does it come in today?',
        pauseSec: 8,
      },
      {
        text: 'Try saying this, aloud or to yourself: here is the why question again.',
        pauseSec: 8,
      },
      {
        text: 'It brings others along, the ones that begin with what if, or if only. You can name those the same way: here is my mind, searching again.',
        pauseSec: 9,
      },
      {
        text: 'There will be a pull to go back and check one more time. While it pulls, find out what is under your hand. Is it rough or smooth, and where is its edge?',
        pauseSec: 11,
      },
      {
        text: 'For those few seconds, you were not searching. The question will keep, and you can pick it up again whenever you choose. A break does not mean you have stopped caring.',
        pauseSec: 7,
      },
      {
        text: 'Other people will ask you why, perhaps even children. You are allowed to say: I do not know, and I wonder too.',
        pauseSec: 10,
      },
      {
        text: 'Name the question once more, and then press down with each finger in turn.',
        pauseSec: 10,
      },
      {
        text: 'There are groups and counsellors for people who have been through this kind of death. You would not shock them. A doctor can help you find one, for you or for your family.',
        pauseSec: 4,
      },
      {
        text: 'Now lift your hand, and look for where the light is coming from. If you have thoughts of ending your own life, please tell someone straight away. The Help now button has crisis and emergency numbers, and you can call just as you are.',
        pauseSec: 3,
      },
    ],
  }),
});
