import { getReading, type Reading } from '@linden/shared';

import { AppButton, AppText, Page, Paragraphs } from '@/components/ui';
import { ContentWarningGate, GuideScene, useReadingPlayer } from '@/features/guides';
import { useOpenHelpNow } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

function ReadingPage({ reading }: { reading: Reading }) {
  const openHelpNow = useOpenHelpNow();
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
        <AppButton label="Open Help now" icon="lifebuoy" onPress={openHelpNow} />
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
