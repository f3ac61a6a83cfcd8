import { Caption, PlayerControls, type Playback } from '@/features/player';

import { RegionBar } from './bodyScan/RegionBar';

interface GuideFooterProps {
  playback: Playback;
  isBodyScan?: boolean;
}

/** Everything that must stay in view while a guide plays. */
export function GuideFooter({ playback, isBodyScan = false }: GuideFooterProps) {
  return (
    <>
      {isBodyScan && <RegionBar playback={playback} />}
      <Caption playback={playback} />
      <PlayerControls playback={playback} />
    </>
  );
}
