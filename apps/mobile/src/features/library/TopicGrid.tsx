import { TOPICS, type TopicId } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, LinkRow, Row, RowGroup, TouchableSurface } from '@/components/ui';
import { gaps, useAppTheme } from '@/theme';

import { DeferredScene } from './SceneThumbnail';

export const TopicGrid = memo(function TopicGrid() {
  const navigation = useNavigation();
  const { isLargeText } = useAppTheme();
  const openTopic = (topicId: TopicId) => navigation.navigate('Topic', { topicId });

  // Large titles need the full width, where only one card with a picture would be in view.
  if (isLargeText) {
    return (
      <RowGroup>
        {TOPICS.map(({ id, title }) => (
          <LinkRow key={id} label={title} onPress={() => openTopic(id)} />
        ))}
      </RowGroup>
    );
  }

  return (
    <Row wraps style={styles.grid}>
      {TOPICS.map(({ id, title }) => (
        <TouchableSurface
          key={id}
          accessibilityLabel={title}
          onPress={() => openTopic(id)}
          style={styles.card}
        >
          <DeferredScene sceneId={id} style={styles.cover} />
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
        </TouchableSurface>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexBasis: '40%', gap: 0, padding: 0 },
  cover: { aspectRatio: 16 / 9, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  title: { padding: gaps[12] },
});
