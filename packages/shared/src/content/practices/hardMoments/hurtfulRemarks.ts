import { ANY_MONTH, defineHardMoment } from '../../declarations';

export const HURTFUL_REMARKS = defineHardMoment({
  id: 'hurtfulRemarks',
  lessonId: 'L2',
  title: 'Someone said something hurtful',
  summary: 'Step out of the replay and have one reply ready.',
  audioAsset: 'moment_hurtful_remarks',
  scene: { artwork: 'UmbrellaOverFlower', tint: 'sky' },
  topicIds: ['familyAndFriends', 'guiltAndAnger'],
  suitableMonths: ANY_MONTH,
  recognition:
    'People tell you how to feel, what to sell, or how long all this ought to take. Some mean well and some do not, and it can hurt either way. When it comes from family, it is even harder to answer. Hours later, you may still be hearing it.',
  followUp: {
    type: 'journal',
    label: 'Write my reply',
    prompt:
      'What would you say if you did not have to be polite? Put all of it here. Then write the one line you might really say.',
  },
  loadDetails: () => ({
    searchTerms: `
      people say stupid things, insensitive comments, rude, tactless, cruel, unkind,
      nasty remark, told me to move on, people say i should be over it, get over it,
      he is in a better place, everything happens for a reason, at least he, you are still young,
      stay strong, time heals, platitudes, cliches, unwanted advice, compared it to divorce,
      friend upset me, sister said, people dont understand, what do i say back,
      sick of being asked how are you, keep telling me to move on, people keep saying, be strong,
      know how you feel, things people say, mother in law is nasty, comments, offended`,
    segments: [
      {
        text: 'It probably took them five seconds to say. You have been hearing it ever since, while you wash up, or while you try to sleep.',
        pauseSec: 4,
      },
      {
        text: 'You do not have to decide what they meant by it, or make allowances for them. Start with what it did to you. Did it leave you angry, or small, or more alone?',
        pauseSec: 11,
      },
      {
        text: 'Now notice how the scene plays. They say their line, and you say yours, or you say nothing. Then it goes back to the start, and you try a better answer.',
        pauseSec: 6,
      },
      {
        text: 'The next time it begins, see if you can catch it. Tell yourself: this is the replay.',
        pauseSec: 9,
      },
      {
        text: 'That talk took place at another time. Listen for a sound that is really here, or feel the cloth at your wrist.',
        pauseSec: 12,
      },
      {
        text: 'Perhaps your mind keeps rehearsing because it wants you to be ready. So let us give it one reply to keep. A short one is easier to find when you are shaken.',
        pauseSec: 3,
      },
      {
        text: 'Here are three to try on. The first is for a clumsy remark: that is hard for me to hear.',
        pauseSec: 8,
      },
      {
        text: 'The second is for a prying question: I am not going to talk about that.',
        pauseSec: 8,
      },
      {
        text: 'The third is for someone who keeps pushing: I will decide that in my own time.',
        pauseSec: 8,
      },
      {
        text: 'Pick one, or make your own. Say it now, in your everyday voice.',
        pauseSec: 11,
      },
      {
        text: 'Say it once more, and this time stop at the end. It needs no reason after it, and no apology.',
        pauseSec: 9,
      },
      {
        text: 'You may never say it to them. Walking away is a reply too. And if anyone frightens you, or presses you over money or your home, tell someone you trust or an advice service.',
        pauseSec: 5,
      },
      {
        text: 'Let your jaw loosen, now that it has had its say. Look at what is right in front of you. What were you doing before the replay began?',
        pauseSec: 4,
      },
    ],
  }),
});
