import { CHECK_IN_TAGS, isBlank, toLocalDate, type CheckIn } from '@linden/shared';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { useRecordForm } from '@/components/ui';
import { useRecoverableText } from '@/hooks';

import type { CheckInTag } from './labels';

/** storedCheckIn is null for a new check-in. */
export function useCheckInForm(storedCheckIn: CheckIn | null) {
  const scrollRef = useRef<ScrollView>(null);
  const initialMood = storedCheckIn?.mood ?? null;
  const initialTags = storedCheckIn?.tags ?? [];
  const initialNote = storedCheckIn?.note ?? '';
  const [mood, setMood] = useState(initialMood);
  const [tags, setTags] = useState(initialTags);
  const [note, setNote] = useRecoverableText(`checkIn-${storedCheckIn?.id ?? 'new'}`, initialNote);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { id, saveRecord, deleteRecord, discardDialog } = useRecordForm(
    'checkIn',
    storedCheckIn?.id,
    mood !== initialMood || tags.join() !== initialTags.join() || note !== initialNote
  );

  function toggleTag(toggledTag: CheckInTag) {
    setTags(
      CHECK_IN_TAGS.filter((tag) => (tag === toggledTag ? !tags.includes(tag) : tags.includes(tag)))
    );
  }

  function saveCheckIn() {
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
    saveRecord(() => [{ operation: 'save', type: 'checkIn', record }]);
  }

  return {
    mood,
    setMood,
    moodError: isSubmitted && mood === null ? 'Please choose one of these five first.' : null,
    tags,
    toggleTag,
    note,
    setNote,
    saveCheckIn,
    deleteCheckIn: deleteRecord,
    scrollRef,
    discardDialog,
  };
}
