export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface IncomingFile {
  /** Exact up to MAX_BACKUP_BYTES. Above it, the result may be a lower bound. */
  getSizeBytes(): Promise<number>;
  readText(): Promise<string>;
  /** Deletes the system's temporary copy, never the original. */
  release(): Promise<void>;
}

export interface FileService {
  /** Writes the file to the cache and opens the share sheet. Rejects when writing fails. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Deletes every file that shareFile left in the cache. */
  deleteSharedFiles(): Promise<void>;
  /**
   * Reports each file opened with the app exactly once, including the one that launched it.
   * Returns a function that unsubscribes.
   */
  subscribeToIncomingFiles(listener: (file: IncomingFile) => void): () => void;
}
