import type { Lesson, LessonProgress, ProgressStatus } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppText, Column, ProgressTrack, Row } from '@/components/ui';
import { LESSON_TINTS } from '@/theme';

export const STATUS_LABELS: Record<ProgressStatus, string> = {
  notStarted: 'Not started',
  inProgress: 'In progress',
  complete: 'Complete',
};

export function formatLessonProgress({ status, percent }: LessonProgress): string {
  return `${STATUS_LABELS[status]}, ${percent}%`;
}

export function LessonProgressSummary({
  lesson,
  progress,
}: {
  lesson: Lesson;
  progress: LessonProgress;
}) {
  return (
    <Column gap={8}>
      <Row wraps gap={4} style={styles.row}>
        <AppText variant="footnoteStrong">{formatLessonProgress(progress)}</AppText>
        <AppText variant="footnote" color="textMuted">{`${lesson.steps.length} steps`}</AppText>
      </Row>
      <ProgressTrack percent={progress.percent} tintName={LESSON_TINTS[lesson.id]} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
