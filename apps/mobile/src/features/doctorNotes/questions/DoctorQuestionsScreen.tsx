import {
  DOCTOR_QUESTIONS,
  isCrisisAnswer,
  LOSS_PERIOD_PROMPT,
  LOSS_PERIODS,
  type DoctorNote,
} from '@linden/shared';
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

import { RecordLoader } from '@/components/forms';
import { AppButton, Page } from '@/components/ui';
import { useAsyncAction, usePageBack } from '@/hooks';
import type { ScreenProps, StackRoutes } from '@/types/routes';

import { CrisisView } from './CrisisView';
import { QuestionPage } from './QuestionPage';
import { RequestsView } from './RequestsView';
import { useDoctorNoteForm } from './useDoctorNoteForm';
import { useQuestionPages } from './useQuestionPages';

const LOSS_QUESTION = {
  prompt: LOSS_PERIOD_PROMPT,
  answers: LOSS_PERIODS.map(({ label }) => ({ id: label, label })),
};

function DoctorQuestions({ storedNote }: { storedNote: DoctorNote | null }) {
  const navigation = useNavigation();
  const { key: source } = useRoute();
  const form = useDoctorNoteForm(storedNote);
  const { page, pageIndex, hasChangedPage, changePage } = useQuestionPages(form);
  const closeScreen = usePageBack(pageIndex > 0, () => changePage(-1));
  const showNextPage = () => changePage(1);

  const finishNote = useAsyncAction(async () => {
    if (!(await form.saveNote())) return;
    if (storedNote) return closeScreen();
    const params: StackRoutes['DoctorNote'] = { noteId: form.noteId };
    navigation.dispatch((state) => ({
      ...StackActions.replace('DoctorNote', params),
      source,
      target: state.key,
    }));
  });

  const finishLater = useAsyncAction(async () => {
    await form.saveDraft();
    closeScreen();
  });

  const notices = !hasChangedPage && form.notices;
  const questionProps = {
    number: pageIndex + 1,
    notices,
    onNext: showNextPage,
    exitButton: storedNote ? (
      <AppButton label="Save my changes" variant="plain" onPress={finishNote} />
    ) : (
      <AppButton label="Finish later" variant="plain" onPress={finishLater} />
    ),
  };

  // Each page has its own key, so that it opens at its top.
  if (page.kind === 'loss') {
    return (
      <QuestionPage
        key={pageIndex}
        {...questionProps}
        caption="To begin"
        question={LOSS_QUESTION}
        answerId={form.values.lossPeriod}
        onAnswer={(lossPeriod) => form.setValues({ lossPeriod })}
      />
    );
  }

  if (page.kind === 'question') {
    const questionIndex = DOCTOR_QUESTIONS.indexOf(page.question);
    return (
      <QuestionPage
        key={pageIndex}
        {...questionProps}
        caption="In the last two weeks"
        question={page.question}
        answerId={page.answerId}
        onAnswer={(answerId) => {
          form.setAnswer(questionIndex, answerId);
          if (isCrisisAnswer(page.question.id, answerId)) showNextPage();
        }}
      />
    );
  }

  const isCrisisPage = page.kind === 'crisis';
  return (
    <Page
      key={page.kind}
      footer={
        isCrisisPage ? (
          <AppButton label="Go on with my note" variant="secondary" onPress={showNextPage} />
        ) : (
          <AppButton label="See my note" onPress={finishNote} />
        )
      }
    >
      {isCrisisPage ? (
        <CrisisView />
      ) : (
        <>
          {notices}
          <RequestsView form={form} />
        </>
      )}
    </Page>
  );
}

export function DoctorQuestionsScreen({ route }: ScreenProps<'DoctorQuestions'>) {
  return (
    <RecordLoader type="doctorNote" id={route.params?.noteId}>
      {(storedNote) => <DoctorQuestions storedNote={storedNote} />}
    </RecordLoader>
  );
}
