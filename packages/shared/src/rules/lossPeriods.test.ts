import fc from 'fast-check';

import { addDays } from './localDate';
import { estimateLossDate, getLossPeriod, LOSS_PERIODS } from './lossPeriods';

test('getLossPeriod inverts estimateLossDate on any day', () => {
  fc.assert(
    fc.property(fc.constantFrom(...LOSS_PERIODS), fc.nat(4000), (period, dayOffset) => {
      const today = addDays('2027-01-08', dayOffset);
      expect(getLossPeriod(estimateLossDate(period, today), today)).toBe(period);
    }),
    { seed: 1 }
  );
});

test.each([
  [-1, 'Less than a month'],
  [30, 'Less than a month'],
  [31, '1 to 3 months'],
  [92, '3 to 6 months'],
  [183, '6 to 12 months'],
  [365, '1 to 2 years'],
  [731, 'More than 2 years'],
])('%i days after the estimated date, the period is "%s"', (dayCount, expectedLabel) => {
  expect(getLossPeriod('2027-01-08', addDays('2027-01-08', dayCount)).label).toBe(expectedLabel);
});
