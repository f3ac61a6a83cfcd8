import { NIGHT_SOUNDS } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { ChoiceChip, ChoiceGroup, Column } from '@/components/ui';
import { DurationChoices, SettingsDisclosure } from '@/features/sessions';

import type { NightSettings } from './useNightPlayback';

const DURATIONS_MIN = [30, 60, 90] as const;
const MORE_RECORDINGS = { id: null, title: 'More recordings' };

interface NightOptionsProps {
  /** A sound plays for the whole time, so nothing follows it. */
  isSound: boolean;
  settings: NightSettings;
  onChange: (settings: NightSettings) => void;
}

export function NightOptions({ isSound, settings, onChange }: NightOptionsProps) {
  const nextChoice = NIGHT_SOUNDS.find(({ id }) => id === settings.nightSoundId) ?? MORE_RECORDINGS;
  return (
    <Column gap={12}>
      <DurationChoices
        label="Fade out after about"
        durationsMin={DURATIONS_MIN}
        value={settings.nightDurationMin}
        onChange={(nightDurationMin) => onChange({ ...settings, nightDurationMin })}
      />
      {!isSound && (
        <SettingsDisclosure summary={`After this one: ${nextChoice.title.toLowerCase()}`}>
          <ChoiceGroup label="When this one ends, go on to" role="radiogroup">
            {[MORE_RECORDINGS, ...NIGHT_SOUNDS].map(({ id, title }) => (
              <ChoiceChip
                key={title}
                role="radio"
                label={title}
                isSelected={settings.nightSoundId === id}
                onPress={() => onChange({ ...settings, nightSoundId: id })}
                style={styles.chip}
              />
            ))}
          </ChoiceGroup>
        </SettingsDisclosure>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
