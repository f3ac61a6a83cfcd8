import type { PaperworkAnswer } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Scene } from '@/components/illustrations';
import { AppButton, AppText, Column, Page, RadioList, Reveal } from '@/components/ui';
import { CountryChoices, useCountry } from '@/features/help';
import { useAnnouncement } from '@/hooks';
import { useAppTheme } from '@/theme';

import { useQuestionnaire } from './useQuestionnaire';

const TITLE = 'Things to sort out';

interface QuestionnaireProps {
  answers: readonly PaperworkAnswer[];
  closesOnFinish?: boolean;
}

function QuestionPage({ answers, closesOnFinish = false }: QuestionnaireProps) {
  const { isLargeText } = useAppTheme();
  const { questions, index, answerQuestion, skipQuestions } = useQuestionnaire(
    answers,
    closesOnFinish
  );
  const question = questions[index];
  useAnnouncement(question?.prompt ?? null);
  if (!question) return null;
  const selectedId = answers.find(({ id }) => id === question.id)?.answerId ?? null;

  return (
    <Page
      title={TITLE}
      subtitle="A few questions, to leave out what does not apply to you."
      footer={<AppButton label="Skip to the list" variant="secondary" onPress={skipQuestions} />}
    >
      {!isLargeText && <Scene sceneId="moneyHomeAndWork" style={styles.scene} />}
      <Reveal key={question.id}>
        <Column>
          <Column gap={4}>
            <AppText variant="footnoteStrong" color="textMuted">
              {`Question ${index + 1} of ${questions.length}`}
            </AppText>
            <AppText variant="heading" role="heading">
              {question.prompt}
            </AppText>
          </Column>
          <RadioList
            label={question.prompt}
            options={question.answers}
            selectedId={selectedId}
            onSelect={(answerId) => answerQuestion(question.id, answerId)}
          />
        </Column>
      </Reveal>
    </Page>
  );
}

/** Asks for the country first, unless she has chosen one or has begun the questions. */
export function Questionnaire(props: QuestionnaireProps) {
  const { country, isElsewhere, selectCountry } = useCountry();
  const [isCountrySkipped, setIsCountrySkipped] = useState(props.answers.length > 0);
  if (country || isElsewhere || isCountrySkipped) return <QuestionPage {...props} />;

  return (
    <Page
      title={TITLE}
      subtitle="The jobs that follow a death, one or two at a time."
      footer={
        <AppButton label="Not now" variant="secondary" onPress={() => setIsCountrySkipped(true)} />
      }
    >
      <CountryChoices selectedCode={undefined} onSelect={selectCountry} />
    </Page>
  );
}

const styles = StyleSheet.create({ scene: { aspectRatio: 2.4 } });
