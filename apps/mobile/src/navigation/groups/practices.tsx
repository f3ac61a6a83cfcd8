import { MakingRoomScreen } from '@/features/guides';
import { NightPlayerScreen, NightsScreen } from '@/features/nights';
import { WhatHelpsScreen } from '@/features/whatHelps';

import { Stack } from '../Stack';

export const practiceScreens = (
  <Stack.Group>
    <Stack.Screen name="MakingRoom" getComponent={() => MakingRoomScreen} />
    <Stack.Screen name="NightPlayer" getComponent={() => NightPlayerScreen} />
    <Stack.Screen name="Nights" getComponent={() => NightsScreen} />
    <Stack.Screen name="WhatHelps" getComponent={() => WhatHelpsScreen} />
  </Stack.Group>
);
