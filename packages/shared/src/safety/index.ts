export { COUNTRY_HELPLINES } from './helplines';
export type { CountryCode, CountryHelplines, Helpline } from './helplines';
export { mentionsSelfHarm } from './mentionsSelfHarm';
