import { LessonDetailScreen } from '@/features/lessons';
import { LeafScreen, SavedThoughtsScreen } from '@/features/thoughts';
import { ActionEditorScreen, ValuePickerScreen, ValuesScreen } from '@/features/values';
import { StepPlayerScreen } from '@/screens/StepPlayerScreen';

import { Stack } from '../Stack';

export const lessonScreens = (
  <Stack.Group>
    <Stack.Screen name="LessonDetail" getComponent={() => LessonDetailScreen} />
    <Stack.Screen name="StepPlayer" getComponent={() => StepPlayerScreen} />
    <Stack.Screen name="Leaf" getComponent={() => LeafScreen} />
    <Stack.Screen name="SavedThoughts" getComponent={() => SavedThoughtsScreen} />
    <Stack.Screen name="Values" getComponent={() => ValuesScreen} />
    <Stack.Screen name="ValuePicker" getComponent={() => ValuePickerScreen} />
    <Stack.Screen name="ActionEditor" getComponent={() => ActionEditorScreen} />
  </Stack.Group>
);
