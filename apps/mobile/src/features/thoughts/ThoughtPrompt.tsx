import { MAX_LENGTH, type StepOfType } from '@linden/shared';
import { useEffect, useRef, type RefObject } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { AppText, Column, Paragraphs, TextField, TouchableSurface } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';
import { radii, gaps, useAppTheme } from '@/theme';

import type { ThoughtForm } from './useThoughtForm';

interface ThoughtPromptProps {
  step: StepOfType<'unhook'>;
  form: ThoughtForm;
  scrollRef: RefObject<ScrollView | null>;
}

export function ThoughtPrompt({ step, form, scrollRef }: ThoughtPromptProps) {
  const renderText = useTemplateRenderer();
  const promptOffsetY = useRef(0);

  // Continue is pinned, so it can be pressed while the field and its error are out of view.
  useEffect(() => {
    if (form.error === null) return;
    scrollRef.current?.scrollTo({ y: promptOffsetY.current, animated: false });
  }, [form.error, scrollRef]);

  return (
    <>
      <Paragraphs template={step.body} />
      <Column onLayout={({ nativeEvent }) => (promptOffsetY.current = nativeEvent.layout.y)}>
        <AppText variant="heading" role="heading">
          {renderText(step.prompt)}
        </AppText>
        <TextField
          label="Your thought"
          value={form.text}
          onChangeText={form.changeText}
          maxLength={MAX_LENGTH.thoughtText}
          error={form.error}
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
export function ExampleThoughts({ step, form }: Omit<ThoughtPromptProps, 'scrollRef'>) {
  const tint = useAppTheme().tints.sky;
  return (
    <Column gap={8}>
      <AppText variant="bodyStrong">Or tap one that feels close</AppText>
      {step.exampleThoughts.map((thought) => (
        <TouchableSurface
          key={thought}
          tintName="sky"
          accessibilityLabel={thought}
          onPress={() => form.changeText(thought)}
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
