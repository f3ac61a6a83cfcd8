import { useState } from 'react';

import { AppButton } from '@/components/ui';
import { PlayerControls, usePlayback } from '@/features/player';

/** Render listenButton above the text and footer in the page. The footer is null until Listen. */
export function useReadingPlayer(audioAsset: string) {
  const playback = usePlayback(audioAsset);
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
