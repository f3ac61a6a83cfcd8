import {
  getPromptKind,
  LETTER_STARTERS,
  MEMORY_STARTER_THEMES,
  renderStarter,
  SELF_LETTER_PROMPT,
} from '.';
import { CONTENT_ITEMS } from '../../test/content/contentItems';
import { renderTemplate } from '../content';
import { journalConversions } from '../records/upgrades/version2/journal';
import { PROMPTS_BY_KIND } from './promptKinds';

describe('prompt kinds', () => {
  test.each([null, 'José', 'J. (Jo) $&'])('do not depend on the name %s', (name) => {
    for (const [kind, templates] of PROMPTS_BY_KIND) {
      for (const template of templates) {
        expect(getPromptKind(renderTemplate(template, name))).toBe(kind);
      }
    }
  });

  test('match the wording of the content', () => {
    const texts = new Set(CONTENT_ITEMS.flatMap((item) => item.prose));
    const templates = PROMPTS_BY_KIND.flatMap(([, kindTemplates]) => kindTemplates);

    expect(templates.filter((template) => !texts.has(template))).toEqual([SELF_LETTER_PROMPT]);
  });
});

test.each([
  [null, 'entry', null],
  ['Are you angry with Tom? You do not have to be polite here.', 'entry', null],
  ['What did you first notice about Tom?', 'memory', null],
  ['What would you like to say to your partner today?', 'partnerLetter', null],
  ['Write a few lines for yourself to find a year from now.', 'selfLetter', '2027-05-27'],
  [
    'Write a note for your next hard day. What can you try first? Who can you call? What will you need to hear?',
    'hardDayNote',
    null,
  ],
])('a version 1 answer to "%s" becomes a %s', (prompt, kind, returnDate) => {
  expect(
    journalConversions.journalEntry.convert({ prompt, localDate: '2026-05-27' }, {})
  ).toMatchObject({ kind, returnDate });
});

test('there are 60 different starters', () => {
  expect(
    new Set([...MEMORY_STARTER_THEMES, LETTER_STARTERS].flatMap((theme) => theme.prompts)).size
  ).toBe(60);
});

test('a sentence starter without a name is in her own voice', () => {
  expect(renderStarter('When I was ill, {partner}...', null).defaults).toEqual({
    starter: 'When I was ill, my partner ',
  });
});
