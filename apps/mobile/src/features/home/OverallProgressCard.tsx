import { countCompleteLessons, getLessonProgress, LESSONS } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, ProgressTrack, Row, TouchableSurface } from '@/components/ui';
import { useRecords } from '@/hooks';

export function OverallProgressCard() {
  const navigation = useNavigation();
  const progress = useRecords('stepProgress');
  const summary = `${countCompleteLessons(progress)} of ${LESSONS.length} lessons complete`;
  return (
    <TouchableSurface
      tintName="teal"
      accessibilityLabel={summary}
      onPress={() => navigation.navigate('Tabs', { screen: 'Lessons' })}
    >
      <AppText variant="subheading">{summary}</AppText>
      <Row gap={4}>
        {LESSONS.map((lesson) => (
          <View key={lesson.id} style={styles.segment}>
            <ProgressTrack percent={getLessonProgress(lesson, progress).percent} />
          </View>
        ))}
      </Row>
    </TouchableSurface>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1 } });
