import { Page } from '@/components/ui';
import {
  useAccessMode,
  useAppStateListener,
  useCloseScreen,
  useIsScreenVisible,
  useKeepAwake,
} from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { SummaryView } from './SummaryView';

export function DoctorHandOverScreen({ route }: ScreenProps<'DoctorHandOver'>) {
  const closeScreen = useCloseScreen();
  const isAboveLock = useAccessMode() === 'restricted';
  useKeepAwake(useIsScreenVisible());

  // Otherwise whoever next opens the app could read the note without unlocking.
  useAppStateListener((appState) => {
    if (isAboveLock && appState === 'background') closeScreen();
  });

  return (
    <Page background="card">
      <SummaryView summary={route.params.summary} />
    </Page>
  );
}
