import { DOCTOR_QUESTIONS, type DoctorQuestion } from '@linden/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, Column, Page, ProgressTrack, RadioList, Row } from '@/components/ui';
import { EmergencySigns } from '@/features/sessions';
import { useTemplateRenderer } from '@/hooks';

import { QuestionHeading } from './QuestionHeading';

/** The time since the death, then DOCTOR_QUESTIONS. */
const QUESTION_COUNT = DOCTOR_QUESTIONS.length + 1;

interface QuestionPageProps {
  question: Omit<DoctorQuestion, 'id' | 'topic'>;
  /** Counted from 1. */
  number: number;
  caption: string;
  answerId: string | null;
  /** Called with null to clear the answer. */
  onAnswer: (answerId: string | null) => void;
  onNext: () => void;
  notices: ReactNode;
  exitButton: ReactNode;
}

export function QuestionPage({
  question,
  number,
  caption,
  answerId,
  onAnswer,
  onNext,
  notices,
  exitButton,
}: QuestionPageProps) {
  const promptText = useTemplateRenderer()(question.prompt);

  return (
    <Page
      footer={
        <Row gap={8}>
          {answerId === null ? (
            <AppButton label="Skip" variant="secondary" style={styles.skip} onPress={onNext} />
          ) : (
            <AppButton
              label="Clear"
              accessibilityLabel="Clear my answer"
              variant="plain"
              style={styles.skip}
              onPress={() => onAnswer(null)}
            />
          )}
          <AppButton
            label="Next"
            disabled={answerId === null}
            style={styles.next}
            onPress={onNext}
          />
        </Row>
      }
    >
      {notices}
      <Column gap={8}>
        <Row wraps gap={4} style={styles.progress}>
          <AppText variant="footnoteStrong" color="textMuted" maxScale={1.3}>
            {caption}
          </AppText>
          <AppText variant="footnote" color="textMuted" maxScale={1.3}>
            {`${number} of ${QUESTION_COUNT}`}
          </AppText>
        </Row>
        <ProgressTrack percent={(number / QUESTION_COUNT) * 100} />
      </Column>
      <Column gap={4}>
        <QuestionHeading text={promptText} />
        {question.hint !== undefined && (
          <AppText color="textMuted" maxScale={1.3}>
            {question.hint}
          </AppText>
        )}
      </Column>
      <RadioList
        label={promptText}
        options={question.answers}
        selectedId={answerId}
        onSelect={onAnswer}
      />
      {question.showsEmergencySigns && <EmergencySigns />}
      {exitButton}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'space-between' },
  skip: { flexGrow: 1 },
  next: { flexGrow: 3 },
});
