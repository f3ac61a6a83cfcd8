import { CheckInHistoryScreen, CheckInScreen } from '@/features/checkIns';

import { Stack } from '../Stack';

export const checkInScreens = (
  <Stack.Group>
    <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
    <Stack.Screen name="CheckInHistory" getComponent={() => CheckInHistoryScreen} />
  </Stack.Group>
);
