import { fieldSchemas, isBlank, mentionsSelfHarm } from '@linden/shared';

import { useForm } from '@/components/forms';
import { useProfile } from '@/hooks';

/** Words about self-harm bring the safety banner, and are never stored as a name to greet her by. */
function resolveNickname(typedText: string, storedNickname: string | null): string | null {
  if (isBlank(typedText)) return null;
  return mentionsSelfHarm(typedText) ? storedNickname : typedText;
}

/** Shared by Welcome and Nickname. Welcome has no Back to guard, and a restore may replace it. */
export function useNicknameForm() {
  const { profile } = useProfile();
  const storedNickname = profile?.nickname ?? null;
  return useForm({
    draftKey: { form: 'nickname', subject: '' },
    schemas: {
      nickname: fieldSchemas.nickname.transform((text) => resolveNickname(text, storedNickname)),
    },
    initialValues: { nickname: storedNickname ?? '' },
    quotedField: 'nickname',
    isGuarded: profile !== undefined,
  });
}
