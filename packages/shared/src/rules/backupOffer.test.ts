import { getBackupOfferStartDate } from './backupOffer';

const now = new Date(2027, 1, 1, 12);

test.each([
  ['every entry before the first offer', null, '0000-01-01'],
  ['no entry 30 days after an offer', new Date(2027, 0, 2, 12), null],
  ['the entries since an offer 31 days ago', new Date(2027, 0, 1, 12), '2027-01-01'],
  ['every entry after an offer dated in the future', new Date(2028, 0, 1), '0000-01-01'],
])('counts %s', (_description, promptTime, expectedDate) => {
  expect(getBackupOfferStartDate(promptTime?.toISOString() ?? null, now)).toBe(expectedDate);
});
