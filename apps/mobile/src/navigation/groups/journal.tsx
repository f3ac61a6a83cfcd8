import { JournalEditorScreen } from '@/features/journal';

import { Stack } from '../Stack';

export const journalScreens = (
  <Stack.Group>
    <Stack.Screen name="JournalEditor" getComponent={() => JournalEditorScreen} />
  </Stack.Group>
);
