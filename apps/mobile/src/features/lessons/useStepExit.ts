import type { DraftFields } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useUnsavedChangesGuard } from '@/components/ui';
import { useAppStateListener, useAsyncAction } from '@/hooks';

import { useStepWriter } from './useStepRecords';

export interface StepExitOptions {
  /** Returns the state to restore next time. Called on Leave, Back and backgrounding. */
  getDraft?: () => DraftFields;
  /** Writes the step's own records before Mark complete or Leave. A rejection keeps the step open. */
  beforeExit?: (reason: 'complete' | 'leave') => Promise<void>;
  /** Makes Back ask Keep editing / Discard. Leave never asks. */
  hasUnsavedText?: boolean;
  /** Reverts what was autosaved. The draft's text is cleared afterwards. */
  onDiscard?: () => Promise<void>;
}

/** Handles every way out of a step: Mark complete, Leave, Back and backgrounding. */
export function useStepExit(
  stepId: string,
  { getDraft, beforeExit, hasUnsavedText = false, onDiscard }: StepExitOptions
) {
  const navigation = useNavigation();
  const { saveDraft, saveCompletion } = useStepWriter(stepId);
  const isExitSaved = useRef(false);

  const { discardDialog, closeScreen } = useUnsavedChangesGuard(hasUnsavedText, async () => {
    await onDiscard?.();
    await saveDraft({ ...getDraft?.(), text: null });
    isExitSaved.current = true;
  });

  const exitStep = useAsyncAction(async (reason: 'complete' | 'leave') => {
    if (isExitSaved.current) return;
    await beforeExit?.(reason);
    await (reason === 'complete' ? saveCompletion() : saveDraft(getDraft?.() ?? {}));
    isExitSaved.current = true;
    closeScreen();
  });

  const saveCurrentDraft = useAsyncAction(async () => {
    if (!isExitSaved.current) await saveDraft(getDraft?.() ?? {});
  });

  useAppStateListener((appState) => {
    if (appState !== 'active') saveCurrentDraft();
  });
  const handleBack = useEffectEvent(() => saveCurrentDraft());
  useEffect(() => navigation.addListener('beforeRemove', () => handleBack()), [navigation]);

  return { exitStep, discardDialog };
}
