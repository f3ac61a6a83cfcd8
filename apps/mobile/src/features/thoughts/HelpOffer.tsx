import { Scene } from '@/components/illustrations';
import { AppButton, AppText, Reveal, Surface } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { useAppTheme } from '@/theme';

import type { ThoughtExercise } from './useThoughtExercise';

const TITLE = 'That is a lot to carry alone';
const MESSAGE =
  'It can be hard to put that into words. You deserve to have someone hear it. Help now has people you can talk to.';

/** Replaces the reframe and the leaf when a thought mentions self-harm. */
export function HelpOffer({ exercise }: { exercise: ThoughtExercise }) {
  const { isLargeText } = useAppTheme();
  useAnnouncement(`${TITLE}. ${MESSAGE}`);
  return (
    <>
      <Reveal>
        <Surface tintName="peach">
          {!isLargeText && <Scene sceneId="suicidalThoughts" tintName="peach" />}
          <AppText variant="heading" role="heading">
            {TITLE}
          </AppText>
          <AppText variant="prose">{MESSAGE}</AppText>
          <AppText color="textMuted">
            Nobody reads what you write here, so please tell someone how you feel.
          </AppText>
        </Surface>
      </Reveal>
      <Surface>
        <AppText variant="footnoteStrong" color="textMuted">
          {exercise.isSaved ? 'Your words, saved in the Journal tab' : 'Your words'}
        </AppText>
        <AppText variant="prose">{exercise.shownText}</AppText>
        {!exercise.isSaved && (
          <AppButton label="Save thought" variant="secondary" onPress={exercise.saveThought} />
        )}
      </Surface>
    </>
  );
}
