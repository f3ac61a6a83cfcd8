import { CHECK_IN_TAGS, createRecordId, isBlank, toLocalDate, type CheckIn } from '@linden/shared';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { useUnsavedChangesGuard } from '@/components/ui';
import {
  DELETE_FAILED_MESSAGE,
  SAVE_FAILED_MESSAGE,
  useAsyncAction,
  useCommit,
  useRecoverableText,
} from '@/hooks';

import type { CheckInTag } from './labels';

/** storedCheckIn is null for a new check-in. */
export function useCheckInForm(storedCheckIn: CheckIn | null) {
  const commit = useCommit();
  const pendingRef = useRef(false);
  const scrollRef = useRef<ScrollView>(null);
  const initialMood = storedCheckIn?.mood ?? null;
  const initialTags = storedCheckIn?.tags ?? [];
  const initialNote = storedCheckIn?.note ?? '';
  const [id] = useState(() => storedCheckIn?.id ?? createRecordId());
  const [mood, setMood] = useState(initialMood);
  const [tags, setTags] = useState(initialTags);
  const [note, setNote] = useRecoverableText(`checkIn-${storedCheckIn?.id ?? 'new'}`, initialNote);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { discardDialog, closeScreen } = useUnsavedChangesGuard(
    mood !== initialMood || tags.join() !== initialTags.join() || note !== initialNote
  );

  function toggleTag(toggledTag: CheckInTag) {
    setTags(
      CHECK_IN_TAGS.filter((tag) => (tag === toggledTag ? !tags.includes(tag) : tags.includes(tag)))
    );
  }

  const saveCheckIn = useAsyncAction(
    async () => {
      if (mood === null) {
        setIsSubmitted(true);
        Keyboard.dismiss();
        scrollRef.current?.scrollTo({ y: 0, animated: false });
        return;
      }
      const now = new Date();
      const record = {
        id,
        mood,
        tags,
        note: isBlank(note) ? null : note,
        localDate: storedCheckIn?.localDate ?? toLocalDate(now),
        at: storedCheckIn?.at ?? now.toISOString(),
        updatedAt: now.toISOString(),
      };
      await commit([{ operation: 'save', type: 'checkIn', record }]);
      closeScreen();
    },
    SAVE_FAILED_MESSAGE,
    pendingRef
  );

  const deleteCheckIn = useAsyncAction(
    async () => {
      await commit([{ operation: 'delete', type: 'checkIn', id }]);
      closeScreen();
    },
    DELETE_FAILED_MESSAGE,
    pendingRef
  );

  return {
    mood,
    setMood,
    moodError: isSubmitted && mood === null ? 'Please choose one of these five first.' : null,
    tags,
    toggleTag,
    note,
    setNote,
    saveCheckIn,
    deleteCheckIn,
    scrollRef,
    discardDialog,
  };
}
