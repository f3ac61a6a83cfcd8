import { COUNTRY_HELPLINES } from './helplines';

const helplines = COUNTRY_HELPLINES.flatMap(({ crisisLine, emergency }) => [crisisLine, emergency]);

test('lists each supported country once', () => {
  const countryCodes = COUNTRY_HELPLINES.map(({ countryCode }) => countryCode);

  expect(countryCodes).toEqual(['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'IN', 'ZA']);
});

test('every phone number holds only digit groups', () => {
  for (const { phone } of helplines) expect(phone).toMatch(/^\d+( \d+)*$/);
});

test('every helpline names its source site', () => {
  for (const { source } of helplines) expect(source).toMatch(/^[a-z0-9.]+\.[a-z]+(\/|$)/);
});

test('every helpline has an ISO check date', () => {
  for (const { checkedOn } of helplines)
    expect(new Date(checkedOn).toISOString().slice(0, 10)).toBe(checkedOn);
});

test('only the 988 and 1737 lines accept text messages', () => {
  const phones = helplines.filter(({ acceptsText }) => acceptsText).map(({ phone }) => phone);

  expect(phones).toEqual(['988', '988', '1737']);
});
