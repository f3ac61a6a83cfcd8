export { ContinueCard, RevisitLessonsCard } from './ContinueCard';
export { Greeting } from './Greeting';
export { ShortcutGrid } from './ShortcutGrid';
export { useTimelyCard } from './useTimelyCard';
