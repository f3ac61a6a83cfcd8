import type { FileService } from '@/services/files/FileService';

const objectUrls: string[] = [];

/** Sharing downloads the file, and dropping a file on the page opens it. */
export const browserFiles: FileService = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
  },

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
        readText: () => file.text(),
        release: async () => {},
      });
    }
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  },
};
