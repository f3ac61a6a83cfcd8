import type { TemplateText } from '../content/types';
import type { EntryKind } from '../records/declarations/journal';

export const HARD_DAY_NOTE_PROMPT =
  'Write a note for your next hard day. What can you try first? Who can you call? What will you need to hear?';
export const SELF_LETTER_PROMPT = 'A letter to myself';

/**
 * The prompts whose answers are more than plain entries. Version 1 stored only the rendered
 * prompt, so a released wording must stay here after the content changes.
 */
export const PROMPTS_BY_KIND: readonly (readonly [EntryKind, readonly TemplateText[]])[] = [
  ['hardDayNote', [HARD_DAY_NOTE_PROMPT]],
  ['selfLetter', [SELF_LETTER_PROMPT, 'Write a few lines for yourself to find a year from now.']],
  [
    'partnerLetter',
    [
      'What would you like to say to {partner} today?',
      'What did you want to tell {partner}? Write it just as you would have said it, or simply note what happened.',
      "Tell {partner} this week's news, even the dull bits.",
      'Thank {partner} for one thing you never spoke of at the time.',
      'What do you wish you could ask {partner}?',
      'Tell {partner} about a job you have had to learn to do.',
      'Is there a choice you have to make? Talk it over with {partner} here.',
      'Tell {partner} about a day when there was one chair too many.',
      'If you had ten more minutes with {partner}, what would you say?',
      'What would you like to tell {partner} today?',
      'What do you wish you could ask {partner}? What is your best guess at the answer?',
      'Write your side to {partner}. Then, if you want, write what you think the reply would be.',
    ],
  ],
  [
    'memory',
    [
      'What did you first notice about {partner}?',
      'Describe a plain weekday morning, back when there were two of you.',
      'What sounds told you that {partner} was home?',
      'Which word or joke would make no sense to anyone else?',
      "What do you remember about {partner}'s hands?",
      'Which habit drove you up the wall? How do you feel about it now?',
      'Write about a meal you shared. Where were you, and who cooked?',
      'Pick one thing in your home and tell its story.',
      'What do people leave out when they talk about {partner}?',
      'Choose one thing that makes you think of {partner}, whether you still have it or not. What do you know about it that no one else would?',
      'Write down one small thing about {partner} that no photo would show.',
      'Which piece of music belongs to {partner}? Where are you when you hear it?',
      'Choose one photograph. What happened just before it was taken, and just after?',
      'Write down the words and sayings that only you and {partner} used, and what they meant.',
      'Which smells bring {partner} back? Describe them to someone who was never there.',
      'How would you describe {partner} to a new friend, in three sentences?',
      'Tell the story of one everyday thing that you chose together.',
      'Tell the story of something you wear or carry because of {partner}.',
      'What did {partner} do that drove you up the wall?',
      "Tell the story of one of {partner}'s birthdays.",
      'Finish this as many ways as you like: We always...',
    ],
  ],
];

const PARTNER_TOKEN = '{partner}';

/** Accepts any name, because the name can have changed since the prompt was rendered. */
function matchesTemplate(prompt: string, template: TemplateText): boolean {
  const tokenIndex = template.indexOf(PARTNER_TOKEN);
  if (tokenIndex === -1) return prompt === template;
  return (
    prompt.startsWith(template.slice(0, tokenIndex)) &&
    prompt.endsWith(template.slice(tokenIndex + PARTNER_TOKEN.length))
  );
}

export function getPromptKind(prompt: string | null): EntryKind {
  if (prompt === null) return 'entry';
  const match = PROMPTS_BY_KIND.find(([, templates]) =>
    templates.some((template) => matchesTemplate(prompt, template))
  );
  return match?.[0] ?? 'entry';
}
