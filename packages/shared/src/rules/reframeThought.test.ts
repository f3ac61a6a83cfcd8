import fc from 'fast-check';

import { mentionsSelfHarm } from '../safety';
import { reframeThought } from './reframeThought';

const PREFIX = 'I am noticing the thought';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const anyThought = fc
  .tuple(
    fc.constantFrom('It', 'That', "That's", 'I', 'i', 'Will', 'Why', 'José', 'NOBODY', '3'),
    fc.array(fc.oneof(fc.constantFrom('was', 'my', 'I', '?'), fc.string({ unit: 'grapheme' })))
  )
  .map(([firstWord, words]) => [firstWord, ...words].join(' ').replace(/\s+/g, ' ').trim())
  .filter((thought) => !mentionsSelfHarm(thought));

test.each([
  ['It was my fault', 'it was my fault'],
  ['It’s my fault', 'it’s my fault'],
  ['My children blame me', 'my children blame me'],
  ['If only I had known', 'if only I had known'],
  ["Don't deserve to laugh", "don't deserve to laugh"],
  ['No-one calls', 'no-one calls'],
])('lower-cases the common opener of %j', (text, expectedClause) => {
  expect(reframeThought(text)).toBe(`${PREFIX} that ${expectedClause}`);
});

test.each([
  'I missed the signs',
  "I'm a bad mother",
  'Will was alone',
  'May needed me',
  "Don's family blames me",
  'So-yeon was frightened',
  'Héloïse was right',
  'IT WAS MY FAULT',
])('keeps the case of %j', (text) => {
  expect(reframeThought(text)).toBe(`${PREFIX} that ${text}`);
});

test('capitalizes a leading "i"', () => {
  expect(reframeThought("i'm too old")).toBe(`${PREFIX} that I'm too old`);
});

test('collapses spaces and line breaks', () => {
  expect(reframeThought('  It was\r\nmy\u00A0 fault ')).toBe(`${PREFIX} that it was my fault`);
});

test.each([
  'What will become of me?',
  'It was my fault?',
  "why didn't I call",
  'What if I forget his voice',
  'Will I ever sleep',
])('puts the question %j after a colon', (text) => {
  expect(reframeThought(text)).toBe(`${PREFIX}: ${text}`);
});

test.each([
  'I am noticing the thought that it was my fault',
  'i’m noticing the thought that… It was my fault',
  'I am having the thought that it was my fault',
])('does not double the prefix of %j', (text) => {
  expect(reframeThought(text)).toBe(`${PREFIX} that it was my fault`);
});

test.each(['I want to die', 'They would be better off without me'])(
  'returns %j unchanged',
  (text) => {
    expect(reframeThought(text)).toBe(text);
  }
);

test('reframing is idempotent', () => {
  fc.assert(
    fc.property(anyThought, (thought) => {
      const reframed = reframeThought(thought);
      expect(reframeThought(reframed)).toBe(reframed);
    }),
    PROPERTY_OPTIONS
  );
});

test('everything after the first word is kept exactly', () => {
  fc.assert(
    fc.property(anyThought, (thought) => {
      expect(reframeThought(thought).endsWith(thought.replace(/^\S+/, ''))).toBe(true);
    }),
    PROPERTY_OPTIONS
  );
});
