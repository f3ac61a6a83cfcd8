import {
  hasTimeLimit,
  TASK_PERIOD_LABELS,
  TIME_LIMIT_LABEL,
  type ListedTask,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Column, TouchableSurface } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';
import { useAppTheme } from '@/theme';

import { TimeLimitLine } from '../timeLimits/TimeLimitLine';

export function NextTaskCard({ task }: { task: ListedTask }) {
  const navigation = useNavigation();
  const { tints, isLargeText } = useAppTheme();
  const renderText = useTemplateRenderer();
  const periodLabel = TASK_PERIOD_LABELS[task.period];
  const summary = task.declaration && !isLargeText ? renderText(task.declaration.summary) : null;
  const timing = hasTimeLimit(task) ? `${periodLabel}. ${TIME_LIMIT_LABEL}.` : periodLabel;

  return (
    <TouchableSurface
      tintName="sky"
      accessibilityLabel={[task.title, summary, timing].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
      style={styles.card}
    >
      <Column gap={4} style={styles.text}>
        <AppText variant="heading">{task.title}</AppText>
        {summary !== null && <AppText>{summary}</AppText>}
        {hasTimeLimit(task) ? (
          <TimeLimitLine variant="footnoteStrong" text={timing} />
        ) : (
          <AppText variant="footnoteStrong" color="textMuted">
            {timing}
          </AppText>
        )}
      </Column>
      <Glyph name="chevron-right" color={tints.sky.foreground} />
    </TouchableSurface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
