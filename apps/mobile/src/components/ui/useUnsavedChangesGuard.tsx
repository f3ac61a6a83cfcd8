import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAsyncAction } from '@/hooks';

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
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isClosing.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  const discardChanges = useAsyncAction(async () => {
    await onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }, 'That could not be discarded. Please try again.');

  function closeScreen() {
    if (isClosing.current) return;
    isClosing.current = true;
    navigation.goBack();
  }

  const discardDialog = (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title="Leave without saving?"
      message="You have changes that you have not saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, closeScreen };
}
