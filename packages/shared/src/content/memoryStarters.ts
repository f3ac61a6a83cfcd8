import type { JournalPromptTheme } from './types';

// A line that ends in "..." starts her own sentence. Any other is a question, stored as the prompt.

export const MEMORY_STARTER_THEMES: readonly JournalPromptTheme[] = [
  {
    title: 'Everyday',
    prompts: [
      'Every morning, {partner} would...',
      'What did {partner} call you?',
      'We never did agree about...',
      "What was always in {partner}'s pockets?",
      'I knew {partner} was home when...',
      'The job I never had to do was...',
      'Which meal came round every week?',
      'On a day off, we would...',
      'Who sat where?',
      'Last thing at night...',
    ],
  },
  {
    title: 'The start',
    prompts: [
      'We met when...',
      'Who spoke first?',
      'The first thing I noticed was...',
      'What did your friends make of {partner}?',
      'The first time we went out, we...',
      'I knew it was serious when...',
      'What nearly kept you apart?',
      'Our first home was...',
      'Back then, any spare money went on...',
      'Which song takes you straight back?',
    ],
  },
  {
    title: 'Character',
    prompts: [
      'I can still hear {partner} say...',
      'What could {partner} talk about for hours?',
      'You could spot {partner} in a crowd by...',
      'What did {partner} refuse to throw out?',
      'Nobody was better than {partner} at...',
      'It was no use asking {partner} to...',
      'What made {partner} laugh?',
      'Not many people knew that {partner}...',
      'When I was ill, {partner}...',
      'What was {partner} proud of?',
    ],
  },
  {
    title: 'Good times',
    prompts: [
      'The day I would live again is...',
      'Which story did {partner} tell too often?',
      'We laughed until it hurt when...',
      'What do you wish you had a photo of?',
      'The furthest we ever went was...',
      'It is funny now, but we once...',
      'When did {partner} surprise you?',
      'The best thing {partner} gave me was...',
      'We were a good team when...',
      'Which place did you keep going back to?',
    ],
  },
  {
    title: 'Hard parts',
    prompts: [
      'What I do not miss is...',
      'How did it look from the outside?',
      'Nobody says so now, but...',
      'What did you need, and not get?',
      'It was hard to live with...',
      'To keep the peace, I...',
      'What did you never hear "sorry" for?',
      'Even together, I felt alone when...',
      'What I gave up was...',
      'What got you through?',
    ],
  },
];

export const LETTER_STARTERS: JournalPromptTheme = {
  title: 'Letters',
  prompts: [
    'I thought of you today when...',
    'You will never guess...',
    'Thank you for...',
    'I am still angry that you...',
    'I never told you that...',
    'Since you died, I have had to...',
    'I wish I had asked you...',
    'I am sorry about...',
    'You were wrong about...',
    'I could not say this to your face, but...',
  ],
};
