import { BACKUP_OFFER_ENTRY_COUNT, getBackupOfferStartDate } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, Notice, Row } from '@/components/ui';
import { useAsyncAction, usePreferences, useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';

export function BackupOffer() {
  const navigation = useNavigation();
  const { preferences, updatePreferences } = usePreferences();
  const { backupPromptedAt } = preferences;

  const queryIsDue = useCallback(
    async (repository: Repository) => {
      const startDate = getBackupOfferStartDate(backupPromptedAt, new Date());
      if (startDate === null) return false;
      const filter = { localDate: { min: startDate } };
      const entryCount = await repository.journalEntry.count(filter, BACKUP_OFFER_ENTRY_COUNT);
      return entryCount === BACKUP_OFFER_ENTRY_COUNT;
    },
    [backupPromptedAt]
  );
  const { data: isDue } = useRepositoryQuery(['journalEntry'], queryIsDue);
  const dismissOffer = useAsyncAction(() =>
    updatePreferences({ backupPromptedAt: new Date().toISOString() })
  );
  if (!isDue) return null;

  return (
    <Notice
      icon="archive-outline"
      tintName="sky"
      message="Your newest writing is only on this phone. Keep a copy?"
    >
      <Row wraps gap={4} style={styles.buttons}>
        <AppButton label="Not now" variant="plain" onPress={dismissOffer} />
        <AppButton
          label="Save a backup"
          variant="plain"
          onPress={() => navigation.navigate('SaveBackup')}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'space-evenly' } });
