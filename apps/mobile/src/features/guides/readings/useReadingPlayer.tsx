import { useState } from 'react';

import { AppButton } from '@/components/ui';

import { PlayerControls } from '../player/PlayerControls';
import { usePlayback } from '../player/usePlayback';

/** Render listenButton above the text and footer in the page. The footer is null until Listen. */
export function useReadingPlayer(audioAsset: string, initialPositionSec?: number | null) {
  const playback = usePlayback(audioAsset, initialPositionSec);
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);

  function togglePlayer() {
    if (isPlayerOpen) playback.pause();
    else playback.play();
    setIsPlayerOpen(!isPlayerOpen);
  }

  const listenButton = (
    <AppButton
      label={isPlayerOpen ? 'Stop listening' : 'Listen'}
      icon={isPlayerOpen ? 'stop' : 'headphones'}
      variant="secondary"
      onPress={togglePlayer}
    />
  );
  const footer = isPlayerOpen ? <PlayerControls playback={playback} /> : null;

  return { playback, listenButton, footer };
}
