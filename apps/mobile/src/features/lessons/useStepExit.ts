import { createStepDraft, type StepDraftFields } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { EmbeddedForm } from '@/components/forms';
import {
  presentSaveFailure,
  useAppStateListener,
  useAsyncAction,
  useCloseScreen,
  useCommit,
} from '@/hooks';

import { buildStepCompletion, buildStepStart } from './stepChanges';

export interface StepExitOptions {
  /** The step's input. Leave keeps it as a draft, Back asks, and Mark complete drops it. */
  form?: EmbeddedForm;
  /** Set once she has done something in the step. Changing the form also starts it. */
  hasStarted?: boolean;
  /** Writes the step's own records first. The step stays open on false or a rejection. */
  beforeExit?: (reason: 'complete' | 'leave') => Promise<boolean | void>;
  /** Returns the state to restore next time. Called on Leave, Back and backgrounding. */
  getDraft?: () => StepDraftFields;
}

/** Marks the step in progress once it is started, and returns Mark complete and Leave. */
export function useStepExit(
  stepId: string,
  { form, hasStarted = false, beforeExit, getDraft }: StepExitOptions
) {
  const navigation = useNavigation();
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const hasExited = useRef(false);
  const isStarted = hasStarted || (form?.isDirty ?? false);

  useEffect(() => {
    if (isStarted) commit((cache) => buildStepStart(stepId, cache)).catch(presentSaveFailure);
  }, [commit, isStarted, stepId]);

  const saveStepDraft = useAsyncAction(async () => {
    if (!getDraft || hasExited.current) return;
    const record = createStepDraft(stepId, getDraft());
    await commit([{ operation: 'save', type: 'stepDraft', record }]);
  });
  useAppStateListener((appState) => appState !== 'active' && saveStepDraft());
  const handleBack = useEffectEvent(() => saveStepDraft());
  useEffect(() => navigation.addListener('beforeRemove', () => handleBack()), [navigation]);

  return useAsyncAction(async (reason: 'complete' | 'leave') => {
    if (hasExited.current || (await beforeExit?.(reason)) === false) return;
    if (reason === 'complete') {
      await (form?.finish ?? commit)((cache) => buildStepCompletion(stepId, cache));
    } else {
      saveStepDraft();
      await form?.saveDraft();
      await commit((cache) => buildStepStart(stepId, cache));
    }
    hasExited.current = true;
    (form?.closeScreen ?? closeScreen)();
  });
}
