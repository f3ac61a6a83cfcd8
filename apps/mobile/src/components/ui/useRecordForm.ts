import { createRecordId, type RecordType } from '@linden/shared';
import { useRef, useState } from 'react';

import {
  DELETE_FAILED_MESSAGE,
  presentToast,
  SAVE_FAILED_MESSAGE,
  useAsyncAction,
  useCommit,
} from '@/hooks';
import type { ChangeFactory } from '@/store';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * Save, Delete and Discard for a screen that edits one record. Each closes the screen on success.
 * storedId is undefined for a new record.
 */
export function useRecordForm(
  type: RecordType,
  storedId: string | undefined,
  hasUnsavedChanges: boolean
) {
  const commit = useCommit();
  const pendingRef = useRef(false);
  const [id] = useState(() => storedId ?? createRecordId());
  const { discardDialog, closeScreen } = useUnsavedChangesGuard(hasUnsavedChanges);

  const saveRecord = useAsyncAction(
    async (createChanges: ChangeFactory, successMessage?: string) => {
      await commit(createChanges);
      if (successMessage !== undefined) presentToast(successMessage);
      closeScreen();
    },
    SAVE_FAILED_MESSAGE,
    pendingRef
  );

  const deleteRecord = useAsyncAction(
    async () => {
      await commit([{ operation: 'delete', type, id }]);
      closeScreen();
    },
    DELETE_FAILED_MESSAGE,
    pendingRef
  );

  return { id, saveRecord, deleteRecord, discardDialog };
}
