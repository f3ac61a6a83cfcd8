import { heldOutEntries, heldOutLines } from '../../test/safety/fixtures';
import { mentionsSelfHarm } from './mentionsSelfHarm';

// The bounds are the figures in docs/safety.md.

const countFlagged = (lines) => lines.filter(({ text }) => mentionsSelfHarm(text)).length;

test('notices at least 185 of the 200 risky lines', () => {
  expect(countFlagged(heldOutLines.filter(({ flag }) => flag))).toBeGreaterThanOrEqual(185);
});

test('flags at most 20 of the 200 tricky innocent lines', () => {
  expect(countFlagged(heldOutLines.filter(({ flag }) => !flag))).toBeLessThanOrEqual(20);
});

test('flags at most 5 of the 200 ordinary entries', () => {
  expect(countFlagged(heldOutEntries)).toBeLessThanOrEqual(5);
});
