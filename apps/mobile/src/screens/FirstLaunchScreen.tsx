import { MAX_LENGTH, SINGLETON_ID, type Profile } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { Scene } from '@/components/illustrations';
import {
  AppButton,
  AppText,
  Column,
  LinkRow,
  Page,
  RowGroup,
  StaticRow,
  TextField,
} from '@/components/ui';
import { ReminderControls } from '@/features/reminders';
import { useAppTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { useNicknameForm } from './useNicknameForm';

function createProfile(nickname: string | null, reduceMotion: boolean): Profile {
  const timestamp = new Date().toISOString();
  return {
    id: SINGLETON_ID,
    nickname,
    onboardingDone: true,
    textScale: 1,
    reduceMotion,
    appearance: 'system',
    lockEnabled: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function FirstLaunchScreen({ navigation }: ScreenProps<'Welcome'>) {
  const form = useNicknameForm();
  // Until a profile exists, the theme follows the system's reduce-motion setting.
  const { reduceMotion } = useAppTheme();
  const saveProfile = () =>
    void form.save(
      ({ nickname }) => [
        { operation: 'save', type: 'profile', record: createProfile(nickname, reduceMotion) },
      ],
      { after: 'stay' }
    );

  return (
    <Page footer={<AppButton label="Begin" onPress={saveProfile} />}>
      <Scene sceneId="welcome" style={styles.scene} />
      <Column gap={4}>
        <AppText variant="display" role="heading" isCentered>
          Welcome to Linden
        </AppText>
        <AppText color="textMuted" isCentered>
          Quiet help after your partner has died.
        </AppText>
      </Column>
      {form.notices}
      <RowGroup>
        <StaticRow
          icon="sprout-outline"
          label="At your own pace"
          description="Five short lessons and help for hard moments, days or years on."
        />
        <StaticRow
          icon="hand-heart-outline"
          tintName="peach"
          label="Alongside other care"
          description="Linden does not replace a doctor or other professional care."
        />
        <StaticRow
          icon="shield-lock-outline"
          tintName="sky"
          label="Private to you"
          description="Your writing exists only on this phone. All your data stays here."
        />
      </RowGroup>
      <TextField
        label="First name or nickname (optional)"
        {...form.bindText('nickname')}
        maxLength={MAX_LENGTH.nickname}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ReminderControls />
      <RowGroup>
        <LinkRow
          icon="cellphone-arrow-down"
          tintName="violet"
          label="Used Linden before?"
          description="Bring your writing from another phone"
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
    </Page>
  );
}

const styles = StyleSheet.create({ scene: { aspectRatio: 2.4 } });
