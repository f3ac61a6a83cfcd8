import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const PAPERWORK = defineHardMoment({
  id: 'paperwork',
  lessonId: 'L2',
  title: 'Paperwork and money',
  summary: 'Name the fear, then open just one envelope.',
  audioAsset: 'moment_paperwork',
  scene: { artwork: 'OneOpenEnvelope', tint: 'sky' },
  topicIds: ['moneyHomeAndWork', 'earlyDays'],
  suitableMonths: ANY_MONTH,
  recognition:
    'The forms come when you are least able to think, and each one makes you say again that {partner} has died. Under the pile there may be a real fear about money or your home. Putting it off does not make you lazy.',
  followUp: {
    type: 'action',
    label: 'Plan to get a hand',
    valueLabel: 'Home',
    actionText: 'Ask someone I trust, or a free advice service, to go through one letter with me.',
  },
  nextIds: ['thingsToSortOut'],
  loadDetails: () => ({
    searchTerms: `
      cant face the post, unopened mail, pile of letters, forms, admin, sadmin,
      overwhelmed by paperwork, bills, cant pay the bills, worried about money, money worries,
      finances, financial, broke, cant afford, one income, lost his income, make ends meet, debt,
      mortgage, rent, bank, tax, budget, putting it off, no money, short of money,
      how will i manage financially, he left me in debt, he handled the money, envelopes, money,
      paperwork`,
    segments: [
      {
        text: 'Somewhere near you there is a pile of letters, or a list of messages you have not opened. We are not going to deal with the pile. We are going to look at one.',
        pauseSec: 3,
      },
      {
        text: 'Before you touch it, listen to what your mind says is inside. Does it say that there will not be enough? Does it say that you will get this wrong?',
        pauseSec: 7,
      },
      {
        text: 'Give that fear a short name, as you would label a folder. It could be the money fear, or the fear of mistakes.',
        pauseSec: 7,
      },
      {
        text: 'The worry may be about something real. Naming it just helps you tell the fear from the letter, so that you can see what the letter says.',
        pauseSec: 3,
      },
      {
        text: 'Now put your feet flat, and pick one envelope or one message. Turn the others over, or push them out of sight.',
        pauseSec: 9,
      },
      {
        text: 'Open it, if you are willing. If holding it is as far as you get today, you can try again another time.',
        pauseSec: 12,
      },
      {
        text: 'Look only for who sent it.',
        pauseSec: 7,
      },
      {
        text: 'Next, see whether it asks you to do anything. Some letters do not. If the words swim, put a finger under one line at a time.',
        pauseSec: 15,
      },
      {
        text: 'Last, look for a date when they want to hear from you. If there is one, write it where you will see it.',
        pauseSec: 11,
      },
      {
        text: "If you have just seen your partner's name in cold print, take a moment. If the fear has spoken up again, call it by its label, and feel your feet.",
        pauseSec: 8,
      },
      {
        text: 'This letter now goes in one of three places. It is something to do, something to ask about, or something to keep. Which is it?',
        pauseSec: 8,
      },
      {
        text: 'If it is about a debt or your home, ask a free advice service soon. If anyone is rushing you to pay, check with a person you trust first.',
        pauseSec: 4,
      },
      {
        text: 'Put the letter down, and take your hands off it. Stretch your fingers. Rest your eyes on something that needs no reply.',
        pauseSec: 3,
      },
    ],
  }),
});
