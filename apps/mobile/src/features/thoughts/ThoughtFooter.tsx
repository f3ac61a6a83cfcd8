import { AppButton } from '@/components/ui';
import { useAnnouncement, useOpenHelpNow } from '@/hooks';
import { useAppTheme } from '@/theme';

import type { ThoughtExercise } from './useThoughtExercise';

const SAVED_NOTE = 'Your thought is saved in the Journal tab.';

/** Returns the line pinned above the main button: what to do, or where her words are. */
export function useFooterNote({ stage, isSaved, isNew }: ThoughtExercise, isFinished: boolean) {
  const { reduceMotion } = useAppTheme();
  const showsSaved = isSaved && stage !== 'help' && (isNew || isFinished);
  useAnnouncement(showsSaved && isNew ? SAVED_NOTE : null);

  if (showsSaved) return SAVED_NOTE;
  if (isFinished) return 'It is kept only if you save it.';
  if (stage !== 'leaf') return null;
  return reduceMotion ? 'Look for as long as you like.' : 'Watch it, or slide it to the right.';
}

/** The main button until the exercise is finished. */
export function ThoughtButton({ exercise }: { exercise: ThoughtExercise }) {
  const openHelpNow = useOpenHelpNow();
  switch (exercise.stage) {
    case 'writing':
      return <AppButton label="Continue" onPress={exercise.submitThought} />;
    case 'help':
      return <AppButton label="Open Help now" isRepeatable onPress={openHelpNow} />;
    default:
      return <AppButton label="Let it float by" icon="waves" onPress={exercise.floatLeaf} />;
  }
}
