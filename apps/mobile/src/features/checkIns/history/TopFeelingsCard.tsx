import { listTopTags, type LocalDate, type TagCount } from '@linden/shared';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, ProgressTrack, QueryErrorNotice, Row, Surface } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

import { TAG_LABELS } from '../labels';

function FeelingRow({ tag, count, maxCount }: TagCount & { maxCount: number }) {
  const countText = count === 1 ? 'once' : `${count} times`;
  return (
    <Column gap={4} accessible role="group" aria-label={`${TAG_LABELS[tag]}, ${countText}`}>
      <Row wraps gap={4} style={styles.labels}>
        <AppText variant="bodyStrong">{TAG_LABELS[tag]}</AppText>
        <AppText color="textMuted">{countText}</AppText>
      </Row>
      <ProgressTrack percent={(100 * count) / maxCount} />
    </Column>
  );
}

/** min and max are the first and last days counted. */
export function TopFeelingsCard({ min, max }: { min: LocalDate; max: LocalDate }) {
  const query = useCallback(
    async (repository: Repository) =>
      listTopTags(await repository.checkIn.countBy(['tags'], { localDate: { min, max } })),
    [min, max]
  );
  const { data: tagCounts = [], hasFailed, retry } = useRepositoryQuery(['checkIn'], query);
  const maxCount = tagCounts[0]?.count;

  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  if (maxCount === undefined) return null;
  return (
    <Surface>
      <AppText variant="subheading" role="heading">
        Feelings you named most
      </AppText>
      {tagCounts.map((tagCount) => (
        <FeelingRow key={tagCount.tag} {...tagCount} maxCount={maxCount} />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({ labels: { justifyContent: 'space-between' } });
