import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BackupRoutes } from './backup';
import type { CareRoutes } from './care';
import type { CheckInRoutes } from './checkIns';
import type { CompanionRoutes } from './companion';
import type { HelpRoutes } from './help';
import type { JournalRoutes } from './journal';
import type { LessonRoutes } from './lessons';
import type { PaperworkRoutes } from './paperwork';
import type { PracticeRoutes } from './practices';
import type { ShellRoutes } from './shell';
import type { SupportRoutes } from './support';

export type { TabRoutes } from './shell';

export type StackRoutes = ShellRoutes &
  BackupRoutes &
  CareRoutes &
  CheckInRoutes &
  CompanionRoutes &
  HelpRoutes &
  JournalRoutes &
  LessonRoutes &
  PaperworkRoutes &
  PracticeRoutes &
  SupportRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
