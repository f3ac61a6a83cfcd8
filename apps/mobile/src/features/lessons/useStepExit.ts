import { useEffect, useRef } from 'react';

import type { EmbeddedForm } from '@/components/forms';
import { presentSaveFailure, useAsyncAction, useCloseScreen, useCommit } from '@/hooks';

import { buildStepCompletion, buildStepStart } from './stepChanges';

export interface StepExitOptions {
  /** The step's input. Leave keeps it as a draft, Back asks, and Mark complete drops it. */
  form?: EmbeddedForm;
  /** Set once she has done something in the step. Changing the form also starts it. */
  hasStarted?: boolean;
  /** Writes the step's own records first. The step stays open on false or a rejection. */
  beforeExit?: (reason: 'complete' | 'leave') => Promise<boolean | void>;
  /** Called once Mark complete is stored. */
  onCompleted?: () => void;
}

/** Marks the step in progress once it is started, and returns Mark complete and Leave. */
export function useStepExit(
  stepId: string,
  { form, hasStarted = false, beforeExit, onCompleted }: StepExitOptions
) {
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const hasExited = useRef(false);
  const isStarted = hasStarted || (form?.isDirty ?? false);

  useEffect(() => {
    if (isStarted) commit((cache) => buildStepStart(stepId, cache)).catch(presentSaveFailure);
  }, [commit, isStarted, stepId]);

  return useAsyncAction(async (reason: 'complete' | 'leave') => {
    if (hasExited.current || (await beforeExit?.(reason)) === false) return;
    if (reason === 'complete') {
      await (form?.finish ?? commit)((cache) => buildStepCompletion(stepId, cache));
      onCompleted?.();
    } else {
      await form?.saveDraft();
      await commit((cache) => buildStepStart(stepId, cache));
    }
    hasExited.current = true;
    (form?.closeScreen ?? closeScreen)();
  });
}
