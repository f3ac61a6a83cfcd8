import {
  createRecordId,
  getFieldError,
  type CrisisContact,
  type RecordChange,
  type SafetyPlanItem,
} from '@linden/shared';
import { useRef, useState } from 'react';

import { useUnsavedChangesGuard } from '@/components/ui';
import {
  DELETE_FAILED_MESSAGE,
  SAVE_FAILED_MESSAGE,
  useAsyncAction,
  useCommit,
  useRecords,
} from '@/hooks';

/** Keeps the safety plan's copies of a contact in step, so that it never dials an old number. */
function createPlanChanges(
  planItems: SafetyPlanItem[],
  previous: CrisisContact,
  { label, phone, updatedAt }: CrisisContact
): RecordChange[] {
  return planItems
    .filter((item) => item.text === previous.label && item.phone === previous.phone)
    .map((item) => ({
      operation: 'save',
      type: 'safetyPlanItem',
      record: { ...item, text: label, phone, updatedAt },
    }));
}

export function useContactForm(contactId: string | undefined) {
  const commit = useCommit();
  const pendingRef = useRef(false);
  const storedContact = useRecords('crisisContact').find((contact) => contact.id === contactId);
  const [id] = useState(() => contactId ?? createRecordId());
  const [label, setLabel] = useState(storedContact?.label ?? '');
  const [phone, setPhone] = useState(storedContact?.phone ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { discardDialog, closeScreen } = useUnsavedChangesGuard(
    label !== (storedContact?.label ?? '') || phone !== (storedContact?.phone ?? '')
  );
  const errors = {
    label: getFieldError('contactLabel', label),
    phone: getFieldError('phone', phone),
  };

  const saveContact = useAsyncAction(
    async () => {
      setIsSubmitted(true);
      if (errors.label !== null || errors.phone !== null) return;

      const updatedAt = new Date().toISOString();
      const record = {
        id,
        label,
        phone,
        createdAt: storedContact?.createdAt ?? updatedAt,
        updatedAt,
      };
      await commit(({ safetyPlanItem }) => [
        { operation: 'save', type: 'crisisContact', record },
        ...(storedContact ? createPlanChanges(safetyPlanItem, storedContact, record) : []),
      ]);
      closeScreen();
    },
    SAVE_FAILED_MESSAGE,
    pendingRef
  );

  const deleteContact = useAsyncAction(
    async () => {
      await commit([{ operation: 'delete', type: 'crisisContact', id }]);
      closeScreen();
    },
    DELETE_FAILED_MESSAGE,
    pendingRef
  );

  return {
    label,
    setLabel,
    phone,
    setPhone,
    errors: isSubmitted ? errors : { label: null, phone: null },
    saveContact,
    deleteContact,
    discardDialog,
  };
}
