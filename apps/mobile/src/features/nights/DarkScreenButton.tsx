import { useState } from 'react';

import { AppButton, ConfirmDialog } from '@/components/ui';
import { usePlaybackState, type Playback } from '@/features/player';
import { useIsScreenVisible } from '@/hooks';
import { isPlaybackActive } from '@/store';

import { DarkScreen } from './DarkScreen';

const INSTRUCTIONS =
  'Locking it stops the sound. Just put it down. A touch brings back the buttons.';

interface DarkScreenButtonProps {
  playback: Playback;
  onDarken: () => void;
}

/** Offered while the night plays. The screen stays dark when it ends, so that nothing wakes her. */
export function DarkScreenButton({ playback, onDarken }: DarkScreenButtonProps) {
  const isActive = usePlaybackState(playback, isPlaybackActive);
  const isScreenVisible = useIsScreenVisible();
  const [mode, setMode] = useState<'controls' | 'instructions' | 'dark'>('controls');
  const [hasReadInstructions, setHasReadInstructions] = useState(false);
  const showControls = () => setMode('controls');
  // A native modal would otherwise stay above whatever covers this screen.
  if (mode !== 'controls' && !isScreenVisible) showControls();

  function darkenScreen() {
    setHasReadInstructions(true);
    setMode('dark');
    onDarken();
  }

  return (
    <>
      {isActive && (
        <AppButton
          label="Dark screen"
          icon="weather-night"
          variant="secondary"
          onPress={hasReadInstructions ? darkenScreen : () => setMode('instructions')}
        />
      )}
      <ConfirmDialog
        isOpen={mode === 'instructions'}
        title="Do not lock your phone"
        message={INSTRUCTIONS}
        confirmLabel="Go dark"
        cancelLabel="Not now"
        onConfirm={darkenScreen}
        onClose={showControls}
      />
      {mode === 'dark' && <DarkScreen onClose={showControls} />}
    </>
  );
}
