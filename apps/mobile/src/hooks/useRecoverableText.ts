import { createStepDraft } from '@linden/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { presentSaveFailure } from './toast';
import { useAppStateListener } from './useAppStateListener';
import { useCommit } from './useCommit';
import { useRecords } from './useRecords';

/**
 * useState for a form's text that survives the app being killed in the background. The text is
 * stored as a draft under draftId until the form closes.
 */
export function useRecoverableText(draftId: string, initialText: string) {
  const commit = useCommit();
  const draft = useRecords('stepDraft').find(({ stepId }) => stepId === draftId);
  const [text, setText] = useState(draft?.text ?? initialText);

  useAppStateListener((appState) => {
    if (appState === 'active' || text === (draft?.text ?? initialText)) return;
    const record = createStepDraft(draftId, { text });
    commit([{ operation: 'save', type: 'stepDraft', record }]).catch(presentSaveFailure);
  });

  const deleteDraft = useEffectEvent(() => {
    // Android also unmounts the app when it destroys a backgrounded activity.
    if (!draft || AppState.currentState !== 'active') return;
    commit([{ operation: 'delete', type: 'stepDraft', id: draftId }]).catch(presentSaveFailure);
  });
  useEffect(() => () => deleteDraft(), []);

  return [text, setText] as const;
}
