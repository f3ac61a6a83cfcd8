import type { DraftKey } from '@linden/shared';

/** taskId is undefined for a new task. */
export function getCustomTaskDraftKey(taskId = ''): DraftKey {
  return { form: 'customTask', subject: taskId };
}

export function getTaskNotesDraftKey(taskId: string): DraftKey {
  return { form: 'taskNotes', subject: taskId };
}
