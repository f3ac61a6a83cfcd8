import type { ReadingId, TopicId } from '@linden/shared';

export type SupportRoutes = {
  HardMoments: undefined;
  FindSupport: undefined;
  Topic: { topicId: TopicId };
  Reading: { readingId: ReadingId };
};
