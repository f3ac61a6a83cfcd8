import type { NightSound } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { LinkRow } from '@/components/ui';
import { SceneThumbnail } from '@/features/library';

export function SoundRow({ sound }: { sound: NightSound }) {
  const navigation = useNavigation();
  return (
    <LinkRow
      label={sound.title}
      description={sound.summary}
      leading={<SceneThumbnail sceneId={sound.id} />}
      onPress={() => navigation.navigate('NightPlayer', { choiceId: sound.id })}
    />
  );
}
