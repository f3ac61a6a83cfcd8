import { BREATHING_EXERCISE, type StepOfType } from '@linden/shared';
import { useState } from 'react';

import { AppButton, Paragraphs } from '@/components/ui';
import { StepPage } from '@/features/lessons';
import { FavoriteSwitch } from '@/features/sessions';

import { BreathingOptions } from './BreathingOptions';
import { useBreathingSetup } from './useBreathingSetup';

export function BreathingStep({ step }: { step: StepOfType<'breathing'> }) {
  const { settings, setSettings, startBreathing } = useBreathingSetup(step.id);
  const [hasStarted, setHasStarted] = useState(false);

  function handleStart() {
    setHasStarted(true);
    startBreathing();
  }

  return (
    <StepPage
      step={step}
      hasStarted={hasStarted}
      hasPrimaryAction={!hasStarted}
      footer={
        <AppButton
          label="Start"
          icon="play"
          variant={hasStarted ? 'secondary' : 'primary'}
          isRepeatable
          onPress={handleStart}
        />
      }
    >
      <Paragraphs template={step.body} />
      <BreathingOptions settings={settings} onChange={setSettings} />
      <FavoriteSwitch exerciseId={BREATHING_EXERCISE.id} />
    </StepPage>
  );
}
