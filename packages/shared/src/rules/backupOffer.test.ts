import { isBackupOfferDue } from './backupOffer';

const NOW = new Date('2027-02-01T12:00:00.000Z');

test.each([
  [9, null, false],
  [10, null, true],
  [10, '2027-01-01T12:00:00.001Z', false],
  [10, '2027-01-01T12:00:00.000Z', true],
  [9, '2026-01-01T12:00:00.000Z', false],
])('isBackupOfferDue(%i, %s) is %s on 1 February', (newEntryCount, promptedAt, expected) => {
  expect(isBackupOfferDue(newEntryCount, promptedAt, NOW)).toBe(expected);
});
