import { createEventBuffer } from '../links/createEventBuffer';
import type { FileService, IncomingFile } from './FileService';
import { createIncomingFile, deleteStaleInboxFiles } from './incomingFiles';
import { deleteSharedFiles, expireSharedFiles, shareFile } from './sharedFiles';
import { setLockState, shareText } from './shareSheet';

interface NativeFileService extends FileService {
  /** Ignores a URL that does not refer to a file. */
  receiveUrl(url: string): void;
  /** Call it at launch, after the launch URL is received. Never rejects. */
  deleteStaleFiles(): Promise<void>;
}

export function createNativeFileService(): NativeFileService {
  const incomingFiles = createEventBuffer<IncomingFile>();
  const receivedUrls: string[] = [];

  return {
    shareFile,
    shareText,
    setLockState,
    deleteSharedFiles,
    subscribeToIncomingFiles: incomingFiles.subscribe,

    receiveUrl(url) {
      const file = createIncomingFile(url);
      if (!file) return;
      receivedUrls.push(url);
      incomingFiles.emit(file);
    },

    async deleteStaleFiles() {
      await Promise.allSettled([deleteStaleInboxFiles(receivedUrls), expireSharedFiles()]);
    },
  };
}
