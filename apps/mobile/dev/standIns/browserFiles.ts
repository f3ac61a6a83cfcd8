import { decodeBase64Text } from '@/services/files/base64Text';
import type { FileService, OutgoingFile, ShareResult } from '@/services/files/FileService';

import { deviceState } from '../deviceState';

const objectUrls: string[] = [];

async function downloadFile({ name, mimeType, text }: OutgoingFile): Promise<ShareResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  objectUrls.push(link.href);
  return deviceState.getState().hideShareResult ? 'unknown' : 'shared';
}

function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(new Error(`Cannot read ${file.name}.`));
    reader.readAsDataURL(file);
  });
}

/** Sharing downloads the file or the text, and dropping a file on the page opens it. */
export const browserFiles: FileService = {
  shareFile: downloadFile,
  shareText: (text) => downloadFile({ name: 'message.txt', mimeType: 'text/plain', text }),
  setLockState() {},

  async deleteSharedFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },

  subscribeToIncomingFiles(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    function handleDrop(event: DragEvent) {
      const file = event.dataTransfer?.files[0];
      if (!file) return;
      event.preventDefault();
      listener({
        getSizeBytes: async () => file.size,
        readText: async () => decodeBase64Text(await readBase64(file)),
        release: async () => {},
      });
    }
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  },
};
