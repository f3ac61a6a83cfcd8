export interface OutgoingFile {
  /** Letters, digits and hyphens, with an extension. Never the user's own text. */
  name: string;
  mimeType: 'application/json' | 'text/html' | 'text/plain';
  text: string;
  /** Trusts Android's report of a cancel, and deletes the file as soon as the user is back. */
  deleteOnCancel?: boolean;
}

/** Always 'unknown' on Android, which misreports both a share and a cancel. */
export type ShareResult = 'shared' | 'cancelled' | 'unknown';

export type LockState = 'disabled' | 'unlocked' | 'locked';

export class InvalidUtf8Error extends Error {
  constructor() {
    super('The file is not valid UTF-8.');
  }
}

export interface IncomingFile {
  /** Exact up to MAX_BACKUP_BYTES. Above it, the result may be a lower bound. */
  getSizeBytes(): Promise<number>;
  /** Rejects with InvalidUtf8Error when the bytes are not UTF-8. */
  readText(): Promise<string>;
  /** Deletes the system's temporary copy, never the original. */
  release(): Promise<void>;
}

export interface FileService {
  /**
   * Writes the file to the cache, opens the share sheet, and resolves once the user is back.
   * Rejects when writing fails, or when the app has locked meanwhile.
   */
  shareFile(file: OutgoingFile): Promise<ShareResult>;
  /** Like shareFile, for the body of a message. Nothing is written. */
  shareText(text: string): Promise<ShareResult>;
  /** Keeps the share sheet from opening, or staying, above the lock screen. */
  setLockState(lockState: LockState): void;
  /** Deletes every file that shareFile left in the cache. */
  deleteSharedFiles(): Promise<void>;
  /**
   * Reports each file opened with the app exactly once, including the one that launched it.
   * Returns a function that unsubscribes.
   */
  subscribeToIncomingFiles(listener: (file: IncomingFile) => void): () => void;
}
