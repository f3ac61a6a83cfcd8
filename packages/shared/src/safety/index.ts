export { COUNTRY_HELPLINES } from './helplines';
export { mentionsSelfHarm } from './mentionsSelfHarm';
