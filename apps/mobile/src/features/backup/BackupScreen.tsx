import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Scene } from '@/components/illustrations';
import { AppButton, AppText, ConfirmDialog, Page, TitledSection } from '@/components/ui';
import { useProfile } from '@/hooks';

import { NumberedSteps } from './NumberedSteps';
import { useBackupSaving } from './useBackupSaving';

const SAVING_GUIDE = {
  introduction:
    'Your writing is only on this phone. A backup is one file that holds it all, in case you lose or change your phone.',
  steps: [
    'Tap "Save a backup". Keep the file in your files, or email it to yourself.',
    'Install Linden on the new phone.',
    'On that phone, tap the file and choose to open it with Linden. On an iPhone, look under Share.',
    'Linden shows what is in the file. Tap "Restore".',
  ],
};

const RESTORING_GUIDE = {
  introduction: 'You can bring your writing with you. All you need is a backup file.',
  steps: [
    'In Linden on your old phone, go to Settings, then "Move to a new phone".',
    'Tap "Save a backup". Keep the file in your files, or email it to yourself.',
    'On this phone, tap the file and choose to open it with Linden. On an iPhone, look under Share.',
    'Linden shows what is in the file. Tap "Restore".',
  ],
};

function SaveBackupButton() {
  const { isSaving, saveBackup } = useBackupSaving();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <AppButton
        label={isSaving ? 'Making the file…' : 'Save a backup'}
        icon="tray-arrow-down"
        disabled={isSaving}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Keep this file private"
        message="It holds everything you have put in Linden. Anyone who has the file can read it."
        confirmLabel="Choose where to keep it"
        onConfirm={saveBackup}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

export function BackupScreen() {
  const hasProfile = useProfile().profile !== undefined;
  const { introduction, steps } = hasProfile ? SAVING_GUIDE : RESTORING_GUIDE;
  return (
    <Page title="Move to a new phone" footer={hasProfile && <SaveBackupButton />}>
      <Scene sceneId="backup" style={styles.scene} />
      <AppText variant="prose">{introduction}</AppText>
      <TitledSection title="How to move your writing">
        <NumberedSteps steps={steps} />
      </TitledSection>
    </Page>
  );
}

const styles = StyleSheet.create({ scene: { aspectRatio: 2.4 } });
