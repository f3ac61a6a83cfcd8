export { ContinueCard, RevisitLessonsCard } from './ContinueCard';
export { Greeting } from './Greeting';
export { ShortcutGrid } from './ShortcutGrid';
export { SmallerActionScreen } from './SmallerActionScreen';
export { useTimelyCard } from './useTimelyCard';
