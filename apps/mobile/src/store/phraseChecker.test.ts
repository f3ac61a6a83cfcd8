import { createPhraseChecker } from './phraseChecker';

test('each result belongs to the text of that call', () => {
  const texts = ['I want to die', 'I want to die', '', 'I want to dine out', 'I want to die'];
  expect(texts.map(createPhraseChecker())).toEqual([true, true, false, false, true]);
});
