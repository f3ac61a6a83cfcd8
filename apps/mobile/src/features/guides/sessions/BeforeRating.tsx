import { useState } from 'react';

import { AppButton } from '@/components/ui';

import { usePlaybackState } from '../player/usePlayback';
import { ScrollIntoView } from '../ScrollIntoView';
import type { RatingProps } from './AfterRating';
import { IntensityScale } from './IntensityScale';

/** An optional rating, collapsed by default and offered only until playback starts. */
export function BeforeRating({ playback, value, onChange, scrollRef }: RatingProps) {
  const hasStarted = usePlaybackState(playback, (state) => state.startedAt !== null);
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasStarted) return null;

  return isExpanded ? (
    <ScrollIntoView scrollRef={scrollRef}>
      <IntensityScale
        label="How strong is the feeling before you start?"
        value={value}
        onChange={onChange}
      />
    </ScrollIntoView>
  ) : (
    <AppButton
      label="Note how you feel first"
      icon="waves"
      variant="plain"
      onPress={() => setIsExpanded(true)}
    />
  );
}
