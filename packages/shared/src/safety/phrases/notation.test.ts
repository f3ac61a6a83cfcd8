import { buildLexicon } from '../matcher/lexicon';
import { OWN_QUOTATIONS } from './explicitStatements';
import { ORDINARY_CONTEXTS, STANCES, TOPICS } from './hints';
import { EXCEPTION_RULES, RISK_RULES, WORD_CLASSES } from './rules';

const BUILT_IN_CLASSES = ['<start>', '<end>', '<quote>', '<name>', '<digits>', '<risk>'];

const rules = [
  RISK_RULES,
  EXCEPTION_RULES,
  OWN_QUOTATIONS,
  TOPICS,
  STANCES,
  ORDINARY_CONTEXTS,
].flat();
const phrases = [
  ...Object.values(WORD_CLASSES),
  ...rules.flatMap((rule) => Object.values(rule).filter(Array.isArray)),
].flat();
const referencedClasses = [...new Set(phrases.join(' ').match(/<[a-z-]+>/g))];

test('every phrase follows the notation', () => {
  const symbol = '(?:I|[a-z0-9]+|<[a-z-]+>|\\.\\.\\.)';
  const alternatives = `${symbol}(?:[ |]${symbol})*`;
  const element = `(?:${symbol}|\\(${alternatives}\\)|\\[${alternatives}\\])`;
  const notation = new RegExp(`^${element}(?: ${element})*$`);

  expect(phrases.filter((phrase) => !notation.test(phrase))).toEqual([]);
});

test('no phrase uses a word that the tokenizer replaces or skips', () => {
  const { replacements } = buildLexicon();
  const words = [...new Set(phrases.join(' ').split(/[ |()[\]]+/))];

  expect(words.filter((word) => (replacements.get(word)?.join(' ') ?? word) !== word)).toEqual([]);
});

test('every referenced word class is defined', () => {
  const definedClasses = [...BUILT_IN_CLASSES, ...Object.keys(WORD_CLASSES)];

  expect(referencedClasses.filter((name) => !definedClasses.includes(name))).toEqual([]);
});

test('every defined word class is referenced', () => {
  expect(Object.keys(WORD_CLASSES).filter((name) => !referencedClasses.includes(name))).toEqual([]);
});
