import { calculateDailyMoods, type CheckIn, type DailyMood } from '@linden/shared';

import type { RecordFilter, Repository } from '@/services/repository/Repository';

/** SQLite does the counting, so at most five rows a day are read, and no notes. */
export async function listDailyMoods(
  repository: Repository,
  filter: RecordFilter<CheckIn>
): Promise<DailyMood[]> {
  return calculateDailyMoods(await repository.checkIn.countBy(['localDate', 'mood'], filter));
}
