import { Linking } from 'react-native';

import type { FileService, IncomingFile } from './FileService';
import { createIncomingFile, deleteStaleInboxFiles } from './incomingFiles';
import { deleteSharedFiles, shareFile } from './sharedFiles';

interface NativeFileService extends FileService {
  /**
   * Reports the file that launched the app and deletes stale Inbox copies. Never rejects.
   * Call it once per root view: on Android the runtime outlives its activity, and each activity
   * has its own launch URL.
   */
  handleLaunch(): Promise<void>;
}

export function createNativeFileService(): NativeFileService {
  const listeners = new Set<(file: IncomingFile) => void>();
  const pendingFiles: IncomingFile[] = [];
  const receivedUrls: string[] = [];

  function flushPendingFiles() {
    if (listeners.size === 0) return;
    for (const file of pendingFiles.splice(0)) {
      for (const listener of listeners) listener(file);
    }
  }

  function receiveUrl(url: string) {
    const file = createIncomingFile(url);
    if (!file) return;
    receivedUrls.push(url);
    pendingFiles.push(file);
    flushPendingFiles();
  }

  Linking.addEventListener('url', ({ url }) => {
    receiveUrl(url);
  });

  return {
    shareFile,
    deleteSharedFiles,

    async handleLaunch() {
      try {
        const url = await Linking.getInitialURL();
        if (url) receiveUrl(url);
        await deleteStaleInboxFiles(receivedUrls);
      } catch {
        // Must not interrupt startup. The next launch repeats the cleanup.
      }
    },

    subscribeToIncomingFiles(listener) {
      listeners.add(listener);
      flushPendingFiles();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
