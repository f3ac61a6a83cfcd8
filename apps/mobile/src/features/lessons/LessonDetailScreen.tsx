import { getLesson, getLessonProgress, getStepStatus, type Step } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { Scene } from '@/components/illustrations';
import {
  Column,
  LinkRow,
  Page,
  PageTitle,
  RevealOnReturn,
  RowGroup,
  TitledSection,
} from '@/components/ui';
import { useRecords } from '@/hooks';
import { LESSON_TINTS, useAppTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { LessonClosingCard, NextPracticeSection } from './LessonClosingCard';
import { LessonProgressSummary, STATUS_LABELS } from './LessonProgressSummary';
import { NextStepButton } from './NextStepButton';
import { describeStep, STEP_TYPES } from './stepTypes';

function StepRow({ step }: { step: Step }) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const status = getStepStatus(step.id, useRecords('stepProgress'));
  return (
    <LinkRow
      label={step.title}
      description={status === 'notStarted' ? describeStep(step) : STATUS_LABELS[status]}
      icon={STEP_TYPES[step.type].icon}
      tintName={LESSON_TINTS[step.lessonId]}
      trailing={
        status === 'complete' ? (
          <Glyph name="check-circle" color={colors.primary} size={28} />
        ) : undefined
      }
      onPress={() => navigation.navigate('StepPlayer', { stepId: step.id })}
    />
  );
}

export function LessonDetailScreen({ route, navigation }: ScreenProps<'LessonDetail'>) {
  const lesson = getLesson(route.params.lessonId);
  const progress = getLessonProgress(lesson, useRecords('stepProgress'));
  const isComplete = progress.status === 'complete';
  const [wasComplete] = useState(isComplete);
  const stepList = (
    <RowGroup>
      {lesson.steps.map((step) => (
        <StepRow key={step.id} step={step} />
      ))}
    </RowGroup>
  );

  return (
    <Page footer={<NextStepButton lesson={lesson} />}>
      <Scene sceneId={lesson.id} style={styles.cover} />
      <PageTitle title={lesson.title} subtitle={isComplete ? undefined : lesson.summary} />
      <RevealOnReturn isActive={isComplete && !wasComplete}>
        <Column gap={20}>
          <LessonProgressSummary lesson={lesson} progress={progress} />
          {isComplete && <LessonClosingCard lesson={lesson} />}
          {isComplete && <NextPracticeSection lesson={lesson} />}
        </Column>
      </RevealOnReturn>
      {isComplete ? <TitledSection title="Do a step again">{stepList}</TitledSection> : stepList}
      {lesson.id === 'L3' && (
        <RowGroup tintName={LESSON_TINTS.L3}>
          <LinkRow
            icon="sprout-outline"
            tintName={LESSON_TINTS.L3}
            label="Values & Actions"
            description="What you have chosen and planned"
            onPress={() => navigation.navigate('Values')}
          />
        </RowGroup>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 2.2 } });
