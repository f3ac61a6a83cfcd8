import type { StepOfType } from '@linden/shared';
import { useState } from 'react';

import { AppButton, Paragraphs } from '@/components/ui';
import { StepPage } from '@/features/lessons';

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
    <StepPage step={step} hasPrimaryAction={!hasStarted}>
      <Paragraphs template={step.body} />
      <BreathingOptions settings={settings} onChange={setSettings} />
      <AppButton
        label="Start"
        icon="play"
        variant={hasStarted ? 'secondary' : 'primary'}
        onPress={handleStart}
      />
    </StepPage>
  );
}
