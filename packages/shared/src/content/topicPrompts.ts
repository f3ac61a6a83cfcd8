import type { PieceDeclaration } from './declarations';

/** `summary` is the journal prompt itself, and may contain partner tokens. */
export interface TopicPrompt extends PieceDeclaration<string> {
  kind: 'prompt';
}

export const TOPIC_PROMPTS: readonly TopicPrompt[] = [
  {
    kind: 'prompt',
    id: 'justToday',
    title: 'Just today',
    summary: 'What happened today? Who came, and what do you want to remember? A list will do.',
    topicIds: ['earlyDays'],
    loadDetails: () => ({
      searchTerms: `
        its all a blur, one day at a time, get through today, get through the day`,
    }),
  },
  {
    kind: 'prompt',
    id: 'emptyMyHead',
    title: 'Before bed',
    summary: 'What is still going round in your head? Leave it here until morning.',
    topicIds: ['sleepAndHealth'],
    loadDetails: () => ({
      searchTerms: `
        racing thoughts, cant switch off, overthinking at night`,
    }),
  },
  {
    kind: 'prompt',
    id: 'worryList',
    title: 'Ten minutes of worry',
    summary: 'List every worry, large and small. Which one has a first step?',
    topicIds: ['anxietyAndDepression'],
    loadDetails: () => ({
      searchTerms: `
        worries, worry list, worry time, what if, fears`,
    }),
  },
  {
    kind: 'prompt',
    id: 'oneGoodMoment',
    title: 'One moment that reached me',
    summary: 'Did anything get through to you today, even for a moment? What was it?',
    topicIds: ['anxietyAndDepression'],
    loadDetails: () => ({
      searchTerms: `
        hope, something positive, gratitude, grateful, small pleasures, cheer me up, feel better`,
    }),
  },
  {
    kind: 'prompt',
    id: 'whatIMiss',
    title: 'What I miss',
    summary: 'Start with "I miss", and be as exact as you can. Then start again.',
    topicIds: ['beingAlone'],
    loadDetails: () => ({
      searchTerms: `
        i miss him, miss our life, miss being a couple, miss being loved, still love him`,
    }),
  },
  {
    kind: 'prompt',
    id: 'angryLetter',
    title: 'An angry letter',
    summary: 'Who are you angry with? Tell them here. It does not have to be fair.',
    topicIds: ['guiltAndAnger'],
    loadDetails: () => ({
      searchTerms: `
        angry, anger, rant, vent, want to scream, angry at the world, angry at the doctors,
        unfair`,
    }),
  },
  {
    kind: 'prompt',
    id: 'unsaidLetter',
    title: 'What I did not get to say',
    summary: 'If you had ten more minutes with {partner}, what would you say?',
    topicIds: ['guiltAndAnger', 'memoriesAndYears'],
    loadDetails: () => ({
      searchTerms: `
        write to him, write a letter to him, letter to my husband, things left unsaid,
        wish i had said, never told him, want to say sorry, apologise, say goodbye,
        say i love you, unfinished business, regrets`,
    }),
  },
  {
    kind: 'prompt',
    id: 'talkItOver',
    title: 'A choice to make',
    summary: 'What do you have to decide? What would {partner} have said, and what do you say?',
    topicIds: ['moneyHomeAndWork'],
    loadDetails: () => ({
      searchTerms: `
        cant decide, making decisions alone, big decision, no one to ask, need his advice,
        what would he do`,
    }),
  },
  {
    kind: 'prompt',
    id: 'whatINeed',
    title: 'What I wish they knew',
    summary: 'What do you wish people knew? Who is the one person you could tell?',
    topicIds: ['familyAndFriends'],
    loadDetails: () => ({
      searchTerms: `
        nobody understands, no one gets it, brave face, wearing a mask, pretending to be ok`,
    }),
  },
  {
    kind: 'prompt',
    id: 'smallMemory',
    title: 'One small memory',
    summary: 'Write down one small thing about {partner} that no photo would show.',
    topicIds: ['memoriesAndYears'],
    loadDetails: () => ({
      searchTerms: `
        write down memories, happy memories, our story, how we met, remember him, reminisce,
        tribute`,
    }),
  },
  {
    kind: 'prompt',
    id: 'whoIAmNow',
    title: 'Who I am now',
    summary: 'What is still the same about you? What is new? What would you like to try?',
    topicIds: ['memoriesAndYears'],
    loadDetails: () => ({
      searchTerms: `
        who am i now, who am i without him, dont know who i am, lost myself, identity,
        not the same person, hate the word widow, single again, my future, lost our future,
        our plans, retirement plans, rest of my life, starting over, travelling alone,
        going on holiday alone, vacation, being called a widow, mrs or ms, am i still married`,
    }),
  },
];
