import { isBlank, type StepOfType } from '@linden/shared';
import { useState } from 'react';

import { AppButton, Reveal } from '@/components/ui';
import { StepPage } from '@/features/lessons';
import { presentSaveFailure, useAnnouncement, usePreferences, useSelfHarmCheck } from '@/hooks';

import { DisplayModePicker, type DisplayMode } from './DisplayModePicker';
import { HelpOffer } from './HelpOffer';
import { ThoughtStream } from './stream/ThoughtStream';
import { ThoughtCard } from './ThoughtCard';
import { ExampleThoughts, ThoughtPrompt } from './ThoughtPrompt';
import { UnhookFooter } from './UnhookFooter';
import { useThoughtForm } from './useThoughtForm';

export function UnhookStep({ step }: { step: StepOfType<'unhook'> }) {
  const form = useThoughtForm(step.id);
  const { stage } = form;
  const hasSelfHarmMention = useSelfHarmCheck(form.values.text);
  const { preferences, updatePreferences } = usePreferences();
  // Local state, so that the stream can be declined even when the choice cannot be saved.
  const [displayMode, setDisplayMode] = useState(preferences.thoughtDisplayMode);

  useAnnouncement(stage.name === 'reframed' ? stage.reframed : null);

  function selectDisplayMode(thoughtDisplayMode: DisplayMode) {
    setDisplayMode(thoughtDisplayMode);
    updatePreferences({ thoughtDisplayMode }).catch(presentSaveFailure);
  }

  // Also offered while editing, so that the stream can be declined before it is ever shown.
  const displayModePicker = <DisplayModePicker mode={displayMode} onChange={selectDisplayMode} />;
  const ThoughtDisplay = displayMode === 'stream' ? ThoughtStream : ThoughtCard;

  return (
    <StepPage
      step={step}
      hasPrimaryAction={stage.name !== 'reframed' || !form.isSaved}
      footer={<UnhookFooter form={form} />}
      form={form}
    >
      {stage.name === 'editing' && (
        <>
          <ThoughtPrompt step={step} form={form} />
          {isBlank(form.values.text) && <ExampleThoughts step={step} form={form} />}
          {!isBlank(form.values.text) && !hasSelfHarmMention && displayModePicker}
        </>
      )}
      {stage.name === 'reframed' && (
        <>
          <Reveal>
            <ThoughtDisplay text={stage.reframed} />
          </Reveal>
          {displayModePicker}
        </>
      )}
      {stage.name === 'help' && <HelpOffer form={form} />}
      {stage.name !== 'editing' && (
        <AppButton
          label={form.isSaved ? 'Try another thought' : 'Change the words'}
          variant="plain"
          onPress={form.editThought}
        />
      )}
    </StepPage>
  );
}
