import {
  appendNoteHistoryEntry,
  getNoteWeekStart,
  hasNoteHistoryEntry,
  selectWeeklyNote,
  type LocalDate,
  type WeeklyNote,
} from '@linden/shared';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useIsScreenVisible, useSettings } from '@/hooks';

/** Returns this week's note, or null while notes are off. Records it once the screen is visible. */
export function useWeeklyNote(today: LocalDate): WeeklyNote | null {
  const isVisible = useIsScreenVisible();
  const [{ estimatedLossDate }] = useSettings('lossDetails');
  const [{ weeklyNotesEnabled, noteHistory }, updateHomeSettings] = useSettings('homeSettings');
  const weekStart = getNoteWeekStart(today);
  const note = useMemo(
    () =>
      weeklyNotesEnabled ? selectWeeklyNote({ weekStart, estimatedLossDate, noteHistory }) : null,
    [weeklyNotesEnabled, weekStart, estimatedLossDate, noteHistory]
  );

  const recordEntry = useEffectEvent((entry: (typeof noteHistory)[number]) => {
    if (hasNoteHistoryEntry(noteHistory, entry)) return;
    // After a failed write, the next visit selects the same note and records it.
    updateHomeSettings({ noteHistory: appendNoteHistoryEntry(noteHistory, entry) }).catch(() => {});
  });
  useEffect(() => {
    if (isVisible && note) recordEntry({ noteId: note.id, weekStart });
  }, [isVisible, note, weekStart]);

  return note;
}
