import { defineHardMoment } from '../../declarations';

export const LEFT_OUT = defineHardMoment({
  id: 'leftOut',
  lessonId: 'L3',
  title: 'Left out or overlooked',
  summary: 'When people forget you, or do not see you as a widow.',
  audioAsset: 'moment_left_out',
  scene: { artwork: 'BirdsOnBranch', tint: 'amber' },
  topicIds: ['beingAlone', 'familyAndFriends'],
  suitableMonths: { from: 2, until: Infinity },
  recognition:
    'The invitations thin out, or the table is set for couples. Or people never saw what you and {partner} were to each other. Perhaps you were not married, had parted, or were not accepted. Being passed over is a second hurt on top of the first.',
  followUp: {
    type: 'action',
    label: 'Plan to get in touch',
    valueLabel: 'Friendship',
    actionText: 'Send a few words to one person who understands. Or look for a group of widows.',
  },
  loadDetails: () => ({
    searchTerms: `
      friends have disappeared, friends stopped calling, lost my friends, friends avoid me,
      dropped me, not invited, nobody invites me anymore, no invitations, third wheel,
      fifth wheel, gooseberry, odd one out, couple friends, excluded, ignored, ghosted, shunned,
      invisible, forgotten, people cross the road, everyone has moved on, dont fit in,
      dont belong, social life, everyone has gone back to normal, life goes on for everyone else,
      support has dried up, where did everyone go, friends dont come round,
      friends treat me differently, left out, spare part, friends, nobody bothers`,
    segments: [
      {
        text: 'There are many ways to be left out. You hear about the dinner after it has happened. Or the cards go to someone else, and you are spoken of as a friend.',
        pauseSec: 4,
      },
      {
        text: 'Whichever way it came to you, it makes sense that it stings. Notice if it has made you hunch, or fold your arms.',
        pauseSec: 7,
      },
      {
        text: 'If you like, sit back and take up the whole of your seat. Let your elbows have some room.',
        pauseSec: 8,
      },
      {
        text: 'Other people do not know all that the two of you were to each other. Some do not want to know. But you were there, on all the ordinary days that nobody else saw.',
        pauseSec: 6,
      },
      {
        text: 'Say who you were to your partner, in the words you would choose. They do not have to be words that fit on a form.',
        pauseSec: 11,
      },
      {
        text: 'You can call yourself a widow, or never touch that word. Nobody else gets a vote.',
        pauseSec: 5,
      },
      {
        text: 'After a hurt like this, it is tempting to stop answering anyone. Before you decide, think about what you prize in a friend. Is it loyalty, or plain speaking, or being easy to sit with?',
        pauseSec: 9,
      },
      {
        text: 'Who has shown you even a little of that? It is seldom who you expected. Sometimes it is a neighbour, or someone from long ago, or another widow you hardly know.',
        pauseSec: 12,
      },
      {
        text: 'If there is no one just now, that is a lonely place to be. There are groups for widowed people, and some are for those whose grief gets overlooked. You could go, and only listen.',
        pauseSec: 5,
      },
      {
        text: 'Think of a first line you could send. It might be: I have been feeling out of things, and I would like to see you. How would you put it?',
        pauseSec: 12,
      },
      {
        text: 'You cannot know what will come back. Your part is only to pick a time to send it.',
        pauseSec: 6,
      },
      {
        text: 'For now, feel your back against the seat. Look to the left of you, and then to the right. The place in the middle is taken, and it is yours.',
        pauseSec: 3,
      },
    ],
  }),
});
