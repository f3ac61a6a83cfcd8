import { AUSTRALIA } from './australia';
import { CANADA } from './canada';
import { COUNTRIES_WITHOUT_SERVICES } from './countriesWithoutServices';
import { INDIA } from './india';
import { IRELAND } from './ireland';
import { NEW_ZEALAND } from './newZealand';
import { SOUTH_AFRICA } from './southAfrica';
import type { Country } from './types';
import { UNITED_KINGDOM } from './unitedKingdom';
import { UNITED_STATES } from './unitedStates';

export type * from './types';

/** Sorted by name. */
export const COUNTRIES: readonly Country[] = [
  AUSTRALIA,
  CANADA,
  INDIA,
  IRELAND,
  NEW_ZEALAND,
  SOUTH_AFRICA,
  UNITED_KINGDOM,
  UNITED_STATES,
  ...COUNTRIES_WITHOUT_SERVICES,
].sort((first, second) => (first.name < second.name ? -1 : 1));

/** Returns undefined for null, for 'other' and for a code that this release does not list. */
export function findCountry(code: string | null | undefined): Country | undefined {
  return COUNTRIES.find((country) => country.code === code);
}

/** Returns the country of a BCP 47 tag's region, such as the United Kingdom for "en-GB". */
export function findCountryForLocale(locale: string): Country | undefined {
  return findCountry(/-([A-Z]{2})\b/.exec(locale)?.[1]);
}

/** source is a page's address without a URL scheme. */
export function getSourceHost(source: string): string {
  return source.replace(/\/.*/, '');
}
