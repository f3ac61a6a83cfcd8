import { useNavigation } from '@react-navigation/native';

import { AppButton, EmptyView, Page } from '@/components/ui';
import { useProfile } from '@/hooks';

import { RestoreGuideScreen } from './RestoreGuideScreen';

export function BackupScreen() {
  const navigation = useNavigation();
  // Before Begin there is nothing to save.
  if (!useProfile().profile) return <RestoreGuideScreen />;

  return (
    <Page
      footer={
        <>
          <AppButton
            label="Save a backup"
            icon="tray-arrow-up"
            onPress={() => navigation.navigate('SaveBackup')}
          />
          <AppButton
            label="Restore a backup"
            icon="tray-arrow-down"
            variant="secondary"
            onPress={() => navigation.navigate('RestoreGuide')}
          />
        </>
      }
    >
      <EmptyView
        sceneId="backup"
        title="Move to a new phone"
        message="Your writing is only on this phone. A backup is one file that holds it all. Save one in case you lose or change your phone, and restore it on the new one."
      />
    </Page>
  );
}
