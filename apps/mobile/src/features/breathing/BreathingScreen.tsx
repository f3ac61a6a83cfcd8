import { BREATHING_EXERCISE, formatMinutesSeconds, getBreathingPhase } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Column, Page } from '@/components/ui';
import { FavoriteSwitch } from '@/features/sessions';
import { useAnnouncement, useCloseScreen, useKeepAwake } from '@/hooks';
import { useAppTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { BreathingCircle } from './BreathingCircle';
import { PhaseCounter } from './PhaseCounter';
import { useBreathingCues, type BreathingState } from './useBreathingCues';
import { useBreathingSession } from './useBreathingSession';
import { useExerciseTimer } from './useExerciseTimer';

const STATE_LABELS: Record<BreathingState, string> = {
  inhale: 'Breathe in',
  exhale: 'Breathe out',
  rest: 'Rest',
  paused: 'Paused',
  finished: 'All done',
};

/** Leaves room for the circle on a small screen. */
const MAX_TEXT_SCALE = 1.3;

export function BreathingScreen({ route }: ScreenProps<'Breathing'>) {
  const { stepId = null, ...settings } = route.params;
  const closeScreen = useCloseScreen();
  const { reduceMotion, isLargeText } = useAppTheme();
  const { timer, pauseExercise, resumeExercise } = useExerciseTimer(
    settings.breathingDurationMin * 60
  );
  const phase = getBreathingPhase(settings.breathingPattern, timer);
  const state = timer.status === 'running' ? phase.name : timer.status;

  useKeepAwake(timer.status === 'running');
  useAnnouncement(STATE_LABELS[state]);
  useBreathingCues(state, settings);
  useBreathingSession(timer, stepId);

  const buttonsByStatus = {
    running: <AppButton label="Pause" icon="pause" variant="secondary" onPress={pauseExercise} />,
    paused: <AppButton label="Resume" icon="play" onPress={resumeExercise} />,
    finished: <AppButton label="Done" icon="check" onPress={closeScreen} />,
  };

  return (
    <Page
      backLabel={timer.status === 'finished' ? 'Back' : 'Stop'}
      footer={buttonsByStatus[timer.status]}
    >
      <Column gap={isLargeText ? 4 : 20} style={styles.content}>
        <AppText variant="display" role="heading" isCentered maxScale={1} style={styles.stateLabel}>
          {STATE_LABELS[state]}
        </AppText>
        {reduceMotion ? (
          <PhaseCounter phase={phase} />
        ) : (
          <BreathingCircle phase={phase} status={timer.status} />
        )}
        <Column gap={4}>
          <AppText
            variant="title"
            role="timer"
            color="primaryText"
            isCentered
            maxScale={MAX_TEXT_SCALE}
            style={styles.countdown}
          >
            {formatMinutesSeconds(timer.durationSec - timer.elapsedSec)}
          </AppText>
          <AppText color="textMuted" isCentered maxScale={MAX_TEXT_SCALE}>
            {timer.status === 'finished'
              ? 'Take a moment to notice the room.'
              : 'If you feel dizzy, breathe as usual.'}
          </AppText>
        </Column>
      </Column>
      {timer.status === 'finished' && <FavoriteSwitch exerciseId={BREATHING_EXERCISE.id} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  // Large at every text size, and still one line at a width of 320 points.
  stateLabel: { fontSize: 44, lineHeight: 52 },
  countdown: { fontVariant: ['tabular-nums'] },
});
