import { formatQuantity } from '@linden/shared';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { AppButton, EmptyView, Notice, Page } from '@/components/ui';
import { ProgressStatus, useProgress } from '@/features/backup';
import { presentToast, useAnnouncement, useAsyncAction, useCloseScreen } from '@/hooks';
import { DAMAGED_FILE_RETENTION_DAYS, type RescueResult } from '@/services/repository/Repository';
import { useRecordStore } from '@/store';

function describeResult({ recordCount, journalEntryCount }: RescueResult): string {
  if (recordCount === 0) return 'Nothing in the damaged file could be read.';
  const entries = formatQuantity(journalEntryCount, 'journal entry', 'journal entries');
  const others = formatQuantity(recordCount - journalEntryCount, 'other item', 'other items');
  return `Linden saved ${entries} and ${others}.`;
}

function ResultPage({ result, onContinue }: { result: RescueResult; onContinue: () => void }) {
  const description = describeResult(result);
  useAnnouncement(description);
  return (
    <Page
      title="Rescue finished"
      subtitle={description}
      footer={<AppButton label="Continue" onPress={onContinue} />}
    >
      <Notice
        icon="file-clock-outline"
        tintName="amber"
        message={`The damaged file stays on this phone for ${DAMAGED_FILE_RETENTION_DAYS} days. You can remove it sooner in Settings.`}
      />
      <Notice
        icon="archive-outline"
        tintName="sky"
        message={
          'If anything is missing, you can restore a backup. Go to Settings, then "Move to a new phone".'
        }
      />
      {result.isProfileReplaced && (
        <Notice
          icon="lock-outline"
          message="Your lock setting could not be read, so the lock is on. You can turn it off in Settings."
        />
      )}
    </Page>
  );
}

/** Also shown before the lock can be checked, so it deletes nothing and shows only counts. */
export function RescuePage({ onContinue }: { onContinue: () => void }) {
  const rescue = useRecordStore((state) => state.rescue);
  const { progress, trackProgress } = useProgress();
  const [result, setResult] = useState<RescueResult | null>(null);

  usePreventRemove(progress !== null, () => presentToast('Still copying. One moment.'));
  const startRescue = useAsyncAction(
    () => trackProgress(async (onProgress) => setResult(await rescue(onProgress))),
    'That did not finish. Check that your phone has free space, then try again.'
  );
  if (result) return <ResultPage result={result} onContinue={onContinue} />;

  return (
    <Page
      footer={
        progress === null ? (
          <AppButton label="Rescue my writing" onPress={startRescue} />
        ) : (
          <ProgressStatus label="Copying" fraction={progress} />
        )
      }
    >
      <EmptyView
        sceneId="error"
        title="Linden's storage is damaged"
        message="It was nothing you did. Linden can copy all that it can still read to a new file."
      />
    </Page>
  );
}

export function RescueScreen() {
  return <RescuePage onContinue={useCloseScreen()} />;
}
