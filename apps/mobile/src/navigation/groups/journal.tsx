import { JournalEditorScreen } from '@/features/journal';
import { LetterScreen } from '@/features/letters';
import {
  PrintMemoriesScreen,
  RememberedEntriesScreen,
  RememberingScreen,
  StartersScreen,
} from '@/features/remembering';

import { Stack } from '../Stack';

export const journalScreens = (
  <Stack.Group>
    <Stack.Screen name="JournalEditor" getComponent={() => JournalEditorScreen} />
    <Stack.Screen name="Letter" getComponent={() => LetterScreen} />
    <Stack.Screen name="Remembering" getComponent={() => RememberingScreen} />
    <Stack.Screen name="RememberedEntries" getComponent={() => RememberedEntriesScreen} />
    <Stack.Screen name="Starters" getComponent={() => StartersScreen} />
    <Stack.Screen name="PrintMemories" getComponent={() => PrintMemoriesScreen} />
  </Stack.Group>
);
