import { buildTaskSave, type TaskStatus } from '@linden/shared';

import { useCommit } from '@/hooks';
import { useServices } from '@/store';

/** Reads the record inside the write queue, so that a status change never overwrites newer notes. */
export function useTaskStatusWriter(): (taskId: string, status: TaskStatus) => Promise<void> {
  const { repository } = useServices();
  const commit = useCommit();
  return (taskId, status) =>
    commit(async () => [
      buildTaskSave(taskId, await repository.paperworkTask.get(taskId), { status }),
    ]);
}
