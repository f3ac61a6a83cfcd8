import { DOCTOR_QUESTIONS, isCrisisAnswer, toLocalDate, type DoctorQuestion } from '@linden/shared';
import { useState } from 'react';

import { useAppStateListener, useCurrentHour } from '@/hooks';

import type { DoctorNoteForm } from './useDoctorNoteForm';

type NotePage =
  | { kind: 'loss' | 'crisis' | 'requests' }
  | { kind: 'question'; question: DoctorQuestion; answerId: string | null };

function listPages(answerIds: readonly (string | null)[]): NotePage[] {
  const questionPages = DOCTOR_QUESTIONS.flatMap((question, index): NotePage[] => {
    const page = { kind: 'question', question, answerId: answerIds[index] ?? null } as const;
    return isCrisisAnswer(question.id, page.answerId) ? [page, { kind: 'crisis' }] : [page];
  });
  return [{ kind: 'loss' }, ...questionPages, { kind: 'requests' }];
}

/** Resumes after the last answer. With an answer from an earlier day, it shows every page again. */
export function useQuestionPages({ values, restoredDraft, firstAnswerDate }: DoctorNoteForm) {
  const { today } = useCurrentHour();
  const pages = listPages(values.answerIds);
  const [pageIndex, setPageIndex] = useState(() => {
    if (!restoredDraft || firstAnswerDate !== today) return 0;
    return pages.findLastIndex((page) => page.kind === 'question' && page.answerId !== null) + 1;
  });
  const [hasChangedPage, setHasChangedPage] = useState(false);

  const [visitDate, setVisitDate] = useState(today);
  const [isReviewDue, setIsReviewDue] = useState(false);
  useAppStateListener((appState) => {
    const currentDate = toLocalDate(new Date());
    if (appState !== 'active' || currentDate === visitDate) return;
    setVisitDate(currentDate);
    setIsReviewDue(true);
  });
  // Waits while the crisis page shows, because the user may be returning from its call.
  if (isReviewDue && pages[pageIndex]?.kind !== 'crisis') {
    setIsReviewDue(false);
    setPageIndex(0);
  }

  // The draft was discarded.
  if (!restoredDraft && !hasChangedPage && pageIndex > 0) setPageIndex(0);

  function changePage(offset: -1 | 1) {
    setHasChangedPage(true);
    setPageIndex(pageIndex + offset);
  }

  const page: NotePage = pages[pageIndex] ?? { kind: 'requests' };
  return { page, pageIndex, hasChangedPage, changePage };
}
