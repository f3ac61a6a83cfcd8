import type { PlaybackSettings } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, ChoiceChip, ChoiceGroup, ModalSheet } from '@/components/ui';
import { presentSaveFailure, useAccessMode, useSettings } from '@/hooks';
import { usePlaybackStore } from '@/store';

import { PlayerChip } from './PlayerChip';
import { usePlaybackSpeed } from './usePlayback';

const SPEED_OPTIONS = [
  { speed: 0.8, label: 'Slower' },
  { speed: 1, label: 'Normal' },
  { speed: 1.25, label: 'Faster' },
] as const;

export function SpeedButton() {
  const store = usePlaybackStore();
  const currentSpeed = usePlaybackSpeed();
  const isRestricted = useAccessMode() === 'restricted';
  const [, updateSettings] = useSettings('playbackSettings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const speedLabel = SPEED_OPTIONS.find(({ speed }) => speed === currentSpeed)?.label ?? '';
  const closeSheet = () => setIsSheetOpen(false);

  function selectSpeed(speed: PlaybackSettings['speed']) {
    store.setSpeed(speed);
    if (!isRestricted) updateSettings({ speed }).catch(presentSaveFailure);
  }

  return (
    <>
      <PlayerChip
        label={currentSpeed === 1 ? 'Speed' : speedLabel}
        accessibilityLabel={`Speed, ${speedLabel}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet
        isOpen={isSheetOpen}
        title="Speed of the voice"
        onClose={closeSheet}
        footer={<AppButton label="Done" onPress={closeSheet} />}
      >
        <ChoiceGroup label="For every recording" role="radiogroup">
          {SPEED_OPTIONS.map(({ speed, label }) => (
            <ChoiceChip
              key={speed}
              role="radio"
              label={label}
              isSelected={speed === currentSpeed}
              onPress={() => selectSpeed(speed)}
              style={styles.option}
            />
          ))}
        </ChoiceGroup>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1 } });
