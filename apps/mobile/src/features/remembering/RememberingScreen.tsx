import { getRememberingTitle } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Scene } from '@/components/illustrations';
import { AppButton, Page, Row, RowGroup, TitledSection } from '@/components/ui';
import { ImportantDateList } from '@/features/aboutYou';
import { useSettings } from '@/hooks';
import { gaps, useAppTheme } from '@/theme';

import { RecentEntries } from './RecentEntries';
import { RememberingSwitchRow } from './RememberingSwitchRow';

export function RememberingScreen() {
  const navigation = useNavigation();
  const { isLargeText } = useAppTheme();
  const [{ partnerName }] = useSettings('lossDetails');
  // With large text, the footer has space for one button.
  const letterButton = (
    <AppButton
      label="Write a letter"
      variant="secondary"
      onPress={() => navigation.navigate('Starters', { kind: 'partnerLetter' })}
      style={!isLargeText && styles.button}
    />
  );

  return (
    <Page
      title={getRememberingTitle(partnerName)}
      subtitle="Memories, letters and dates. The hard ones belong here too."
      footer={
        <Row gap={8}>
          {!isLargeText && letterButton}
          <AppButton
            label="Add a memory"
            onPress={() => navigation.navigate('Starters', { kind: 'memory' })}
            style={styles.button}
          />
        </Row>
      }
    >
      {!isLargeText && <Scene sceneId="remembering" style={styles.scene} />}
      <TitledSection title="Memories">
        <RecentEntries
          kind="memory"
          emptyMessage="A saying, a habit, one afternoon. A line is enough to keep it."
          allLabel="All memories"
        >
          <AppButton
            label="Make a page to print"
            icon="printer-outline"
            variant="plain"
            onPress={() => navigation.navigate('PrintMemories')}
          />
        </RecentEntries>
      </TitledSection>
      <TitledSection title="Letters">
        <RecentEntries
          kind="partnerLetter"
          emptyMessage="For news, thanks, or the last word in an argument."
          allLabel="All letters"
        />
        {isLargeText && letterButton}
      </TitledSection>
      <ImportantDateList
        onOpen={(importantDateId) =>
          navigation.navigate(
            'ImportantDateEditor',
            importantDateId ? { importantDateId } : undefined
          )
        }
      />
      <RowGroup>
        <RememberingSwitchRow />
      </RowGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  scene: { aspectRatio: 2.4 },
  button: { flex: 1, alignSelf: 'stretch', paddingHorizontal: gaps[8] },
});
