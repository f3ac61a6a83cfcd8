import { StyleSheet } from 'react-native';

import { AppButton, Column, Reveal, Row } from '@/components/ui';
import { useAnnouncement } from '@/hooks';

import { DisplayModePicker } from './DisplayModePicker';
import { HelpOffer } from './HelpOffer';
import { ThoughtStream } from './stream/ThoughtStream';
import { ThoughtCard } from './ThoughtCard';
import { ThoughtPrompt, type PromptContent } from './ThoughtPrompt';
import type { ThoughtExercise } from './useThoughtExercise';

interface ThoughtContentProps {
  exercise: ThoughtExercise;
  promptContent: PromptContent;
  /** True once the main button closes the screen. */
  isFinished: boolean;
}

function ReframedThought({ exercise, isFinished }: ThoughtContentProps) {
  const { stage, shownText, isSaved, floatLeaf } = exercise;
  useAnnouncement(shownText);
  const actions = [
    !isSaved && { label: 'Save thought', onPress: exercise.saveThought },
    stage === 'leaf' && isFinished && { label: 'Let it float by', onPress: floatLeaf },
    stage === 'floated' && { label: 'See it again', onPress: exercise.restoreLeaf },
  ].filter((action) => action !== false);

  return (
    <>
      <Reveal trigger={stage}>
        <Column gap={8}>
          {stage === 'card' ? (
            <ThoughtCard text={shownText} />
          ) : (
            <ThoughtStream
              text={shownText}
              isDismissed={stage === 'floated'}
              onDismiss={floatLeaf}
            />
          )}
          <Row wraps gap={8}>
            {actions.map((action) => (
              <AppButton key={action.label} variant="secondary" style={styles.button} {...action} />
            ))}
          </Row>
        </Column>
      </Reveal>
      <DisplayModePicker mode={exercise.displayMode} onChange={exercise.selectDisplayMode} />
    </>
  );
}

export function ThoughtContent(props: ThoughtContentProps) {
  const { exercise, promptContent } = props;
  if (exercise.stage === 'writing') {
    return <ThoughtPrompt content={promptContent} exercise={exercise} />;
  }
  return (
    <>
      {exercise.stage === 'help' ? (
        <HelpOffer exercise={exercise} />
      ) : (
        <ReframedThought {...props} />
      )}
      <AppButton
        label={exercise.isSaved ? 'Try another thought' : 'Change the words'}
        variant="plain"
        onPress={exercise.editThought}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
