import { getLesson, type Step } from '@linden/shared';
import type { ReactNode } from 'react';

import { AppButton, AppText, Column, Page } from '@/components/ui';
import { LESSON_TINTS, useAppTheme } from '@/theme';

import { FooterNote } from './FooterNote';
import { SecondaryActions, type SecondaryAction } from './SecondaryActions';
import { useStepExit, type StepExitOptions } from './useStepExit';

interface StepPageProps extends StepExitOptions {
  step: Step;
  /** The step's own controls, pinned until isWorkDone. */
  footer: ReactNode;
  /** Makes Mark complete the pinned main button, in place of footer. */
  isWorkDone?: boolean;
  /** One short line above the main button, such as where her work was saved. */
  note?: string | null;
  /** Offered beside Leave once isWorkDone. */
  repeatAction?: SecondaryAction | null;
  children: ReactNode;
}

/** The frame of every step type. Its one pinned main button is always the next thing to do. */
export function StepPage({
  step,
  footer,
  isWorkDone = false,
  note = null,
  repeatAction = null,
  children,
  ...exitOptions
}: StepPageProps) {
  const lesson = getLesson(step.lessonId);
  const tint = useAppTheme().tints[LESSON_TINTS[lesson.id]];
  const exitStep = useStepExit(step.id, exitOptions);
  const completeAction = { label: 'Mark complete', onPress: () => exitStep('complete') };
  const secondaryActions = [
    { label: 'Leave', onPress: () => exitStep('leave') },
    isWorkDone ? repeatAction : completeAction,
  ].filter((action) => action !== null);

  return (
    <Page
      footer={
        <>
          <FooterNote text={note} />
          {isWorkDone ? <AppButton icon="check" {...completeAction} /> : footer}
          <SecondaryActions placement="footer" actions={secondaryActions} />
        </>
      }
    >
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
      <SecondaryActions placement="content" actions={secondaryActions} />
    </Page>
  );
}
