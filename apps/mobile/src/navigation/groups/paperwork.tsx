import {
  CustomTaskEditorScreen,
  ShareTasksScreen,
  TaskNotesScreen,
  TaskPeriodScreen,
  TaskQuestionsScreen,
  TaskScreen,
  ThingsToSortOutScreen,
  TimeLimitSourcesScreen,
  TimeLimitsScreen,
} from '@/features/paperwork';

import { Stack } from '../Stack';

export const paperworkScreens = (
  <Stack.Group>
    <Stack.Screen name="ThingsToSortOut" getComponent={() => ThingsToSortOutScreen} />
    <Stack.Screen name="TaskQuestions" getComponent={() => TaskQuestionsScreen} />
    <Stack.Screen name="TaskPeriod" getComponent={() => TaskPeriodScreen} />
    <Stack.Screen name="Task" getComponent={() => TaskScreen} />
    <Stack.Screen name="TaskNotes" getComponent={() => TaskNotesScreen} />
    <Stack.Screen name="CustomTaskEditor" getComponent={() => CustomTaskEditorScreen} />
    <Stack.Screen name="TimeLimits" getComponent={() => TimeLimitsScreen} />
    <Stack.Screen name="TimeLimitSources" getComponent={() => TimeLimitSourcesScreen} />
    <Stack.Screen name="ShareTasks" getComponent={() => ShareTasksScreen} />
  </Stack.Group>
);
