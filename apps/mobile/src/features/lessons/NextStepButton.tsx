import { findNextLesson, findUnfinishedStep, type Lesson } from '@linden/shared';
import { StackActions, useNavigation } from '@react-navigation/native';

import { AppButton } from '@/components/ui';
import { useRecords } from '@/hooks';

/** Leads to the lesson's first unfinished step, then to the next lesson, then to Find support. */
export function NextStepButton({ lesson }: { lesson: Lesson }) {
  const navigation = useNavigation();
  const progress = useRecords('stepProgress');
  const step = findUnfinishedStep(lesson, progress);
  const nextLesson = findNextLesson(lesson, progress);

  if (step) {
    return (
      <AppButton
        label={`Go to step ${step.order}`}
        onPress={() => navigation.navigate('StepPlayer', { stepId: step.id })}
      />
    );
  }
  if (nextLesson) {
    const action = StackActions.replace('LessonDetail', { lessonId: nextLesson.id });
    return (
      <AppButton
        label={`Go to Lesson ${nextLesson.order}`}
        onPress={() => navigation.dispatch(action)}
      />
    );
  }
  return <AppButton label="Find support" onPress={() => navigation.navigate('FindSupport')} />;
}
