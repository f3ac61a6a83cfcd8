import { EraseScreen } from '@/screens/settings/EraseScreen';
import { AboutAppScreen, PrivacyNoticeScreen } from '@/screens/settings/InformationScreens';
import { NicknameScreen } from '@/screens/settings/NicknameScreen';

import { Stack } from '../Stack';

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Nickname" getComponent={() => NicknameScreen} />
    <Stack.Screen name="Privacy" getComponent={() => PrivacyNoticeScreen} />
    <Stack.Screen name="About" getComponent={() => AboutAppScreen} />
    <Stack.Screen name="Erase" getComponent={() => EraseScreen} />
  </Stack.Group>
);
