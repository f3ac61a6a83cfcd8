import type { PlaybackPosition } from '@linden/shared';
import { useState } from 'react';

import { useAccessMode, useCommit, useRecords } from '@/hooks';

/** Returns where the recording was left before this screen opened. */
export function useSavedPosition(audioAsset: string): PlaybackPosition | undefined {
  const positions = useRecords('playbackPosition');
  const isRestricted = useAccessMode() === 'restricted';
  const [savedPosition] = useState(() =>
    isRestricted ? undefined : positions.find(({ id }) => id === audioAsset)
  );
  return savedPosition;
}

// The next checkpoint writes the position again, and a toast would interrupt the recording.
function ignoreError() {}

/** Returns a function that stores a position, or deletes it if there is nothing to resume. */
export function usePositionWriter(): (position: Omit<PlaybackPosition, 'updatedAt'>) => void {
  const commit = useCommit();
  const isRestricted = useAccessMode() === 'restricted';

  return (position) => {
    if (isRestricted) return;
    const { id, positionSec, sessionId } = position;
    commit((cache) => {
      if (positionSec > 0 || sessionId !== null) {
        const record = { ...position, updatedAt: new Date().toISOString() };
        return [{ operation: 'save', type: 'playbackPosition', record }];
      }
      const isStored = cache.playbackPosition.some((stored) => stored.id === id);
      return isStored ? [{ operation: 'delete', type: 'playbackPosition', id }] : [];
    }).catch(ignoreError);
  };
}
