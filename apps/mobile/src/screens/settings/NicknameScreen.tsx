import { MAX_LENGTH } from '@linden/shared';

import { AppButton, Page, TextField } from '@/components/ui';

import { useNicknameForm } from '../useNicknameForm';

export function NicknameScreen() {
  const form = useNicknameForm();

  const saveNickname = () =>
    void form.save(({ nickname }, cache) =>
      cache.profile.map((profile) => ({
        operation: 'save',
        type: 'profile',
        record: { ...profile, nickname, updatedAt: new Date().toISOString() },
      }))
    );

  return (
    <Page
      title="Nickname"
      subtitle="Linden greets you by this name. You can leave it empty."
      background="card"
      footer={<AppButton label="Save" onPress={saveNickname} />}
    >
      {form.notices}
      <TextField
        label="First name or nickname"
        {...form.bindText('nickname')}
        maxLength={MAX_LENGTH.nickname}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveNickname}
      />
    </Page>
  );
}
