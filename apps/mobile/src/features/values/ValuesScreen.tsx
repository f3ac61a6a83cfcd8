import { useNavigation } from '@react-navigation/native';

import { AppButton, EmptyView, Page } from '@/components/ui';
import { useRecords } from '@/hooks';

import { ValueCardList } from './ValueCardList';

export function ValuesScreen() {
  const navigation = useNavigation();
  const hasValues = useRecords('value').length > 0;

  return (
    <Page
      title="Values & Actions"
      footer={
        <AppButton label="Choose values" onPress={() => navigation.navigate('ValuePicker')} />
      }
    >
      {hasValues ? (
        <ValueCardList />
      ) : (
        <EmptyView
          sceneId="emptyValues"
          title="What still matters?"
          message="Choose a word or two, such as Family or Nature. Then plan one small thing that fits."
        />
      )}
    </Page>
  );
}
