import { MAX_LENGTH, type StepOfType } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppText, Column, Paragraphs, TextField, TouchableSurface } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';
import { radii, gaps, useAppTheme } from '@/theme';

import type { ThoughtForm } from './useThoughtForm';

interface ThoughtPromptProps {
  step: StepOfType<'unhook'>;
  form: ThoughtForm;
}

export function ThoughtPrompt({ step, form }: ThoughtPromptProps) {
  const renderText = useTemplateRenderer();

  return (
    <>
      <Paragraphs template={step.body} />
      <Column>
        <AppText variant="heading" role="heading">
          {renderText(step.prompt)}
        </AppText>
        <TextField
          label="Your thought"
          {...form.bindText('text')}
          maxLength={MAX_LENGTH.thoughtText}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={styles.input}
        />
      </Column>
    </>
  );
}

/** Show it only while the field is blank, so that a tap never replaces typed text. */
export function ExampleThoughts({ step, form }: ThoughtPromptProps) {
  const tint = useAppTheme().tints.sky;
  return (
    <Column gap={8}>
      <AppText variant="bodyStrong">Or tap one that feels close</AppText>
      {step.exampleThoughts.map((thought) => (
        <TouchableSurface
          key={thought}
          tintName="sky"
          accessibilityLabel={thought}
          onPress={() => form.setValues({ text: thought })}
          style={[styles.example, { borderColor: tint.muted }]}
        >
          <AppText style={{ color: tint.foreground }}>{thought}</AppText>
        </TouchableSurface>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 84 },
  example: { paddingVertical: gaps[12], borderRadius: radii.control, borderWidth: 1 },
});
