import { formatLocalDate, toLocalDate, type BackupRefusalCause } from '@linden/shared';

import { AppButton, EmptyView, Notice, Page, TitledSection } from '@/components/ui';
import { useAnnouncement, useCloseScreen } from '@/hooks';

import { BackupContents } from './BackupContents';
import { useIncomingBackup } from './useIncomingBackup';
import { useRestore } from './useRestore';

const REFUSAL_MESSAGES: Record<BackupRefusalCause | 'unreadable', string> = {
  truncated: 'Part of this file is missing. Try sending it again, or save a new backup.',
  foreign: 'This is not a Linden backup. Look for a file whose name starts with "linden-backup".',
  newerVersion: 'This backup is from a newer Linden. Update Linden, then open the file again.',
  tooLarge: 'This file is over 100 MB, which is too large to be a Linden backup.',
  altered: 'This backup has been changed or damaged. Try another copy, or save a new one.',
  unreadable: 'This file could not be read. Save it to this phone, then open it again.',
};

function RefusalPage({ cause }: { cause: keyof typeof REFUSAL_MESSAGES }) {
  const closeScreen = useCloseScreen();
  useAnnouncement(REFUSAL_MESSAGES[cause]);
  return (
    <Page footer={<AppButton label="Close" onPress={closeScreen} />}>
      <EmptyView sceneId="error" title="Nothing was restored" message={REFUSAL_MESSAGES[cause]}>
        <Notice icon="shield-check-outline" message="Everything on this phone is just as it was." />
      </EmptyView>
    </Page>
  );
}

export function RestoreScreen() {
  const result = useIncomingBackup();
  const { isRestoring, restoreBackup } = useRestore();

  if (result === null) {
    return (
      <Page backLabel="Cancel">
        <EmptyView sceneId="backup" message="Opening the file…" />
      </Page>
    );
  }
  if (!result.ok) return <RefusalPage cause={result.cause} />;

  const { backup } = result;
  return (
    <Page
      title="Restore this backup?"
      subtitle={`Saved on ${formatLocalDate(toLocalDate(new Date(backup.createdAt)))}`}
      backLabel="Cancel"
      footer={
        <AppButton
          label={isRestoring ? 'Restoring…' : 'Restore'}
          disabled={isRestoring}
          onPress={() => restoreBackup(backup)}
        />
      }
    >
      <Notice
        icon="information-outline"
        tintName="sky"
        message="Newer writing on this phone stays as it is. Anything you have deleted since this backup will come back."
      />
      <TitledSection title="In this file">
        <BackupContents records={backup.records} />
      </TitledSection>
    </Page>
  );
}
