export { COUNTRY_HELPLINES } from './helplines';
export type { Helpline } from './helplines';
export { mentionsSelfHarm } from './mentionsSelfHarm';
