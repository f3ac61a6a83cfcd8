import { useEffect, useRef } from 'react';

import { useAccessMode } from '@/hooks';
import type { OutgoingFile } from '@/services/files/FileService';
import { useServices } from '@/store';

export const FILE_FAILURE_MESSAGE = 'Could not create the file; try again.';

/**
 * Returns a function that opens the share sheet. It rejects if the lock engaged, or the screen
 * closed, while the file was being prepared.
 */
export function useFileSharing(): (file: OutgoingFile) => Promise<void> {
  const { files } = useServices();
  const accessMode = useAccessMode();
  const canShare = useRef(false);

  useEffect(() => {
    canShare.current = accessMode === 'full';
    return () => {
      canShare.current = false;
    };
  }, [accessMode]);

  return async (file) => {
    if (!canShare.current) throw new Error(`Cannot share ${file.name} while locked or unmounted.`);
    await files.shareFile(file);
  };
}
