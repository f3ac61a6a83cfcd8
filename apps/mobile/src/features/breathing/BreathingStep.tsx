import { BREATHING_EXERCISE, type StepOfType } from '@linden/shared';
import { useState } from 'react';

import { AppButton, Paragraphs } from '@/components/ui';
import { StepPage } from '@/features/lessons';
import { FavoriteSwitch } from '@/features/sessions';
import { usePreferences } from '@/hooks';

import { BreathingOptions } from './BreathingOptions';
import { useBreathingSetup } from './useBreathingSetup';

export function BreathingStep({ step }: { step: StepOfType<'breathing'> }) {
  const { settings, setSettings, startBreathing } = useBreathingSetup(step.id);
  const [hasStarted, setHasStarted] = useState(false);
  const [initialSettings] = useState(settings);
  const { updatePreferences } = usePreferences();

  async function saveSettings() {
    if (settings !== initialSettings) await updatePreferences(settings);
  }

  function handleStart() {
    setHasStarted(true);
    startBreathing();
  }

  return (
    <StepPage
      step={step}
      hasStarted={hasStarted}
      beforeExit={saveSettings}
      footer={<AppButton label="Start" icon="play" isRepeatable onPress={handleStart} />}
      isWorkDone={hasStarted}
      repeatAction={{ label: 'Start again', onPress: startBreathing }}
    >
      <Paragraphs template={step.body} />
      <BreathingOptions settings={settings} onChange={setSettings} />
      <FavoriteSwitch exerciseId={BREATHING_EXERCISE.id} />
    </StepPage>
  );
}
