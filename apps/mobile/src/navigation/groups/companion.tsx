import { AboutYouScreen, ImportantDateEditorScreen } from '@/features/aboutYou';

import { Stack } from '../Stack';

export const companionScreens = (
  <Stack.Group>
    <Stack.Screen name="AboutYou" getComponent={() => AboutYouScreen} />
    <Stack.Screen name="ImportantDateEditor" getComponent={() => ImportantDateEditorScreen} />
  </Stack.Group>
);
