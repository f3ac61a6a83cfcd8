import { MAX_BACKUP_BYTES, parseBackup, type ParseBackupResult } from '@linden/shared';
import { useEffect, useState } from 'react';

import type { IncomingFile } from '@/services/files/FileService';

import { useIncomingFile } from './IncomingBackupProvider';

type ReadResult = ParseBackupResult | { ok: false; cause: 'unreadable' };

async function readBackup(file: IncomingFile): Promise<ReadResult> {
  try {
    if ((await file.getSizeBytes()) > MAX_BACKUP_BYTES) return { ok: false, cause: 'tooLarge' };
    return parseBackup(await file.readText());
  } catch {
    return { ok: false, cause: 'unreadable' };
  }
}

/** Returns null while the incoming file is being read, and while the app is locked. */
export function useIncomingBackup(): ReadResult | null {
  const file = useIncomingFile();
  const [lastRead, setLastRead] = useState<{ file: IncomingFile; result: ReadResult }>();
  const currentResult = lastRead?.file === file ? lastRead.result : null;

  useEffect(() => {
    if (!file || currentResult) return undefined;
    let isCurrent = true;
    void readBackup(file).then((result) => isCurrent && setLastRead({ file, result }));
    return () => {
      isCurrent = false;
    };
  }, [file, currentResult]);

  return currentResult;
}
