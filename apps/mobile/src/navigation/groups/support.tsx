import { HardMomentsScreen, ReadingsScreen } from '@/features/library';

import { Stack } from '../Stack';

export const supportScreens = (
  <Stack.Group>
    <Stack.Screen name="HardMoments" getComponent={() => HardMomentsScreen} />
    <Stack.Screen name="Readings" getComponent={() => ReadingsScreen} />
  </Stack.Group>
);
