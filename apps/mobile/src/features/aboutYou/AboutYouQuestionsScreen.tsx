import { isBlank } from '@linden/shared';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppButton, AppText, Column, Page, Reveal, RowGroup } from '@/components/ui';
import { CountryGate } from '@/features/help';
import { presentToast, useAnnouncement, useAsyncAction, useSettings } from '@/hooks';

import { CircumstancePicker } from './CircumstancePicker';
import { LossPeriodPicker } from './LossPeriodPicker';
import { PartnerNameField } from './PartnerNameField';
import { useLossDetailsForm } from './useLossDetailsForm';

/** Asks one question a page, and saves each answer on the way to the next. */
export function AboutYouQuestionsScreen() {
  const form = useLossDetailsForm();
  const [stored] = useSettings('lossDetails');
  const [{ helplineCountry }] = useSettings('preferences');
  const [, updateHomeSettings] = useSettings('homeSettings');
  const [questionIndex, setQuestionIndex] = useState(0);

  const questions = [
    {
      title: 'Your partner',
      isAnswered: !isBlank(form.values.partnerName),
      isUnsaved: form.values.partnerName !== (stored.partnerName ?? ''),
      field: <PartnerNameField form={form} />,
    },
    {
      title: 'Roughly when',
      isAnswered: form.selectedPeriod !== null,
      isUnsaved: form.values.estimatedLossDate !== stored.estimatedLossDate,
      field: <LossPeriodPicker form={form} />,
    },
    {
      title: 'Where you live',
      isAnswered: helplineCountry !== null,
      isUnsaved: false,
      field: (
        <CountryGate>
          {(_country, changeRow) => <RowGroup tintName="teal">{changeRow}</RowGroup>}
        </CountryGate>
      ),
    },
    {
      title: 'How it is for you',
      isAnswered: form.values.circumstanceIds.length > 0,
      isUnsaved: form.values.circumstanceIds.join() !== stored.circumstanceIds.join(),
      field: <CircumstancePicker form={form} />,
    },
  ] as const;
  const { title, isAnswered, field } = questions[questionIndex] ?? questions[0];
  const isLast = questionIndex === questions.length - 1;
  const position = `Question ${questionIndex + 1} of ${questions.length}`;
  const answeredLabel = isLast ? 'Finish' : 'Next';
  useAnnouncement(`${position}. ${title}`);

  // Saving stores every field, so it waits until each drafted answer has been shown.
  const hasLaterDraft = questions.slice(questionIndex + 1).some(({ isUnsaved }) => isUnsaved);

  const submitAnswer = useAsyncAction(async () => {
    if (!hasLaterDraft && !(await form.saveChanges())) return;
    Keyboard.dismiss();
    if (!isLast) {
      setQuestionIndex(questionIndex + 1);
      return;
    }
    await updateHomeSettings({ invitationClosed: true });
    presentToast('You can change any of this in Settings, under About you.');
    form.closeScreen();
  });

  return (
    <Page
      background="card"
      footer={
        <AppButton
          label={isAnswered ? answeredLabel : 'Skip this question'}
          variant={isAnswered ? 'primary' : 'secondary'}
          onPress={submitAnswer}
        />
      }
    >
      <Reveal trigger={questionIndex}>
        <Column gap={4}>
          <AppText variant="footnoteStrong" color="primaryText">
            {position}
          </AppText>
          <AppText variant="display" role="heading">
            {title}
          </AppText>
        </Column>
      </Reveal>
      {form.notices}
      {field}
      {questionIndex === 0 ? (
        <AppText variant="footnote" color="textMuted">
          Your answers stay on this phone. Skip any that you like.
        </AppText>
      ) : (
        <AppButton
          label="Previous question"
          variant="plain"
          onPress={() => setQuestionIndex(questionIndex - 1)}
        />
      )}
    </Page>
  );
}
