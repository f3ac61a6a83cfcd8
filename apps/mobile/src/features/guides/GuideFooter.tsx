import { isHighIntensity } from '@linden/shared';

import { Caption, PlayerControls, type Playback } from '@/features/player';

import { RegionBar } from './bodyScan/RegionBar';

interface GuideFooterProps {
  playback: Playback;
  isBodyScan?: boolean;
  /** After a high rating, the page's offer of help takes the caption's space. */
  intensityAfter?: number | null;
}

/** Everything that must stay in view while a guide plays. */
export function GuideFooter({
  playback,
  isBodyScan = false,
  intensityAfter = null,
}: GuideFooterProps) {
  return (
    <>
      {isBodyScan && <RegionBar playback={playback} />}
      {!isHighIntensity(intensityAfter) && <Caption playback={playback} />}
      <PlayerControls playback={playback} />
    </>
  );
}
