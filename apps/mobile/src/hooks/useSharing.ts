import { useEffect, useRef } from 'react';

import type { OutgoingFile, ShareResult } from '@/services/files/FileService';
import { useServices } from '@/store';

import { presentToast } from './toast';
import { useAccessMode } from './useAccessMode';

export const FILE_FAILURE_MESSAGE = 'Could not create the file; try again.';
const TEXT_FAILURE_MESSAGE = 'That could not be shared. Please try again.';

/** A factory may return null to cancel, after it has told the user why. */
type FileSource = OutgoingFile | (() => Promise<OutgoingFile | null>);
type ShareOutcome = ShareResult | 'failed';

/**
 * Returns the functions that open the share sheet. They never reject: a failure shows a toast, and
 * so does a share while the app is locked or after the screen has closed. A call that overlaps
 * another, as from a double tap, is cancelled.
 */
export function useSharing() {
  const { files } = useServices();
  const accessMode = useAccessMode();
  const canShare = useRef(false);
  const isPending = useRef(false);

  useEffect(() => {
    canShare.current = accessMode === 'full';
    return () => {
      canShare.current = false;
    };
  }, [accessMode]);

  function assertCanShare() {
    if (!canShare.current) throw new Error('Cannot share while locked or unmounted.');
  }

  async function runShare(
    share: () => Promise<ShareResult>,
    failureMessage: string
  ): Promise<ShareOutcome> {
    if (isPending.current) return 'cancelled';
    isPending.current = true;
    try {
      return await share();
    } catch {
      presentToast(failureMessage);
      return 'failed';
    } finally {
      isPending.current = false;
    }
  }

  const shareText = (text: string) =>
    runShare(() => {
      assertCanShare();
      return files.shareText(text);
    }, TEXT_FAILURE_MESSAGE);

  const shareFile = (source: FileSource) =>
    runShare(async () => {
      const file = typeof source === 'function' ? await source() : source;
      if (!file) return 'cancelled';
      assertCanShare();
      return files.shareFile(file);
    }, FILE_FAILURE_MESSAGE);

  return { shareText, shareFile };
}
