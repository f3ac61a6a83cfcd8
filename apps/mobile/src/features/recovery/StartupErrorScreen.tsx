import { AppButton, EmptyView, Page } from '@/components/ui';
import { useAsyncAction } from '@/hooks';
import { NewerDatabaseError } from '@/services/repository/Repository';
import { useRecordStore } from '@/store';

export function StartupErrorScreen() {
  const isNewerDatabase = useRecordStore((state) => state.loadError instanceof NewerDatabaseError);
  const retryLoad = useAsyncAction(
    useRecordStore((state) => state.load),
    'It still could not be opened.'
  );
  const advice = isNewerDatabase
    ? 'It was saved by a newer Linden. Please update the app.'
    : 'Please try again. If that does not help, turn your phone off and on.';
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
