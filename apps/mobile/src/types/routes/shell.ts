import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  Lessons: undefined;
  Journal: undefined;
  Settings: undefined;
};

export type ShellRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Lock: undefined;
  StartupError: undefined;
  Nickname: undefined;
  Privacy: undefined;
  About: undefined;
  Erase: undefined;
};
