import { createDoctorSummary, getCheckInRange } from '@linden/shared';

import type { Repository } from '@/services/repository/Repository';

/** Resolves to null when no note has this id. */
export async function loadDoctorNote(repository: Repository, noteId: string) {
  const note = await repository.doctorNote.get(noteId);
  if (!note) return null;

  const [earlierPage, moodCounts] = await Promise.all([
    repository.doctorNote.listPage(
      { cursor: null, limit: 1 },
      {
        id: { not: note.id },
        localDate: { max: note.localDate },
        createdAt: { max: note.createdAt },
      }
    ),
    repository.checkIn.countBy(['localDate', 'mood'], { localDate: getCheckInRange(note) }),
  ]);
  return { note, summary: createDoctorSummary(note, earlierPage.items[0] ?? null, moodCounts) };
}
