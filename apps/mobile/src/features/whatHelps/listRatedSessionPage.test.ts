import { createExerciseSession } from '@linden/shared';
import { createMemoryRepository } from '@test/repository/memoryRepository';

import { listRatedSessionPage } from './listRatedSessionPage';

const RATINGS = [
  { intensityBefore: 0 },
  {},
  { intensityAfter: 3 },
  { intensityBefore: 7, intensityAfter: 2 },
];

it('pages every rated session once, newest first', async () => {
  const repository = createMemoryRepository();
  for (const [index, ratings] of [...RATINGS, ...RATINGS].entries()) {
    const fields = { id: String(index), kind: 'guided', ...ratings };
    await repository.exerciseSession.save(createExerciseSession(fields, new Date(2026, index)));
  }

  const firstPage = await listRatedSessionPage(repository, { cursor: null, limit: 4 });
  const lastPage = await listRatedSessionPage(repository, {
    cursor: firstPage.nextCursor,
    limit: 4,
  });

  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id).join('')).toBe('764320');
  expect(lastPage.nextCursor).toBeNull();
});
