import { partitionActions, type Action, type LocalDate, type Value } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppButton, AppText, Row, Surface } from '@/components/ui';
import { createStyleHook, radii, layoutMetrics, gaps } from '@/theme';

import { ActionRow } from './ActionRow';
import { DeleteValueDialog } from './DeleteValueDialog';
import { PastActionList } from './PastActionList';

interface ValueCardProps {
  value: Value;
  actions: readonly Action[];
  today: LocalDate;
  stepId: string | undefined;
}

export function ValueCard({ value, actions, today, stepId }: ValueCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { currentActions, pastActions } = partitionActions(actions, today);
  const valueLabel = value.label;

  const renderAction = (action: Action) => (
    <ActionRow
      key={action.id}
      action={action}
      today={today}
      onEdit={() => navigation.navigate('ActionEditor', { valueLabel, actionId: action.id })}
    />
  );

  return (
    <Surface style={styles.card}>
      <Row wraps style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {valueLabel}
        </AppText>
        <AppButton
          label="Delete"
          accessibilityLabel={`Delete ${valueLabel}`}
          variant="plain"
          onPress={() => setIsDialogOpen(true)}
        />
      </Row>
      {currentActions.map(renderAction)}
      <AppButton
        label="Add an action"
        accessibilityLabel={`Add an action for ${valueLabel}`}
        icon="plus"
        variant="secondary"
        style={styles.addButton}
        onPress={() => navigation.navigate('ActionEditor', { valueLabel, stepId })}
      />
      {pastActions.length > 0 && (
        <PastActionList valueLabel={valueLabel} actions={pastActions} renderAction={renderAction} />
      )}
      <DeleteValueDialog
        value={value}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
      />
    </Surface>
  );
}

const useStyles = createStyleHook(({ tints }) => ({
  card: { gap: 0, padding: 0 },
  header: {
    minHeight: layoutMetrics.controlHeight,
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: gaps[4],
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: tints.amber.background,
  },
  title: {
    maxWidth: '100%',
    paddingLeft: gaps[16],
    paddingVertical: gaps[8],
    color: tints.amber.foreground,
  },
  addButton: { margin: gaps[16] },
}));
