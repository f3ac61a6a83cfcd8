import type { ApproachAttempt, ApproachStep, LocalDate } from '@linden/shared';
import { StyleSheet, View } from 'react-native';

import { AppButton, AppText, Row, Surface } from '@/components/ui';

import { AttemptTable } from './AttemptTable';

interface StepCardProps {
  step: ApproachStep;
  number: number;
  attempts: readonly ApproachAttempt[];
  today: LocalDate;
  onTry: () => void;
  onEdit: () => void;
}

export function StepCard({ step, number, attempts, today, onTry, onEdit }: StepCardProps) {
  const tryLabel = attempts.length > 0 ? 'Try it again' : 'Try it';
  return (
    <Surface>
      <View>
        <AppText variant="footnoteStrong" color="textMuted">{`Step ${number}`}</AppText>
        <AppText variant="subheading" role="heading">
          {step.text}
        </AppText>
      </View>
      {attempts.length > 0 && <AttemptTable attempts={attempts} today={today} />}
      <Row wraps gap={8}>
        <AppButton
          label={tryLabel}
          accessibilityLabel={`${tryLabel}: ${step.text}`}
          variant="secondary"
          style={styles.tryButton}
          onPress={onTry}
        />
        <AppButton
          label="Edit"
          accessibilityLabel={`Edit ${step.text}`}
          variant="plain"
          onPress={onEdit}
        />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({ tryButton: { flexGrow: 1 } });
