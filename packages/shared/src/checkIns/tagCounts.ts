import { CHECK_IN_TAGS, type CheckIn, type CheckInTag } from '../records';

const TOP_TAG_COUNT = 3;

export interface TagCount {
  tag: CheckInTag;
  count: number;
}

/** Returns the three most frequent tags and any that tie with the third, most frequent first. */
export function listTopTags(
  groups: readonly (Pick<CheckIn, 'tags'> & { count: number })[]
): TagCount[] {
  const countTag = (tag: CheckInTag) =>
    groups.reduce((sum, { tags, count }) => (tags.includes(tag) ? sum + count : sum), 0);
  const tagCounts = CHECK_IN_TAGS.map((tag) => ({ tag, count: countTag(tag) }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  const minCount = tagCounts[TOP_TAG_COUNT - 1]?.count ?? 0;
  return tagCounts.filter(({ count }) => count >= minCount);
}
