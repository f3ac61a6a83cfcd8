import { isBlank, MAX_LENGTH } from '@linden/shared';
import { useState } from 'react';

import { AppButton, Page, TextField, useUnsavedChangesGuard } from '@/components/ui';
import { useAsyncAction, useProfile } from '@/hooks';

export function NicknameScreen() {
  const { profile, updateProfile } = useProfile();
  const savedNickname = profile?.nickname ?? '';
  const [nickname, setNickname] = useState(savedNickname);
  const { discardDialog, closeScreen } = useUnsavedChangesGuard(nickname !== savedNickname);

  const saveNickname = useAsyncAction(async () => {
    await updateProfile({ nickname: isBlank(nickname) ? null : nickname });
    closeScreen();
  });

  return (
    <Page
      title="Nickname"
      subtitle="Linden greets you by this name. You can leave it empty."
      background="card"
      footer={<AppButton label="Save" onPress={saveNickname} />}
    >
      <TextField
        label="First name or nickname"
        value={nickname}
        onChangeText={setNickname}
        maxLength={MAX_LENGTH.nickname}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveNickname}
      />
      {discardDialog}
    </Page>
  );
}
