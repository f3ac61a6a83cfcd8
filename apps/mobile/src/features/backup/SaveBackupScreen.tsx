import { formatQuantity } from '@linden/shared';
import { StackActions, useNavigation } from '@react-navigation/native';

import { AppButton, EmptyView, Notice, Page } from '@/components/ui';
import { useAnnouncement } from '@/hooks';

import { NumberedSteps } from './NumberedSteps';
import { ProgressStatus } from './ProgressStatus';
import { listKeepingSteps } from './steps';
import { useBackupSaving } from './useBackupSaving';

const TITLES = {
  unsent: 'Save a backup',
  unconfirmed: 'Was your backup sent?',
  sent: 'Your backup was sent',
};

export function SaveBackupScreen() {
  const navigation = useNavigation();
  const { status, progress, damagedCount, saveBackup, markSent, markUnsent } = useBackupSaving();
  const title = TITLES[status];
  useAnnouncement(status === 'unsent' ? null : title);

  if (status === 'unconfirmed') {
    return (
      <Page
        key={status}
        footer={
          <>
            <AppButton label="Yes, it was sent" onPress={markSent} />
            <AppButton label="No, try again" variant="secondary" onPress={markUnsent} />
          </>
        }
      >
        <EmptyView
          sceneId="backup"
          title={title}
          message="This phone does not tell Linden. To be sure, look for the file where you sent it."
        />
      </Page>
    );
  }

  if (status === 'sent') {
    return (
      <Page
        key={status}
        footer={
          <AppButton label="Done" onPress={() => navigation.dispatch(StackActions.popToTop())} />
        }
      >
        <EmptyView
          sceneId="backup"
          title={title}
          message={'On a new phone, install Linden and tap "Used Linden before?"'}
        >
          {damagedCount > 0 && (
            <Notice
              isAnnounced
              icon="file-alert-outline"
              tintName="amber"
              message={`${formatQuantity(damagedCount, 'item is', 'items are')} damaged. The file holds what is left, but Linden cannot restore that part.`}
            />
          )}
        </EmptyView>
      </Page>
    );
  }

  return (
    <Page
      title={title}
      footer={
        progress === null ? (
          <AppButton label="Choose where to keep it" onPress={saveBackup} />
        ) : (
          <ProgressStatus label="Making the file" fraction={progress} />
        )
      }
    >
      <Notice
        icon="eye-outline"
        tintName="amber"
        message="Anyone who has the file can read it. It holds everything you have put in Linden."
      />
      <NumberedSteps steps={listKeepingSteps()} />
    </Page>
  );
}
