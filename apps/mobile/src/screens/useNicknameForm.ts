import { fieldSchemas, isBlank } from '@linden/shared';

import { useForm } from '@/components/forms';
import { useProfile } from '@/hooks';

const SCHEMAS = {
  nickname: fieldSchemas.nickname.transform((nickname) => (isBlank(nickname) ? null : nickname)),
};

/** Shared by Welcome and Nickname. Welcome has no Back to guard, and a restore may replace it. */
export function useNicknameForm() {
  const { profile } = useProfile();
  return useForm({
    draftKey: { form: 'nickname', subject: '' },
    schemas: SCHEMAS,
    initialValues: { nickname: profile?.nickname ?? '' },
    quotedField: 'nickname',
    isGuarded: profile !== undefined,
  });
}
