export { mentionsSelfHarm } from './mentionsSelfHarm';
