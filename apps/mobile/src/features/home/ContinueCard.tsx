import {
  countCompleteLessons,
  getLesson,
  getLessonProgress,
  LESSONS,
  type Step,
  type StepProgress,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard, LinkCard } from '@/components/cards';
import { AppText, Row } from '@/components/ui';
import { useRecords } from '@/hooks';
import { createStyleHook, radii } from '@/theme';

function formatLessonCount(progress: readonly StepProgress[]): string {
  return `${countCompleteLessons(progress)} of ${LESSONS.length} lessons complete`;
}

export const ContinueCard = memo(function ContinueCard({ step }: { step: Step }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const progress = useRecords('stepProgress');
  const position = `Lesson ${getLesson(step.lessonId).order}, step ${step.order}`;
  const lessonCount = formatLessonCount(progress);

  function openStep() {
    // A second tap would push both screens again.
    if (!navigation.isFocused()) return;
    // Mark complete returns to Lesson Detail, so it goes on the stack first.
    navigation.navigate('LessonDetail', { lessonId: step.lessonId });
    navigation.navigate('StepPlayer', { stepId: step.id });
  }

  return (
    <HeroCard
      caption={position}
      title={step.title}
      buttonText="Continue"
      accessibilityLabel={`${position}: ${step.title}. ${lessonCount}. Continue`}
      onPress={openStep}
    >
      <AppText variant="footnote" color="onHero">
        {lessonCount}
      </AppText>
      <Row gap={4}>
        {LESSONS.map((lesson) => (
          <View key={lesson.id} style={styles.segment}>
            <View style={[StyleSheet.absoluteFill, styles.bar, styles.track]} />
            <View
              style={[styles.bar, { width: `${getLessonProgress(lesson, progress).percent}%` }]}
            />
          </View>
        ))}
      </Row>
    </HeroCard>
  );
});

/** Replaces ContinueCard once every lesson is complete. */
export function RevisitLessonsCard() {
  const navigation = useNavigation();
  return (
    <LinkCard
      caption={formatLessonCount(useRecords('stepProgress'))}
      icon="book-open-page-variant-outline"
      title="Revisit any lesson"
      onPress={() => navigation.navigate('Tabs', { screen: 'Lessons' })}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  segment: { flex: 1 },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.onHero },
  track: { opacity: 0.25 },
}));
