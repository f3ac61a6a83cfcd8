import { getLessonProgress, LESSONS, type Lesson } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppText, Column, CoverCard, Page } from '@/components/ui';
import { useRecords } from '@/hooks';

import { formatLessonProgress, LessonProgressSummary } from './LessonProgressSummary';

function LessonCard({ lesson }: { lesson: Lesson }) {
  const navigation = useNavigation();
  const progress = getLessonProgress(lesson, useRecords('stepProgress'));
  return (
    <CoverCard
      sceneId={lesson.id}
      accessibilityLabel={`Lesson ${lesson.order}, ${lesson.title}. ${lesson.summary} ${formatLessonProgress(progress)}, ${lesson.steps.length} steps`}
      onPress={() => navigation.navigate('LessonDetail', { lessonId: lesson.id })}
    >
      <AppText variant="footnoteStrong" color="textMuted">{`Lesson ${lesson.order}`}</AppText>
      <AppText variant="title">{lesson.title}</AppText>
      <Column>
        <AppText color="textMuted">{lesson.summary}</AppText>
        <LessonProgressSummary lesson={lesson} progress={progress} />
      </Column>
    </CoverCard>
  );
}

function FindSupportCard() {
  const navigation = useNavigation();
  const summary = 'Answers on sleep, guilt, money, family and more.';
  return (
    <CoverCard
      sceneId="isThisNormal"
      accessibilityLabel={`Find support. ${summary}`}
      onPress={() => navigation.navigate('FindSupport')}
    >
      <AppText variant="title">Find support</AppText>
      <AppText color="textMuted">{summary}</AppText>
    </CoverCard>
  );
}

export function LessonsScreen() {
  return (
    <Page title="Lessons" subtitle="Take them in any order, at your own pace.">
      {LESSONS.map((lesson) => (
        <LessonCard key={lesson.id} lesson={lesson} />
      ))}
      <FindSupportCard />
    </Page>
  );
}
