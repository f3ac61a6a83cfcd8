import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAsyncAction, useCloseScreen } from '@/hooks';

import { ConfirmDialog } from './ConfirmDialog';

/**
 * Asks Keep editing / Discard before any kind of back navigation. Render discardDialog in the
 * screen, and call closeScreen after a successful save. The screen stays if onDiscard rejects.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => Promise<void>
) {
  const navigation = useNavigation();
  const removeScreen = useCloseScreen();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isClosing.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setIsDialogOpen(true);
    }
  });

  function closeScreen() {
    isClosing.current = true;
    removeScreen();
  }

  const discardChanges = useAsyncAction(async () => {
    await onDiscard?.();
    closeScreen();
  }, 'That could not be discarded. Please try again.');

  const discardDialog = (
    <ConfirmDialog
      isOpen={isDialogOpen}
      title="Leave without saving?"
      message="You have changes that you have not saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setIsDialogOpen(false)}
    />
  );

  return { discardDialog, closeScreen };
}
