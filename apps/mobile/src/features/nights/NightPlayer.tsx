import { NIGHT_PRACTICES, findSoundByAsset } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { Scene } from '@/components/illustrations';
import { AppText, Column, Page, Reveal } from '@/components/ui';
import {
  Caption,
  PLAYER_MAX_SCALE,
  PlayerControls,
  Transcript,
  useHasStarted,
  usePlaybackState,
} from '@/features/player';
import { EmergencySigns, FavoriteSwitch } from '@/features/sessions';
import { useAppTheme, useNightPalette } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { DarkScreenButton } from './DarkScreenButton';
import { getNightChoice } from './nightChoices';
import { NightOptions } from './NightOptions';
import { useLockOnLeave } from './useLockOnLeave';
import { useNightIndex } from './useNightIndex';
import { useNightPlayback } from './useNightPlayback';

function describeRemainder(remainingMin: number): string {
  if (remainingMin === 0) return 'Finished';
  if (remainingMin > 10) return `About ${Math.round(remainingMin / 5) * 5} minutes left`;
  return remainingMin === 1 ? '1 minute left' : `${remainingMin} minutes left`;
}

function findTitle(audioAsset: string): string | undefined {
  const practice = NIGHT_PRACTICES.find((candidate) => candidate.audioAsset === audioAsset);
  return (practice ?? findSoundByAsset(audioAsset))?.title;
}

type NightPlayerProps = ScreenProps<'NightPlayer'>['route']['params'];

function NightPage({ choiceId, autoplay = false }: NightPlayerProps) {
  const choice = getNightChoice(choiceId);
  const { playback, remainingMin, settings, setSettings } = useNightPlayback(choice, autoplay);
  const { audioAsset, isSpeech } = usePlaybackState(playback, (state) => state.item);
  const currentTitle = findTitle(audioAsset);
  // Captions take the space that keeps the emergency signs in view.
  const isCompact = useHasStarted(playback) && !choice.isSound;
  const { isLargeText } = useAppTheme();
  // After Dark screen the phone lies unlocked, and anyone may pick it up.
  const { isArmed: isUnattended, armLock } = useLockOnLeave();
  useNightPalette();

  const progress = (
    <AppText
      role="timer"
      color="textMuted"
      isCentered={!isSpeech}
      maxScale={PLAYER_MAX_SCALE}
      style={styles.progress}
    >
      {describeRemainder(Math.min(remainingMin, settings.nightDurationMin))}
    </AppText>
  );
  return (
    <Page
      footer={
        <>
          <Caption playback={playback} />
          <DarkScreenButton playback={playback} onDarken={armLock} />
          <PlayerControls playback={playback} progress={progress} />
        </>
      }
    >
      <Column gap={4}>
        <AppText variant="title" role="heading">
          {choice.title}
        </AppText>
        {!isCompact && !isLargeText && <AppText color="textMuted">{choice.summary}</AppText>}
        {currentTitle !== choice.title && (
          <AppText color="textMuted">{`Now: ${currentTitle}`}</AppText>
        )}
      </Column>
      {isLargeText ? (
        <Reveal>
          <EmergencySigns isCompact />
        </Reveal>
      ) : (
        <Scene sceneId={choice.id} style={isCompact ? styles.strip : styles.scene} />
      )}
      <NightOptions isSound={choice.isSound} settings={settings} onChange={setSettings} />
      {!isLargeText && <EmergencySigns />}
      {isSpeech && <Transcript audioAsset={audioAsset} />}
      {!isUnattended && <FavoriteSwitch exerciseId={choice.id} />}
    </Page>
  );
}

export function NightPlayer({ choiceId, autoplay = false }: NightPlayerProps) {
  const nightIndex = useNightIndex();
  return <NightPage key={nightIndex} choiceId={choiceId} autoplay={autoplay && nightIndex === 0} />;
}

export function NightPlayerScreen({ route: { params } }: ScreenProps<'NightPlayer'>) {
  return <NightPlayer key={params.choiceId} {...params} />;
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
  scene: { aspectRatio: 2.8 },
  strip: { aspectRatio: 4.2 },
});
