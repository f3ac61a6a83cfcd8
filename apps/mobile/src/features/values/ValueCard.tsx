import { formatCount, type Action, type LocalDate, type Value } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppButton, AppText, RevealOnReturn, Row, Surface } from '@/components/ui';
import { createStyleHook, radii, layoutMetrics, gaps } from '@/theme';

import type { ValueSummary } from './actionQueries';
import { ActionRow } from './ActionRow';
import { DeleteValueDialog } from './DeleteValueDialog';
import { PastActionList } from './PastActionList';

interface ValueCardProps {
  value: Value;
  summary: ValueSummary;
  today: LocalDate;
  /** An action created after this time is scrolled into view. */
  openedAt: string;
  stepId: string | undefined;
  onShowMorePlanned: () => void;
}

export function ValueCard({
  value,
  summary,
  today,
  openedAt,
  stepId,
  onShowMorePlanned,
}: ValueCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { listedActions, morePlannedCount, pastCount } = summary;
  const morePlannedLabel = `${formatCount(morePlannedCount)} more planned`;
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
      {listedActions.map((action) =>
        action.createdAt < openedAt ? (
          renderAction(action)
        ) : (
          <RevealOnReturn key={action.id} isActive>
            {renderAction(action)}
          </RevealOnReturn>
        )
      )}
      {listedActions.length === 0 && (
        <AppText color="textMuted" style={styles.emptyText}>
          Nothing is planned just now.
        </AppText>
      )}
      {morePlannedCount > 0 && (
        <AppButton
          label={morePlannedLabel}
          accessibilityLabel={`${morePlannedLabel} for ${valueLabel}`}
          icon="chevron-down"
          variant="plain"
          onPress={onShowMorePlanned}
        />
      )}
      <AppButton
        label="Add an action"
        accessibilityLabel={`Add an action for ${valueLabel}`}
        icon="plus"
        variant="plain"
        style={styles.addButton}
        onPress={() => navigation.navigate('ActionEditor', { valueLabel, stepId })}
      />
      {pastCount > 0 && (
        <PastActionList value={value} summary={summary} renderAction={renderAction} />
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
  emptyText: { paddingHorizontal: gaps[16], paddingTop: gaps[16] },
  addButton: { justifyContent: 'flex-start', marginBottom: gaps[4] },
}));
