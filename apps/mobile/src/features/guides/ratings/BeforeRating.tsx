import { useState } from 'react';

import { AppButton, Reveal } from '@/components/ui';
import { useHasStarted, type RecordedPlayback } from '@/features/player';

import { IntensityScale } from './IntensityScale';

/** An optional rating, collapsed by default and offered only until the session has played. */
export function BeforeRating({
  recording: { playback, recorder },
}: {
  recording: RecordedPlayback;
}) {
  const { session, updateSession } = recorder;
  const hasStarted = useHasStarted(playback);
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasStarted || (session?.durationSec ?? 0) > 0) return null;

  return isExpanded ? (
    <Reveal>
      <IntensityScale
        label="How strong is the feeling before you start?"
        value={session?.intensityBefore ?? null}
        onChange={(intensityBefore) => updateSession({ intensityBefore })}
      />
    </Reveal>
  ) : (
    <AppButton
      label="Note how you feel first"
      icon="waves"
      variant="plain"
      onPress={() => setIsExpanded(true)}
    />
  );
}
