import { getRecordingTiming, type Practice } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { LinkRow } from '@/components/ui';

import { SceneThumbnail } from './SceneThumbnail';

function formatPracticeLength({ audioAsset }: Practice): string {
  return `${Math.round(getRecordingTiming(audioAsset).durationSec / 60)} minutes`;
}

export function PracticeRow({
  practice,
  description = formatPracticeLength(practice),
}: {
  practice: Practice;
  description?: string;
}) {
  const navigation = useNavigation();
  return (
    <LinkRow
      label={practice.title}
      description={description}
      leading={<SceneThumbnail sceneId={practice.id} />}
      onPress={() => navigation.navigate('Practice', { practiceId: practice.id })}
    />
  );
}
