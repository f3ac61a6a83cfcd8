import {
  hasTimeLimit,
  isTaskFinished,
  TASK_STATUS_LABELS,
  TIME_LIMIT_LABEL,
  type ListedTask,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import { AppText, Row, Touchable } from '@/components/ui';
import { useAsyncAction } from '@/hooks';
import { gaps, useAppTheme } from '@/theme';

import { STATUS_ICONS } from '../statusIcons';
import { useTaskStatusWriter } from '../useTaskStatusWriter';

function describeTask(task: ListedTask): string {
  return [
    task.status !== 'open' && TASK_STATUS_LABELS[task.status],
    hasTimeLimit(task) && !isTaskFinished(task) && TIME_LIMIT_LABEL,
  ]
    .filter(Boolean)
    .join('. ');
}

/** The checkbox sets task.status to 'done' or 'open'. The rest of the row opens the task. */
export function TaskRow({ task }: { task: ListedTask }) {
  const navigation = useNavigation();
  const { colors, isLargeText } = useAppTheme();
  const saveStatus = useAsyncAction(useTaskStatusWriter());
  const isFinished = isTaskFinished(task);
  const description = describeTask(task);

  return (
    <Row gap={4} style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isFinished}
        accessibilityLabel={`Finished: ${task.title}`}
        onPress={() => saveStatus(task.id, isFinished ? 'open' : 'done')}
        style={styles.checkbox}
      >
        <Glyph
          name={STATUS_ICONS[task.status]}
          color={task.status === 'open' ? colors.outline : colors.primary}
          size={30}
        />
      </Touchable>
      <Touchable
        accessibilityLabel={description ? `${task.title}, ${description}` : task.title}
        onPress={() => navigation.navigate('Task', { taskId: task.id })}
        style={styles.link}
      >
        <View style={styles.text}>
          <AppText variant="subheading" color={isFinished ? 'textMuted' : 'text'}>
            {task.title}
          </AppText>
          {description !== '' && (
            <AppText variant="footnote" color="textMuted">
              {description}
            </AppText>
          )}
        </View>
        {!isLargeText && <Glyph name="chevron-right" color={colors.outline} />}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: gaps[8], paddingRight: gaps[16] },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
  link: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps[8],
    paddingVertical: gaps[12],
  },
  text: { flex: 1 },
});
