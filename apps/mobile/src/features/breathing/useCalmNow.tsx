import { CALM_PRACTICES, type CalmPracticeId } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppButton, AppText, Column, Row } from '@/components/ui';
import { EmergencySigns, SettingsDisclosure } from '@/features/sessions';
import { useAccessMode } from '@/hooks';
import { createStyleHook, gaps, useAppTheme } from '@/theme';

import { BreathingOptions } from './BreathingOptions';
import { useBreathingSetup } from './useBreathingSetup';

function OtherWays({ hasHardDayNote, onLeave }: { hasHardDayNote: boolean; onLeave: () => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isRestricted = useAccessMode() === 'restricted';

  function openPractice(practiceId: CalmPracticeId) {
    onLeave();
    navigation.navigate('Practice', { practiceId, autoplay: true });
  }

  function openWhatHelps() {
    onLeave();
    navigation.navigate('WhatHelps');
  }

  return (
    <Column gap={8} style={styles.otherWays}>
      <AppText variant="bodyStrong" role="heading">
        Other ways to steady yourself
      </AppText>
      <Row wraps gap={8}>
        {CALM_PRACTICES.map((practice) => (
          <AppButton
            key={practice.id}
            label={practice.title}
            variant="secondary"
            onPress={() => openPractice(practice.id)}
            style={styles.button}
          />
        ))}
        {!isRestricted && (
          <AppButton
            label={hasHardDayNote ? 'My note, and what helps me' : 'What helps me'}
            icon="heart-outline"
            variant="plain"
            onPress={openWhatHelps}
            style={styles.button}
          />
        )}
      </Row>
    </Column>
  );
}

/** The content and the pinned button of Calm now. onLeave runs before each navigation. */
export function useCalmNow(hasHardDayNote: boolean, onLeave: () => void = () => {}) {
  const { settings, setSettings, startBreathing } = useBreathingSetup();
  const { isLargeText } = useAppTheme();

  function handleStart() {
    onLeave();
    startBreathing();
  }

  return {
    startButton: <AppButton label="Start" icon="play" isRepeatable onPress={handleStart} />,
    content: (
      <>
        <SettingsDisclosure summary={`Breathe gently for ${settings.breathingDurationMin} minutes`}>
          <BreathingOptions settings={settings} onChange={setSettings} />
        </SettingsDisclosure>
        {isLargeText && <EmergencySigns isCompact />}
        <OtherWays hasHardDayNote={hasHardDayNote} onLeave={onLeave} />
        {!isLargeText && <EmergencySigns />}
      </>
    ),
  };
}

const useStyles = createStyleHook(({ colors }) => ({
  otherWays: { paddingTop: gaps[16], borderTopWidth: 1, borderTopColor: colors.divider },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: gaps[8] },
}));
