import { useNavigation } from '@react-navigation/native';

import { LinkRow, RowGroup } from '@/components/ui';

import { SceneThumbnail } from './SceneThumbnail';

export function FindSupportCard() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <LinkRow
        label="Find support"
        description="Answers on sleep, guilt, money, family and more."
        leading={<SceneThumbnail sceneId="circumstances" />}
        onPress={() => navigation.navigate('FindSupport')}
      />
    </RowGroup>
  );
}
