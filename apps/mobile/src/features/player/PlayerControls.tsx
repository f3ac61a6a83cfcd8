import type { ReactNode } from 'react';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { AppText, Row, Touchable } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { isPlaybackActive, type PlaybackState } from '@/store';
import { createStyleHook, radii, gaps, useAppTheme } from '@/theme';

import { PLAYER_MAX_SCALE } from './PlayerChip';
import { PlayerProgress } from './PlayerProgress';
import { ResumeOffer } from './ResumeOffer';
import { SpeedButton } from './SpeedButton';
import { usePlaybackState, type Playback } from './usePlayback';

const SEEK_STEP_SEC = 15;
const LOAD_FAILED_MESSAGE = 'The recording would not start. Tap Play to try again.';

const PLAY_BUTTONS: Record<PlaybackState['status'], { label: string; icon: GlyphName }> = {
  paused: { label: 'Play', icon: 'play' },
  failed: { label: 'Play', icon: 'play' },
  loading: { label: 'Pause', icon: 'pause' },
  playing: { label: 'Pause', icon: 'pause' },
  ended: { label: 'Replay', icon: 'replay' },
};

function PlayButton({ playback }: { playback: Playback }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const status = usePlaybackState(playback, (state) => state.status);
  const isActive = usePlaybackState(playback, isPlaybackActive);
  const { label, icon } = PLAY_BUTTONS[status];
  const foreground = status === 'ended' ? 'primaryText' : 'onPrimary';
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={isActive ? playback.pause : playback.play}
      style={[styles.playButton, status === 'ended' && styles.replayButton]}
    >
      <Glyph name={icon} color={colors[foreground]} size={30} />
      <AppText variant="heading" color={foreground} maxScale={PLAYER_MAX_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface SeekButtonProps {
  label: string;
  icon: GlyphName;
  onPress: () => void;
}

function SeekButton({ label, icon, onPress }: SeekButtonProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Touchable
      accessibilityLabel={`${label} ${SEEK_STEP_SEC} seconds`}
      onPress={onPress}
      isRepeatable
      style={styles.seekButton}
    >
      <Glyph name={icon} color={colors.primaryText} size={32} />
      <AppText variant="footnoteStrong" color="primaryText" maxScale={PLAYER_MAX_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface PlayerControlsProps {
  playback: Playback;
  /** Replaces the recording's own progress bar. */
  progress?: ReactNode;
}

/** Belongs in the page's footer, where Pause stays in view at every scroll position and text size. */
export function PlayerControls({ playback, progress }: PlayerControlsProps) {
  const styles = useStyles();
  const hasFailed = usePlaybackState(playback, (state) => state.status === 'failed');
  const isSpeech = usePlaybackState(playback, (state) => state.item.isSpeech);
  useAnnouncement(hasFailed ? LOAD_FAILED_MESSAGE : null);

  return (
    <>
      <ResumeOffer playback={playback} />
      {hasFailed ? (
        <AppText variant="bodyStrong" isCentered maxScale={1.4}>
          {LOAD_FAILED_MESSAGE}
        </AppText>
      ) : (
        <Row>
          {progress ?? <PlayerProgress playback={playback} />}
          {isSpeech && <SpeedButton />}
        </Row>
      )}
      <Row gap={8} style={styles.controls}>
        {isSpeech && (
          <SeekButton
            label="Rewind"
            icon="rewind-15"
            onPress={() => playback.seekBy(-SEEK_STEP_SEC)}
          />
        )}
        <PlayButton playback={playback} />
        {isSpeech && (
          <SeekButton
            label="Skip"
            icon="fast-forward-15"
            onPress={() => playback.seekBy(SEEK_STEP_SEC)}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  controls: { justifyContent: 'center' },
  playButton: {
    flex: 1,
    maxWidth: 240,
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps[4],
    paddingRight: gaps[4],
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  replayButton: { backgroundColor: colors.primaryContainer },
  seekButton: { width: '23%', height: 64, alignItems: 'center', justifyContent: 'center' },
}));
