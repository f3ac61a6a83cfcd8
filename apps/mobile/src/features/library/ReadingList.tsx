import { READINGS, type Reading } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '@/components/ui';

import { SceneThumbnail } from './SceneThumbnail';

export function ReadingList({ category }: { category: Reading['category'] }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {READINGS.filter((reading) => reading.category === category).map(({ id, title, summary }) => (
        <LinkRow
          key={id}
          label={title}
          description={summary}
          leading={<SceneThumbnail sceneId={id} />}
          onPress={() => navigation.navigate('Reading', { readingId: id })}
        />
      ))}
    </RowGroup>
  );
}
