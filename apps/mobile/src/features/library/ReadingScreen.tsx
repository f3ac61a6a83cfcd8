import { getReading, type Reading } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppButton, AppText, Page, Paragraphs } from '@/components/ui';
import { ContentWarningGate, GuideScene, useReadingPlayer } from '@/features/guides';
import type { ScreenProps } from '@/types/routes';

function ReadingPage({ reading }: { reading: Reading }) {
  const navigation = useNavigation();
  const { listenButton, footer } = useReadingPlayer(reading.audioAsset);

  return (
    <Page footer={footer}>
      <AppText variant="title" role="heading">
        {reading.title}
      </AppText>
      <GuideScene sceneId={reading.id} />
      {listenButton}
      <Paragraphs template={reading.loadDetails().body} />
      {reading.category === 'safety' && (
        <AppButton
          label="Open Help now"
          icon="lifebuoy"
          onPress={() => navigation.navigate('HelpNow', undefined, { pop: true })}
        />
      )}
    </Page>
  );
}

export function ReadingScreen({ route }: ScreenProps<'Reading'>) {
  const reading = getReading(route.params.readingId);
  return (
    <ContentWarningGate key={reading.id} content={reading}>
      <ReadingPage reading={reading} />
    </ContentWarningGate>
  );
}
