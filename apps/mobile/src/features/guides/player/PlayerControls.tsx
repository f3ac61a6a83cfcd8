import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { AppText, Row, Touchable } from '@/components/ui';
import { useAnnouncement } from '@/hooks';
import { createStyleHook, radii, gaps, useAppTheme } from '@/theme';

import {
  isPlaybackActive,
  type PlaybackController,
  type PlaybackState,
} from './playbackController';
import { PlayerProgress } from './PlayerProgress';
import { usePlaybackState } from './usePlayback';

const SEEK_STEP_SEC = 15;
const LOAD_FAILED_MESSAGE = 'The recording would not start. Tap Play to try again.';
/** Keeps the three controls on one line at a width of 320 points. */
const CONTROL_MAX_SCALE = 1.2;

const PLAY_BUTTONS: Record<PlaybackState['status'], { label: string; icon: GlyphName }> = {
  paused: { label: 'Play', icon: 'play' },
  failed: { label: 'Play', icon: 'play' },
  loading: { label: 'Pause', icon: 'pause' },
  playing: { label: 'Pause', icon: 'pause' },
  ended: { label: 'Replay', icon: 'replay' },
};

function PlayButton({ playback }: { playback: PlaybackController }) {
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
      <AppText variant="heading" color={foreground} maxScale={CONTROL_MAX_SCALE}>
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
      <AppText variant="footnoteStrong" color="primaryText" maxScale={CONTROL_MAX_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Belongs in the page's footer, where Pause stays in view at every scroll position and text size. */
export function PlayerControls({ playback }: { playback: PlaybackController }) {
  const styles = useStyles();
  const hasFailed = usePlaybackState(playback, (state) => state.status === 'failed');
  useAnnouncement(hasFailed ? LOAD_FAILED_MESSAGE : null);

  return (
    <>
      {hasFailed ? (
        <AppText variant="bodyStrong" isCentered maxScale={1.4}>
          {LOAD_FAILED_MESSAGE}
        </AppText>
      ) : (
        <PlayerProgress playback={playback} />
      )}
      <Row gap={8} style={styles.controls}>
        <SeekButton
          label="Rewind"
          icon="rewind-15"
          onPress={() => playback.seekBy(-SEEK_STEP_SEC)}
        />
        <PlayButton playback={playback} />
        <SeekButton
          label="Skip"
          icon="fast-forward-15"
          onPress={() => playback.seekBy(SEEK_STEP_SEC)}
        />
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
