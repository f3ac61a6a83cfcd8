import { FindSupportScreen, HardMomentsScreen, TopicScreen } from '@/features/library';

import { Stack } from '../Stack';

export const supportScreens = (
  <Stack.Group>
    <Stack.Screen name="HardMoments" getComponent={() => HardMomentsScreen} />
    <Stack.Screen name="FindSupport" getComponent={() => FindSupportScreen} />
    <Stack.Screen name="Topic" getComponent={() => TopicScreen} />
  </Stack.Group>
);
