import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Scene } from '@/components/illustrations';
import { AppButton, EmptyView, Page } from '@/components/ui';
import { SecondaryActions } from '@/features/lessons';
import { useRecords } from '@/hooks';
import { useAppTheme } from '@/theme';

import { PlanActionButton } from './PlanActionButton';
import { ValueCardList } from './ValueCardList';

const TITLE = 'Values & Actions';

export function ValuesScreen() {
  const navigation = useNavigation();
  const { isLargeText } = useAppTheme();
  const hasValues = useRecords('value').length > 0;
  const chooseAction = {
    label: 'Choose values',
    onPress: () => navigation.navigate('ValuePicker'),
  };

  if (!hasValues) {
    return (
      <Page title={TITLE} footer={<AppButton {...chooseAction} />}>
        <EmptyView
          sceneId="emptyValues"
          title="What still matters?"
          message="Choose a word or two, such as Family or Nature. Then plan one small thing that fits."
        />
      </Page>
    );
  }
  return (
    <Page
      title={TITLE}
      subtitle="Each small thing you plan is kept here."
      footer={
        <>
          <PlanActionButton />
          <SecondaryActions placement="footer" actions={[chooseAction]} />
        </>
      }
    >
      {!isLargeText && <Scene sceneId="emptyValues" style={styles.scene} />}
      <ValueCardList />
      <SecondaryActions placement="content" actions={[chooseAction]} />
    </Page>
  );
}

const styles = StyleSheet.create({ scene: { aspectRatio: 2.8 } });
