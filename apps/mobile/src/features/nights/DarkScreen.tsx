import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Touchable } from '@/components/ui';
import { useAnnouncement, useAppStateListener, useOpenHelpNow } from '@/hooks';
import { gaps, layoutMetrics } from '@/theme';

/** True black, which an OLED display does not light at all. */
const BACKGROUND_COLOR = '#000000';
/** The dimmest warm gray with 4.5:1 contrast on black. */
const LABEL_COLOR = '#7D7466';

/** Covers the whole display. Help now stays where the header has it. */
export function DarkScreen({ onClose }: { onClose: () => void }) {
  const insets = useSafeAreaInsets();
  const openHelpNow = useOpenHelpNow();
  useAnnouncement('The screen is dark.');
  useAppStateListener((appState) => {
    if (appState === 'background') onClose();
  });

  function handleHelpNow() {
    onClose();
    openHelpNow();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label="Dark screen"
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      <View testID="dark-screen" style={styles.screen} onAccessibilityEscape={onClose}>
        <Touchable
          accessibilityLabel="Show the controls"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        >
          {null}
        </Touchable>
        <Touchable
          accessibilityLabel="Help now"
          isRepeatable
          onPress={handleHelpNow}
          style={[styles.helpButton, { marginTop: insets.top, marginRight: insets.right }]}
        >
          <AppText variant="bodyStrong" style={styles.helpLabel}>
            Help now
          </AppText>
        </Touchable>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'flex-end', backgroundColor: BACKGROUND_COLOR },
  helpButton: {
    minHeight: layoutMetrics.headerHeight,
    justifyContent: 'center',
    paddingHorizontal: gaps[32],
  },
  helpLabel: { color: LABEL_COLOR },
});
