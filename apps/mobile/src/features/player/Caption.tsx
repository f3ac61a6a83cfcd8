import {
  createCaptionCues,
  findActiveCue,
  getNarrationScript,
  getRecordingTiming,
} from '@linden/shared';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui';
import { isPlaybackActive } from '@/store';
import { layoutMetrics, textVariants, useAppTheme } from '@/theme';

import { usePlaybackState, type Playback } from './usePlayback';

const LINE_COUNT = 3;
const MAX_SCALE = 1.8;
/** The mean advance per character in ems, with an allowance for ragged line ends. */
const CHARACTER_WIDTH_EM = 0.6;

function CaptionText({ playback, audioAsset }: { playback: Playback; audioAsset: string }) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(useAppTheme().textScale * fontScale, MAX_SCALE);
  const { fontSize, lineHeight } = textVariants.prose;
  const lineWidth = Math.min(width, layoutMetrics.maxContentWidth) - 2 * layoutMetrics.gutter;
  const maxLength = (LINE_COUNT * lineWidth) / (fontSize * scale * CHARACTER_WIDTH_EM);

  const cues = useMemo(() => {
    const { segments } = getNarrationScript(audioAsset);
    return createCaptionCues(segments, getRecordingTiming(audioAsset), maxLength);
  }, [audioAsset, maxLength]);
  const { text } = usePlaybackState(playback, (state) => findActiveCue(cues, state.positionSec));

  const minHeight = LINE_COUNT * Math.ceil(lineHeight * scale);
  return (
    <View testID="caption" style={[styles.caption, { minHeight }]}>
      <AppText variant="prose" isCentered maxScale={MAX_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

/** Shows the words being spoken, a few lines at a time. Belongs in the footer, above the controls. */
export function Caption({ playback }: { playback: Playback }) {
  const { audioAsset, isSpeech } = usePlaybackState(playback, (state) => state.item);
  const isVisible = usePlaybackState(
    playback,
    (state) => isPlaybackActive(state) || (state.status === 'paused' && state.hasPlayed)
  );
  return isSpeech && isVisible && <CaptionText playback={playback} audioAsset={audioAsset} />;
}

const styles = StyleSheet.create({ caption: { justifyContent: 'center' } });
