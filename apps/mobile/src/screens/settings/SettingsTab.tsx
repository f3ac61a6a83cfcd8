import { useNavigation } from '@react-navigation/native';

import { AppButton, AppText, LinkRow, Page, RowGroup, TitledSection } from '@/components/ui';
import { DisplaySettings } from '@/features/appearance';
import { ExportJournalRow } from '@/features/journal';
import { LockSwitchRow } from '@/features/lock';
import { DamagedFileNotice } from '@/features/recovery';
import { RememberingSwitchRow } from '@/features/remembering';
import { ReminderControls } from '@/features/reminders';
import { WeeklyNoteSettings } from '@/features/weeklyNotes';
import { useProfile } from '@/hooks';

import { version } from '../../../package.json';

export function SettingsTab() {
  const navigation = useNavigation();
  const { profile } = useProfile();
  return (
    <Page title="Settings">
      <TitledSection title="Easier to see">
        <DisplaySettings />
      </TitledSection>
      <TitledSection title="You">
        <RowGroup>
          <LinkRow
            icon="account-outline"
            label="Nickname"
            description={profile?.nickname ?? 'Not set'}
            onPress={() => navigation.navigate('Nickname')}
          />
          <LinkRow
            icon="calendar-heart"
            tintName="rose"
            label="About you"
            description="Your partner, and dates that matter"
            onPress={() => navigation.navigate('AboutYou')}
          />
          <RememberingSwitchRow />
        </RowGroup>
        <WeeklyNoteSettings />
        <ReminderControls />
      </TitledSection>
      <TitledSection title="Your writing">
        <RowGroup>
          <LockSwitchRow />
          <ExportJournalRow />
          <LinkRow
            icon="cellphone-arrow-down"
            tintName="violet"
            label="Move to a new phone"
            description="Save a backup, or restore one"
            onPress={() => navigation.navigate('Backup')}
          />
        </RowGroup>
        <DamagedFileNotice />
      </TitledSection>
      <TitledSection title="This app">
        <RowGroup>
          <LinkRow
            icon="shield-lock-outline"
            tintName="sky"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <LinkRow
            icon="information-outline"
            label="About and disclaimer"
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </TitledSection>
      <AppButton
        label="Erase all data"
        icon="trash-can-outline"
        variant="destructive"
        onPress={() => navigation.navigate('Erase')}
      />
      <AppText variant="footnote" color="textMuted" isCentered>{`Linden ${version}`}</AppText>
    </Page>
  );
}
