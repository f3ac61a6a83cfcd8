import { getInitials } from './initials';

test.each([
  ['Ruth (next door)', 'R'],
  ['Ruth, my sister', 'R'],
  ['Ruth - mobile', 'R'],
  ['Ann from choir', 'A'],
  ['(Ruth)', 'R'],
  ['Ann & Bob Lee', 'AB'],
  ['"Bunny" Okafor', 'BO'],
  ['élodie', 'É'],
  ['🌷 Mum', 'M'],
  ['111', ''],
])('"%s" has the initials "%s"', (label, expected) => {
  expect(getInitials(label)).toBe(expected);
});
