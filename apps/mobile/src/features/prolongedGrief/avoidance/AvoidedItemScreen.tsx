import { AVOIDANCE_GUIDANCE, isAttemptOpen } from '@linden/shared';
import { useState } from 'react';

import {
  AppButton,
  AppText,
  Column,
  DeleteButton,
  LoadingPage,
  Page,
  RowGroup,
  SwitchRow,
} from '@/components/ui';
import { DoctorNoteLink } from '@/features/doctorNotes';
import { GuideScene } from '@/features/guides';
import { useCurrentHour } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { DifficultyOrderPage } from './DifficultyOrderPage';
import { StepCard } from './StepCard';
import { useAvoidedItem } from './useAvoidedItem';

export function AvoidedItemScreen({ navigation, route }: ScreenProps<'AvoidedItem'>) {
  const { itemId } = route.params;
  const { now, today } = useCurrentHour();
  const [isOrdering, setIsOrdering] = useState(false);
  const { data, hasFailed, retry, setRegained, deleteItem } = useAvoidedItem(itemId);

  if (hasFailed || !data) return <LoadingPage hasFailed={hasFailed} onRetry={retry} />;
  const { item, steps, attempts, latestAttempt } = data;

  if (isOrdering) {
    return (
      <DifficultyOrderPage
        type="approachStep"
        records={steps}
        onDone={() => setIsOrdering(false)}
      />
    );
  }

  // currentStep never advances by itself: it is the step of latestAttempt.
  const currentStep = steps.find(({ id }) => id === latestAttempt?.stepId) ?? steps[0];
  const verb = latestAttempt && isAttemptOpen(latestAttempt, now) ? 'Go on with' : 'Try';
  const addStep = () => navigation.navigate('ApproachStepEditor', { item });
  const tryStep = (stepId: string) => navigation.navigate('ApproachAttempt', { stepId });

  return (
    <Page
      title={item.text}
      {...(!currentStep && { subtitle: AVOIDANCE_GUIDANCE.firstStep })}
      footer={
        currentStep ? (
          <AppButton
            label={`${verb} step ${steps.indexOf(currentStep) + 1}`}
            onPress={() => tryStep(currentStep.id)}
          />
        ) : (
          <AppButton label="Choose a first step" onPress={addStep} />
        )
      }
    >
      {steps.map((step, index) => (
        <StepCard
          key={step.id}
          step={step}
          number={index + 1}
          attempts={attempts.filter(({ stepId }) => stepId === step.id)}
          today={today}
          onTry={() => tryStep(step.id)}
          onEdit={() => navigation.navigate('ApproachStepEditor', { item, stepId: step.id })}
        />
      ))}
      {currentStep && (
        <AppText color="textMuted">
          {AVOIDANCE_GUIDANCE.repetition}
          {attempts.length > 0 && ` ${AVOIDANCE_GUIDANCE.ratings}`}
        </AppText>
      )}
      {currentStep ? (
        <Column gap={8}>
          <AppButton label="Add a step" icon="plus" variant="secondary" onPress={addStep} />
          {steps.length > 1 && (
            <AppButton
              label="Change the order"
              icon="swap-vertical"
              variant="plain"
              onPress={() => setIsOrdering(true)}
            />
          )}
        </Column>
      ) : (
        <GuideScene sceneId="avoidance" />
      )}
      <RowGroup>
        <SwitchRow
          label="This is back in my life"
          isOn={item.isRegained}
          onChange={(isOn) => setRegained(item, isOn)}
        />
      </RowGroup>
      <DoctorNoteLink />
      <Column gap={8}>
        <AppButton
          label="Rename it"
          icon="pencil-outline"
          variant="plain"
          onPress={() => navigation.navigate('AvoidedItemEditor', { itemId })}
        />
        <DeleteButton
          recordName="item"
          variant="plain"
          message="Its steps and ratings will go too. This cannot be undone."
          onDelete={deleteItem}
        />
      </Column>
    </Page>
  );
}
