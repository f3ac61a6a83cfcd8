import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenVisible } from '@/hooks';
import { createStyleHook, radii, gaps } from '@/theme';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { ModalTitle } from './ModalTitle';
import { Column } from './Stack';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called for either answer, so that a toast from onConfirm is never behind the dialog. */
  onClose: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A native modal would otherwise stay above the lock screen.
  const isScreenVisible = useIsScreenVisible();
  if (!isOpen || !isScreenVisible) return null;

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop} onAccessibilityEscape={onClose}>
        <ScrollView
          style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <ModalTitle title={title} />
          <AppText>{message}</AppText>
          <Column gap={8} style={styles.buttons}>
            <AppButton
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={handleConfirm}
            />
            <AppButton
              label={cancelLabel}
              variant={isDestructive ? 'primary' : 'plain'}
              onPress={onClose}
            />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: gaps[20],
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  content: { gap: gaps[8], padding: gaps[20] },
  buttons: { marginTop: gaps[12] },
}));
