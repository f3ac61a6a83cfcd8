import { isBlank, MAX_LENGTH, type StepOfType } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppText, Column, Paragraphs, TextField, TouchableSurface } from '@/components/ui';
import { useSelfHarmCheck, useTemplateRenderer } from '@/hooks';
import { radii, gaps, useAppTheme } from '@/theme';

import { DisplayModePicker } from './DisplayModePicker';
import type { ThoughtExercise } from './useThoughtExercise';

export type PromptContent = Pick<StepOfType<'unhook'>, 'body' | 'prompt' | 'exampleThoughts'>;

interface ThoughtPromptProps {
  content: PromptContent;
  exercise: ThoughtExercise;
}

function ExampleThoughts({ content, exercise }: ThoughtPromptProps) {
  const tint = useAppTheme().tints.sky;
  return (
    <Column gap={8}>
      <AppText variant="bodyStrong">Or tap one that feels close</AppText>
      {content.exampleThoughts.map((thought) => (
        <TouchableSurface
          key={thought}
          tintName="sky"
          accessibilityLabel={thought}
          onPress={() => exercise.form.setValues({ text: thought })}
          style={[styles.example, { borderColor: tint.muted }]}
        >
          <AppText style={{ color: tint.foreground }}>{thought}</AppText>
        </TouchableSurface>
      ))}
    </Column>
  );
}

export function ThoughtPrompt({ content, exercise }: ThoughtPromptProps) {
  const renderText = useTemplateRenderer();
  const { form } = exercise;
  const hasText = !isBlank(form.values.text);
  const hasSelfHarmMention = useSelfHarmCheck(form.values.text);

  return (
    <>
      <Paragraphs template={content.body} />
      <Column>
        <AppText variant="heading" role="heading">
          {renderText(content.prompt)}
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
      {/* Hidden once she has typed, so that a tap never replaces her text. */}
      {!hasText && <ExampleThoughts content={content} exercise={exercise} />}
      {/* Offered here too, so that the stream can be declined before it is ever shown. */}
      {hasText && !hasSelfHarmMention && (
        <DisplayModePicker mode={exercise.displayMode} onChange={exercise.selectDisplayMode} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 84 },
  example: { paddingVertical: gaps[12], borderRadius: radii.control, borderWidth: 1 },
});
