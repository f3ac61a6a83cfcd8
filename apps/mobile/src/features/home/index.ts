export { HomeCards } from './HomeCards';
