import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { AppButton, EmptyView, Page } from '@/components/ui';
import { ProgressStatus } from '@/features/backup';
import { useAsyncAction } from '@/hooks';
import { DamagedDatabaseError, NewerDatabaseError } from '@/services/repository/Repository';
import { useRecordStore, useServices } from '@/store';

import { RescuePage } from './RescueScreen';

function MigrationPage() {
  const { repository } = useServices();
  const progress = useRecordStore((state) => state.migrationProgress);
  const load = useRecordStore((state) => state.load);

  // Only while focused, because loading replaces the navigator and would close Help now.
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      // A failure is reported through the store's status.
      void Promise.allSettled([repository.open().then(() => (isFocused ? load() : undefined))]);
      return () => {
        isFocused = false;
      };
    }, [repository, load])
  );

  return (
    <Page footer={<ProgressStatus label="Getting ready" fraction={progress} />}>
      <EmptyView
        sceneId="backup"
        title="Linden has been updated"
        message="It is getting your writing ready. This happens only once."
      />
    </Page>
  );
}

/** Stands in for the app until its database is open. */
export function StartupScreen() {
  const isMigrating = useRecordStore((state) => state.status === 'migrating');
  const loadError = useRecordStore((state) => state.loadError);
  const retryLoad = useAsyncAction(
    useRecordStore((state) => state.load),
    'It still could not be opened.'
  );
  if (isMigrating) return <MigrationPage />;
  if (loadError instanceof DamagedDatabaseError) return <RescuePage onContinue={retryLoad} />;

  const advice =
    loadError instanceof NewerDatabaseError
      ? 'It was saved by a newer Linden. Please update the app.'
      : 'Please try again. If that does not help, turn your phone off and on, and check that it has free space.';
  return (
    <Page footer={<AppButton label="Try again" onPress={retryLoad} />}>
      <EmptyView
        sceneId="error"
        title="Your writing did not open"
        message={`Nothing has been changed or deleted. ${advice}`}
      />
    </Page>
  );
}
