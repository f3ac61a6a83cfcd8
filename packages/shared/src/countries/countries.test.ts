import { COUNTRIES, findCountry, findCountryForLocale } from '.';

const SERVICE_COUNTRY_CODES = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'IN', 'ZA'];

const services = COUNTRIES.flatMap((country) => country.services);
const entries = [
  ...COUNTRIES.flatMap(({ crisisLine, emergency }) => [crisisLine, emergency]),
  ...services,
];

test('twenty countries are listed, once each', () => {
  expect(COUNTRIES).toHaveLength(20);
  expect(new Set(COUNTRIES.map(({ code }) => code)).size).toBe(20);
});

test.each([
  ['US', '988'],
  ['CA', '988'],
  ['GB', '116 123'],
  ['IE', '116 123'],
  ['AU', '13 11 14'],
  ['NZ', '1737'],
  ['IN', '14416'],
  ['ZA', '0800 567 567'],
])('the stored code %s still resolves to the crisis line %s', (code, phone) => {
  expect(findCountry(code).crisisLine.phone).toBe(phone);
});

test.each(SERVICE_COUNTRY_CODES)('%s has a service in every category', (code) => {
  expect(new Set(findCountry(code).services.map(({ category }) => category))).toEqual(
    new Set(['bereavement', 'widows', 'children', 'suicideLoss'])
  );
});

test.each(SERVICE_COUNTRY_CODES)('%s has a bereavement service with a number', (code) => {
  expect(findCountry(code).services).toContainEqual(
    expect.objectContaining({ category: 'bereavement', phone: expect.any(String) })
  );
});

test('every phone number holds only digit groups', () => {
  expect(entries.filter(({ phone }) => phone && !/^\d+( \d+)*$/.test(phone))).toEqual([]);
});

test('every entry names its source, without a scheme', () => {
  expect(entries.filter(({ source }) => !/^[a-z0-9.]+\.[a-z]+(\/|$)/.test(source))).toEqual([]);
});

test('a service has a number only when its source is on its own website', () => {
  const unsourcedServices = services.filter(
    ({ phone, source, website }) => phone && source.split('/')[0] !== website
  );

  expect(unsourcedServices).toEqual([]);
});

test('only the 988 and 1737 lines accept text messages', () => {
  const phones = entries.filter(({ acceptsText }) => acceptsText).map(({ phone }) => phone);

  expect(new Set(phones)).toEqual(new Set(['988', '1737']));
});

test.each([
  ['en-GB', 'GB'],
  ['zh-Hant-HK', 'HK'],
  ['en-IE-u-hc-h23', 'IE'],
  ['en', undefined],
  ['ja-JP', undefined],
])('the locale %s suggests %s', (locale, expectedCode) => {
  expect(findCountryForLocale(locale)?.code).toBe(expectedCode);
});
