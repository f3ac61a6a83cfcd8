import {
  MAX_BACKUP_BYTES,
  parseBackup,
  type ParseBackupResult,
  type ProgressListener,
} from '@linden/shared';
import { useEffect, useState } from 'react';

import { InvalidUtf8Error, type IncomingFile } from '@/services/files/FileService';

import { useIncomingFile } from './IncomingBackupProvider';

export type ReadResult = ParseBackupResult | { ok: false; cause: 'unreadable' | 'notUtf8' };

async function readBackup(file: IncomingFile, onProgress: ProgressListener): Promise<ReadResult> {
  try {
    if ((await file.getSizeBytes()) > MAX_BACKUP_BYTES) return { ok: false, cause: 'tooLarge' };
    return await parseBackup(await file.readText(), onProgress);
  } catch (error) {
    return { ok: false, cause: error instanceof InvalidUtf8Error ? 'notUtf8' : 'unreadable' };
  }
}

/** result is null while the incoming file is being read, and while the app is locked. */
export function useIncomingBackup(): { result: ReadResult | null; progress: number } {
  const file = useIncomingFile();
  const [lastRead, setLastRead] = useState<{ file: IncomingFile; result: ReadResult }>();
  const [progress, setProgress] = useState(0);
  const currentResult = lastRead?.file === file ? lastRead.result : null;

  useEffect(() => {
    if (!file || currentResult) return undefined;
    let isCurrent = true;
    void readBackup(file, (fraction) => isCurrent && setProgress(fraction)).then(
      (result) => isCurrent && setLastRead({ file, result })
    );
    return () => {
      isCurrent = false;
    };
  }, [file, currentResult]);

  return { result: currentResult, progress };
}
