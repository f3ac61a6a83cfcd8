export { HomeSuggestion } from './HomeSuggestion';
