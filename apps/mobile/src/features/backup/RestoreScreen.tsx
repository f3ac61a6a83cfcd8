import { formatLocalDate, formatQuantity, toLocalDate } from '@linden/shared';

import { AppButton, EmptyView, Notice, Page, TitledSection } from '@/components/ui';
import { useAnnouncement, useCloseScreen } from '@/hooks';

import { BackupContents } from './BackupContents';
import { ProgressStatus } from './ProgressStatus';
import { useIncomingBackup, type ReadResult } from './useIncomingBackup';
import { useRestore } from './useRestore';

type RefusalCause = Extract<ReadResult, { ok: false }>['cause'];

const REFUSAL_MESSAGES: Record<RefusalCause, string> = {
  truncated: 'Part of this file is missing. Try sending it again, or save a new backup.',
  foreign: 'This is not a Linden backup. Look for a file whose name starts with "linden-backup".',
  newerVersion: 'This backup is from a newer Linden. Update Linden, then open the file again.',
  tooLarge: 'This file is over 100 MB, which is too large to be a Linden backup.',
  altered: 'This backup was changed by another program. Try another copy, or save a new one.',
  notUtf8: 'This file is not a backup, or it was changed by another program. Try another copy.',
  unreadable: 'This file could not be read. Save it to this phone, then open it again.',
};

function RefusalPage({ cause }: { cause: RefusalCause }) {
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

function ConflictPage({ count, onClose }: { count: number; onClose: () => void }) {
  const message = `${formatQuantity(count, 'entry has', 'entries have')} different words here and in the backup. Linden has kept both, side by side.`;
  useAnnouncement(message);
  return (
    <Page footer={<AppButton label="Done" onPress={onClose} />}>
      <EmptyView sceneId="backup" title="Your backup is restored" message={message} />
    </Page>
  );
}

export function RestoreScreen() {
  const { result, progress: readProgress } = useIncomingBackup();
  const { progress, conflictCount, restoreBackup, closeRestore } = useRestore();

  if (conflictCount > 0) return <ConflictPage count={conflictCount} onClose={closeRestore} />;
  if (result === null) {
    return (
      <Page
        backLabel="Cancel"
        footer={<ProgressStatus label="Opening the file" fraction={readProgress} />}
      >
        <EmptyView sceneId="backup" message="Linden will ask you before it restores anything." />
      </Page>
    );
  }
  if (!result.ok) return <RefusalPage cause={result.cause} />;

  const { backup, unreadableCount } = result;
  return (
    <Page
      title="Restore this backup?"
      subtitle={`Saved on ${formatLocalDate(toLocalDate(new Date(backup.createdAt)))}`}
      backLabel="Cancel"
      footer={
        progress === null ? (
          <AppButton label="Restore" onPress={() => restoreBackup(backup)} />
        ) : (
          <ProgressStatus label="Restoring" fraction={progress} />
        )
      }
    >
      {unreadableCount > 0 && (
        <Notice
          isAnnounced
          icon="file-alert-outline"
          tintName="amber"
          message={`${formatQuantity(unreadableCount, 'item', 'items')} in this file could not be read. The rest can be restored.`}
        />
      )}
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
