import { getLessonProgress, LESSONS, type Lesson } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Scene } from '@/components/illustrations';
import { AppText, Column, Page, TouchableSurface } from '@/components/ui';
import { useRecords } from '@/hooks';
import { spacing } from '@/theme';

import { formatLessonProgress, LessonProgressSummary } from './LessonProgressSummary';

function LessonCard({ lesson }: { lesson: Lesson }) {
  const navigation = useNavigation();
  const progress = getLessonProgress(lesson, useRecords('stepProgress'));
  return (
    <TouchableSurface
      accessibilityLabel={`Lesson ${lesson.order}, ${lesson.title}. ${lesson.summary} ${formatLessonProgress(progress)}, ${lesson.steps.length} steps`}
      onPress={() => navigation.navigate('LessonDetail', { lessonId: lesson.id })}
      style={styles.card}
    >
      <Scene sceneId={lesson.id} style={styles.cover} />
      <Column style={styles.body}>
        <Column gap={4}>
          <AppText variant="footnoteStrong" color="textMuted">{`Lesson ${lesson.order}`}</AppText>
          <AppText variant="title">{lesson.title}</AppText>
          <AppText color="textMuted">{lesson.summary}</AppText>
        </Column>
        <LessonProgressSummary lesson={lesson} progress={progress} />
      </Column>
    </TouchableSurface>
  );
}

export function LessonsScreen() {
  return (
    <Page title="Lessons" subtitle="Take them in any order, at your own pace.">
      {LESSONS.map((lesson) => (
        <LessonCard key={lesson.id} lesson={lesson} />
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  cover: { aspectRatio: 2.4, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  body: { padding: spacing[16] },
});
