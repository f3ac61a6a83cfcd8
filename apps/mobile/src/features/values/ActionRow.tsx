import {
  formatRelativeDate,
  isActionOverdue,
  toLocalDate,
  type Action,
  type LocalDate,
} from '@linden/shared';
import { View } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { AppButton, AppText, Column, Row, Touchable } from '@/components/ui';
import { createStyleHook, radii, gaps, useAppTheme } from '@/theme';

import { useActionToggle } from './useActionToggle';

const STATUS_ICONS: Record<Action['status'], GlyphName> = {
  planned: 'checkbox-blank-circle-outline',
  done: 'check-circle',
  dropped: 'archive-outline',
};

function describeStatus({ status, dueDate, doneAt }: Action, today: LocalDate): string | null {
  if (status === 'dropped') return 'Set aside';
  if (doneAt !== null) return `Done ${formatRelativeDate(toLocalDate(new Date(doneAt)), today)}`;
  return dueDate === null ? null : `Due ${formatRelativeDate(dueDate, today)}`;
}

interface ActionRowProps {
  action: Action;
  today: LocalDate;
  onEdit: () => void;
}

export function ActionRow({ action, today, onEdit }: ActionRowProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const toggleDone = useActionToggle(action);
  const isDone = action.status === 'done';
  const overdueText = isActionOverdue(action, today) ? 'Overdue' : null;
  const statusText = describeStatus(action, today);

  const icon = (
    <Glyph
      name={STATUS_ICONS[action.status]}
      color={isDone ? colors.primary : colors.outline}
      size={30}
    />
  );

  const words = (
    <Column gap={4} style={styles.text}>
      <AppText variant="bodyStrong" color={action.status === 'planned' ? 'text' : 'textMuted'}>
        {action.text}
      </AppText>
      {statusText !== null && (
        <Row wraps gap={4}>
          {overdueText !== null && (
            <AppText variant="footnoteStrong" style={styles.overdue}>
              {overdueText}
            </AppText>
          )}
          <AppText variant="footnote" color="textMuted">
            {statusText}
          </AppText>
        </Row>
      )}
    </Column>
  );

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        {action.status === 'dropped' ? (
          <View style={styles.checkbox}>{icon}</View>
        ) : (
          <Touchable
            role="checkbox"
            aria-checked={isDone}
            accessibilityLabel={[action.text, overdueText, statusText].filter(Boolean).join(', ')}
            onPress={toggleDone}
            style={[styles.checkbox, !isDone && styles.wholeRow]}
          >
            {icon}
            {!isDone && words}
          </Touchable>
        )}
        {/* Only the tick itself unticks, because that clears the day on which it was done. */}
        {action.status !== 'planned' && words}
      </View>
      <AppButton
        label="Edit"
        accessibilityLabel={`Edit ${action.text}`}
        variant="plain"
        style={styles.editButton}
        onPress={onEdit}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tints, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  summary: { ...(isLargeText ? { paddingRight: gaps[16] } : { flex: 1 }), flexDirection: 'row' },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps[12],
    paddingLeft: gaps[16],
    paddingRight: gaps[12],
  },
  wholeRow: { flex: 1, paddingRight: 0 },
  text: {
    flex: 1,
    justifyContent: 'center',
    paddingTop: gaps[12],
    paddingBottom: isLargeText ? 0 : gaps[12],
  },
  overdue: {
    marginRight: gaps[4],
    paddingHorizontal: gaps[8],
    borderRadius: radii.control,
    overflow: 'hidden',
    color: tints.amber.foreground,
    backgroundColor: tints.amber.muted,
  },
  editButton: { alignSelf: isLargeText ? 'flex-end' : 'center' },
}));
