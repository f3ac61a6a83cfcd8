import { CALM_PRACTICES, EMERGENCY_SIGNS_TEXT, type CalmPracticeId } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppButton, AppText, Column, ModalSheet, Row } from '@/components/ui';
import { createStyleHook, gaps } from '@/theme';

import { BreathingOptions } from './BreathingOptions';
import { useBreathingSetup } from './useBreathingSetup';

/** Mount it on each opening, so that it starts from the settings last used anywhere in the app. */
export function CalmNowSheet({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { settings, setSettings, startBreathing } = useBreathingSetup();

  function handleStart() {
    onClose();
    startBreathing();
  }

  function openPractice(practiceId: CalmPracticeId) {
    onClose();
    navigation.navigate('Practice', { practiceId, autoplay: true });
  }

  return (
    <ModalSheet
      isOpen
      title="Calm now"
      onClose={onClose}
      footer={<AppButton label="Start" icon="play" onPress={handleStart} />}
    >
      <BreathingOptions settings={settings} onChange={setSettings} />
      <Column gap={8} style={styles.alternatives}>
        <AppText variant="bodyStrong" role="heading">
          If breathing makes it worse, listen to
        </AppText>
        <Row wraps gap={8}>
          {CALM_PRACTICES.map((practice) => (
            <AppButton
              key={practice.id}
              label={practice.title}
              variant="secondary"
              onPress={() => openPractice(practice.id)}
              style={styles.practiceButton}
            />
          ))}
        </Row>
      </Column>
      <AppText variant="footnote" color="textMuted">
        {EMERGENCY_SIGNS_TEXT}
      </AppText>
    </ModalSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  alternatives: {
    marginTop: gaps[4],
    paddingTop: gaps[16],
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  practiceButton: { flexGrow: 1, minWidth: '48%', paddingHorizontal: gaps[8] },
}));
