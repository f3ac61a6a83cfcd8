import { getLesson, type Step } from '@linden/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Column, Page } from '@/components/ui';
import { LESSON_TINTS, gaps, useAppTheme } from '@/theme';

import { useStepExit, type StepExitOptions } from './useStepExit';

interface StepPageProps extends StepExitOptions {
  step: Step;
  /** Set while the step shows a primary button of its own, so that Mark complete is secondary. */
  hasPrimaryAction?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every step type: its title, then the content, then Mark complete and Leave. */
export function StepPage({
  step,
  hasPrimaryAction = false,
  footer,
  children,
  ...exitOptions
}: StepPageProps) {
  const lesson = getLesson(step.lessonId);
  const tint = useAppTheme().tints[LESSON_TINTS[lesson.id]];
  const exitStep = useStepExit(step.id, exitOptions);

  return (
    <Page footer={footer}>
      <Column gap={4}>
        <AppText variant="footnoteStrong" style={{ color: tint.foreground }}>
          {`${lesson.title}, step ${step.order} of ${lesson.steps.length}`}
        </AppText>
        <AppText variant="title" role="heading">
          {step.title}
        </AppText>
      </Column>
      {exitOptions.form?.notices}
      {children}
      <Column gap={8} style={styles.exitButtons}>
        <AppButton
          label="Mark complete"
          icon="check"
          variant={hasPrimaryAction ? 'secondary' : 'primary'}
          onPress={() => exitStep('complete')}
        />
        <AppButton label="Leave" variant="plain" onPress={() => exitStep('leave')} />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ exitButtons: { marginTop: 'auto', paddingTop: gaps[8] } });
