import { TOPICS } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { AppText, Row, TouchableSurface } from '@/components/ui';
import { createStyleHook, gaps } from '@/theme';

import { DeferredScene } from './SceneThumbnail';

export const TopicGrid = memo(function TopicGrid() {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Row wraps style={styles.grid}>
      {TOPICS.map(({ id, title }) => (
        <TouchableSurface
          key={id}
          accessibilityLabel={title}
          onPress={() => navigation.navigate('Topic', { topicId: id })}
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

const useStyles = createStyleHook(({ isLargeText }) => ({
  grid: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%', gap: 0, padding: 0 },
  cover: {
    aspectRatio: isLargeText ? 2.8 : 16 / 9,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  title: { padding: gaps[12] },
}));
