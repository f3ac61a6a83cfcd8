import { NOT_EASED_PARTS } from '@linden/shared';

import { AppButton, Page } from '@/components/ui';
import { GuideFooter, GuideScene } from '@/features/guides';
import { Transcript, usePlayback, usePlaybackState } from '@/features/player';
import { useCloseScreen } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

export function NotEasedGuideScreen({ route }: ScreenProps<'NotEasedGuide'>) {
  const { partId } = route.params;
  const { title, audioAsset } = NOT_EASED_PARTS[partId];
  const closeScreen = useCloseScreen();
  const playback = usePlayback(audioAsset, { autoplay: true });
  const hasEnded = usePlaybackState(playback, (state) => state.status === 'ended');

  return (
    <Page
      title={title}
      backLabel={hasEnded ? 'Back' : 'Stop'}
      footer={
        hasEnded ? (
          <AppButton label="Done" onPress={closeScreen} />
        ) : (
          <GuideFooter playback={playback} />
        )
      }
    >
      <GuideScene sceneId={partId} />
      <Transcript audioAsset={audioAsset} />
    </Page>
  );
}
