import { MAX_LENGTH, SINGLETON_ID, type Profile } from '@linden/shared';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/illustrations';
import {
  AppButton,
  AppText,
  Column,
  Page,
  Row,
  RowGroup,
  StaticRow,
  TextField,
} from '@/components/ui';
import { WelcomeTextSizeButton } from '@/features/appearance';
import { ReminderControls } from '@/features/reminders';
import { useAppTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { useNicknameForm } from './useNicknameForm';

function createProfile(choices: Pick<Profile, 'nickname' | 'textScale' | 'reduceMotion'>): Profile {
  const timestamp = new Date().toISOString();
  return {
    id: SINGLETON_ID,
    ...choices,
    onboardingDone: true,
    appearance: 'system',
    lockEnabled: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function FirstLaunchScreen({ navigation }: ScreenProps<'Welcome'>) {
  const form = useNicknameForm();
  // Until a profile exists, the theme holds her text size and the system's reduce-motion setting.
  const { textScale, reduceMotion, isLargeText } = useAppTheme();
  const saveProfile = () =>
    void form.save(
      ({ nickname }) => [
        {
          operation: 'save',
          type: 'profile',
          record: createProfile({ nickname, textScale, reduceMotion }),
        },
      ],
      { after: 'stay' }
    );

  return (
    <Page
      footer={
        <Row gap={8}>
          <WelcomeTextSizeButton />
          <AppButton label="Begin" style={styles.beginButton} onPress={saveProfile} />
        </Row>
      }
    >
      <Column>
        <Row gap={16}>
          {!isLargeText && <Scene sceneId="welcome" style={styles.scene} />}
          <Column gap={4} style={styles.heading}>
            <AppText variant="title" role="heading">
              Welcome to Linden
            </AppText>
            <AppText color="textMuted">Quiet help after your partner has died.</AppText>
          </Column>
        </Row>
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
            description="All your data stays on this phone."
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
        <View>
          <ReminderControls />
          <AppButton
            label="Used Linden before?"
            accessibilityLabel="Used Linden before? Bring your writing from another phone"
            variant="plain"
            onPress={() => navigation.navigate('Backup')}
          />
        </View>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  scene: { width: 88, height: 88 },
  heading: { flex: 1 },
  beginButton: { flexGrow: 1, alignSelf: 'stretch' },
});
