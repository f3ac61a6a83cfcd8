import {
  listTaskQuestions,
  listUnansweredQuestions,
  UNSURE_ANSWER_ID,
  type PaperworkAnswer,
  type RecordChange,
} from '@linden/shared';
import { useState } from 'react';

import { useAsyncAction, useCommit, usePageBack } from '@/hooks';

function buildAnswerSave(id: string, answerId: string): RecordChange {
  const record = { id, answerId, updatedAt: new Date().toISOString() };
  return { operation: 'save', type: 'paperworkAnswer', record };
}

/** Stores each answer as it is given, and starts at the first question without one. */
export function useQuestionnaire(answers: readonly PaperworkAnswer[], closesOnFinish: boolean) {
  const commit = useCommit();
  const questions = listTaskQuestions();
  const unansweredQuestions = listUnansweredQuestions(answers);
  const firstUnansweredIndex = questions.findIndex(({ id }) => id === unansweredQuestions[0]?.id);
  const [index, setIndex] = useState(Math.max(0, firstUnansweredIndex));
  const closeScreen = usePageBack(index > 0, () => setIndex(index - 1));

  const answerQuestion = useAsyncAction(async (questionId: string, answerId: string) => {
    await commit([buildAnswerSave(questionId, answerId)]);
    if (index + 1 < questions.length) setIndex(index + 1);
    else if (closesOnFinish) closeScreen();
  });

  const skipQuestions = useAsyncAction(async () => {
    await commit(unansweredQuestions.map(({ id }) => buildAnswerSave(id, UNSURE_ANSWER_ID)));
    if (closesOnFinish) closeScreen();
  });

  return { questions, index, answerQuestion, skipQuestions };
}
