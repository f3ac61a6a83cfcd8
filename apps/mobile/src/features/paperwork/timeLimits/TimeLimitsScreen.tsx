import {
  listCountryNotes,
  listTasks,
  listTimeLimitedTasks,
  TASK_STATUS_LABELS,
  TIME_LIMIT_CAVEAT,
  type ListedTask,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Column, LinkRow, Notice, Page, RowGroup } from '@/components/ui';
import { CountryGate } from '@/features/help';
import { useTemplateRenderer } from '@/hooks';
import { gaps } from '@/theme';

import { TaskListLoader } from '../TaskListLoader';
import { TimeLimitLine } from './TimeLimitLine';

const GENERAL_LIST_MESSAGE =
  'Linden has no dates for your country, so this list is general. Ask about each of these soon.';

function TaskTimeLimits({ task }: { task: ListedTask }) {
  const navigation = useNavigation();
  const renderText = useTemplateRenderer();
  const { id, title, status, declaration, countryNotes } = task;
  return (
    <RowGroup>
      <LinkRow
        label={title}
        description={
          declaration && status === 'open'
            ? renderText(declaration.summary)
            : TASK_STATUS_LABELS[status]
        }
        onPress={() => navigation.navigate('Task', { taskId: id })}
      />
      {countryNotes.map((note) => (
        <Column key={note.title} gap={4} style={styles.note}>
          <AppText variant="footnoteStrong" color="textMuted">
            {note.title}
          </AppText>
          <TimeLimitLine variant="body" text={note.timeLimit.text} />
        </Column>
      ))}
    </RowGroup>
  );
}

export function TimeLimitsScreen() {
  return (
    <TaskListLoader>
      {(input) => (
        <Page title="Claims and time limits" subtitle={TIME_LIMIT_CAVEAT}>
          <CountryGate>
            {(country, changeCountryRow) => (
              <Column>
                <RowGroup tintName="sky">{changeCountryRow}</RowGroup>
                {listCountryNotes(country?.code).length === 0 && (
                  <Notice icon="earth" tintName="amber" message={GENERAL_LIST_MESSAGE} />
                )}
              </Column>
            )}
          </CountryGate>
          {listTimeLimitedTasks(listTasks(input)).map((task) => (
            <TaskTimeLimits key={task.id} task={task} />
          ))}
        </Page>
      )}
    </TaskListLoader>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: gaps[16], paddingVertical: gaps[12] },
});
