import { getReading, type Reading } from '@linden/shared';

import { AppButton, AppText, Page, Paragraphs } from '@/components/ui';
import { ContentWarningGate, GuideScene, useReadingPlayer } from '@/features/guides';
import { useAccessMode, useOpenHelpNow } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { MessageCard } from './MessageCard';
import { NextPieces } from './NextPieces';

function ReadingPage({ reading }: { reading: Reading }) {
  const openHelpNow = useOpenHelpNow();
  const isRestricted = useAccessMode() === 'restricted';
  const { listenButton, footer } = useReadingPlayer(reading.audioAsset);
  const { body, message, nextIds } = reading.loadDetails();

  return (
    <Page footer={footer}>
      <AppText variant="title" role="heading">
        {reading.title}
      </AppText>
      <GuideScene sceneId={reading.id} />
      {listenButton}
      <Paragraphs template={body} />
      {nextIds.includes('helpNow') && (
        <AppButton label="Open Help now" icon="lifebuoy" isRepeatable onPress={openHelpNow} />
      )}
      {!isRestricted && (
        <>
          {message && <MessageCard {...message} />}
          <NextPieces pieceIds={nextIds.filter((id) => id !== 'helpNow')} />
        </>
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
