import {
  CheckInDayScreen,
  CheckInHistoryScreen,
  CheckInScreen,
  TalkToSomeoneScreen,
} from '@/features/checkIns';

import { Stack } from '../Stack';

export const checkInScreens = (
  <Stack.Group>
    <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
    <Stack.Screen name="CheckInDay" getComponent={() => CheckInDayScreen} />
    <Stack.Screen name="CheckInHistory" getComponent={() => CheckInHistoryScreen} />
    <Stack.Screen name="TalkToSomeone" getComponent={() => TalkToSomeoneScreen} />
  </Stack.Group>
);
