import { isBlank } from '@linden/shared';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, OptionRow, TextField } from '@/components/ui';

const IDEAS_LABEL = 'Or start from an idea';

interface IdeaFieldProps<Idea> extends ComponentProps<typeof TextField> {
  ideas: readonly Idea[];
  onSelectIdea: (idea: Idea) => void;
}

/** A text field over ideas that fill it. They go once the text is her own, so none overwrites it. */
export function IdeaField<Idea extends { text: string }>({
  ideas,
  onSelectIdea,
  ...fieldProps
}: IdeaFieldProps<Idea>) {
  const { value } = fieldProps;
  const showsIdeas = ideas.some(({ text }) => isBlank(value) || text === value);

  return (
    <>
      <TextField
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.input}
        {...fieldProps}
      />
      {showsIdeas && (
        <Column gap={8}>
          <AppText variant="bodyStrong">{IDEAS_LABEL}</AppText>
          <Column gap={8} role="radiogroup" aria-label={IDEAS_LABEL}>
            {ideas.map((idea) => (
              <OptionRow
                key={idea.text}
                role="radio"
                label={idea.text}
                isSelected={idea.text === value}
                onPress={() => onSelectIdea(idea)}
              />
            ))}
          </Column>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 84 } });
