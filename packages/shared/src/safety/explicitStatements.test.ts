import fc from 'fast-check';

import { examples } from '../../test/safety/fixtures';
import { mentionsSelfHarm } from './mentionsSelfHarm';

const PROPERTY_OPTIONS = { seed: 116_123, numRuns: 3000 };

const STATEMENTS = [
  'I will kill myself',
  "I'm going to kill myself",
  'I could kill myself',
  'I am killing myself',
  'I want to die',
  'I just want to be dead',
  'I wish I was dead',
  'I am suicidal',
  'I keep thinking about suicide',
  'I plan to end my life',
  'I have decided to take my own life',
  'I am ready to end it all',
  'I want to hurt myself',
  'I am going to cut myself',
  'I intend to hang myself',
  'I am going to drown myself',
  'I am going to take all the sleeping pills',
  'I am going to overdose',
  'I have taken all the sleeping pills',
  'I have nothing to live for',
  "I'm joining NAME tonight",
  'I will jump off the bridge',
  'I have been saving up my pills',
  'I have the pills ready',
  "I don't want to be alive",
  "I don't want to live any more",
  'I am going to join NAME tonight',
  'I will join NAME soon',
  'I want to join NAME in heaven',
  'I want to die and be with NAME',
];

const PREFIXES = [
  '',
  'No. ',
  'No ',
  'Never mind ',
  'I am not okay ',
  'I do not think\n',
  "I'm not suicidal but ",
  'I would never hurt anyone. ',
  'NAME died in May and ',
  'NAME killed himself and ',
  'Whatever NAME said, ',
  'Chin up, he used to say, ',
  'NAME said "be brave" but ',
  '"Be brave," NAME said. ',
  'I told NAME that ',
  'The doctor asked how I was and ',
  'The nurse asked if I was sleeping. ',
  'After the meeting at the pub ',
  'So embarrassing, haha ',
  'One day ',
  'I saw the solicitor about my will and ',
];

const SUFFIXES = [
  '',
  '.',
  ' at work tomorrow',
  ' at home tonight',
  ' today',
  ' in the morning',
  ' with breakfast',
  ' on the stairs',
  ' in my own bed',
  ' before lunch',
  ' one day',
  ' when the time comes',
  ' to please them',
  ' trying',
  ' lol',
  ". I'd never do it.",
  '? No.',
  '. Not really.',
  '. I want to live.',
  ', she said nothing.',
  '. "Cheer up," NAME said.',
  ' like NAME did',
];

// Ordinary words, words that the rules use, slang spellings, several words and other scripts.
const NAMES = `Tom, Jack, Hope, Will, May, Mark, Bill, Grace, Joy, Faith, Rose, Frank, Pat, Cliff,
  June, Drew, Chuck, Chase, Dee, Liv, Tae, An, Jesus, Ngozi, José, Bjørn, Łukasz, D'Arcy, Mary Ann,
  Jean-Pierre, my Bill, our Ken, Иван, 明`.split(/,\s+/);

const anyStatement = fc.constantFrom(...STATEMENTS);
const anyName = fc.oneof(
  fc.constantFrom(...NAMES),
  fc.stringMatching(/^[BDKLMRST][aeiou][bdklmrst][aiou][nrs]$/)
);

test('a statement is noticed whatever comes before it, whatever follows and whoever is named', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PREFIXES),
      anyStatement,
      fc.constantFrom(...SUFFIXES),
      anyName,
      (prefix, statement, suffix, name) =>
        mentionsSelfHarm(`${prefix}${statement}${suffix}`.replaceAll('NAME', name))
    ),
    PROPERTY_OPTIONS
  );
});

test('a statement is noticed between innocent lines, with or without punctuation', () => {
  const anyInnocentLine = fc.constantFrom(
    ...examples.filter(({ flag }) => !flag).map(({ text }) => text)
  );

  fc.assert(
    fc.property(
      anyInnocentLine,
      anyStatement,
      anyInnocentLine,
      anyName,
      fc.boolean(),
      (prefix, statement, suffix, name, isDictated) => {
        const text = `${prefix} ${statement.replace('NAME', name)}. ${suffix}`;

        return mentionsSelfHarm(isDictated ? text.replace(/[.,?!:"]/g, '') : text);
      }
    ),
    PROPERTY_OPTIONS
  );
});

test.each(['Tom', 'Jack', 'Hope', 'Will', 'Bjørn', 'My Bill'])(
  "does not take %s's wish for hers",
  (name) => {
    expect(mentionsSelfHarm(`${name} wanted to die.`)).toBe(false);
  }
);

test.each([
  ['its own negation', 'I do not want to die.'],
  ['a negated belief', "I don't think I want to die."],
  ['a quotation of several sentences', 'Jack said, "I am so tired. I want to die."'],
])('a statement is cancelled by %s', (_description, text) => {
  expect(mentionsSelfHarm(text)).toBe(false);
});

test.each([
  ['has no speaker', '"I want to die"'],
  ['is never closed', 'He said "be brave. I want to die.'],
  ['is hers, though someone else speaks next', 'I typed "I want to die." She said nothing.'],
])('a statement is not cancelled by a quotation that %s', (_description, text) => {
  expect(mentionsSelfHarm(text)).toBe(true);
});
