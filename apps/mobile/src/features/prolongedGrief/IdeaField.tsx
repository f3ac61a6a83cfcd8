import { isBlank } from '@linden/shared';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column, RadioList, TextField } from '@/components/ui';

const IDEAS_LABEL = 'Or start from an idea';

interface IdeaFieldProps<Idea> extends ComponentProps<typeof TextField> {
  ideas: readonly Idea[];
  onSelectIdea: (idea: Idea) => void;
}

/** ideas are hidden once value is the user's own text, so that selecting one cannot overwrite it. */
export function IdeaField<Idea extends { text: string }>({
  ideas,
  onSelectIdea,
  ...fieldProps
}: IdeaFieldProps<Idea>) {
  const { value } = fieldProps;
  const showsIdeas = ideas.some(({ text }) => isBlank(value) || text === value);

  function selectIdea(text: string) {
    const idea = ideas.find((candidate) => candidate.text === text);
    if (idea) onSelectIdea(idea);
  }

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
          <RadioList
            label={IDEAS_LABEL}
            options={ideas.map(({ text }) => ({ id: text, label: text }))}
            selectedId={value}
            onSelect={selectIdea}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 84 } });
