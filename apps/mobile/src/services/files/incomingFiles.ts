import { MAX_BACKUP_BYTES } from '@linden/shared';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { deleteIfExists } from './deleteIfExists';
import type { IncomingFile } from './FileService';
import { readTextFile } from './textFiles';

const FILE_SCHEME = 'file://';
/** iOS copies a file here before opening the app with it. */
const INBOX_DIRECTORY = `${RNFS.DocumentDirectoryPath}/Inbox`;

// react-native-fs does not decode percent escapes.
function convertUrlToPath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}

async function hasByteAtOffset(uri: string, offset: number): Promise<boolean> {
  // Past the end, the library passes a length of -1 to the Base64 encoder, which may throw.
  const base64 = await RNFS.read(uri, 1, offset, 'base64').catch(() => '');
  return base64 !== '';
}

/** RNFS.stat needs a file system path, which most content providers do not expose. */
async function getContentSizeBytes(uri: string): Promise<number> {
  if (await hasByteAtOffset(uri, MAX_BACKUP_BYTES)) return MAX_BACKUP_BYTES + 1;

  const base64 = await RNFS.readFile(uri, 'base64');
  const paddingIndex = base64.indexOf('=', base64.length - 2);
  const digitCount = paddingIndex === -1 ? base64.length : paddingIndex;
  return Math.floor((digitCount * 3) / 4);
}

function createContentFile(uri: string): IncomingFile {
  return {
    getSizeBytes: () => getContentSizeBytes(uri),
    readText: () => readTextFile(uri),
    // Android grants access to the original and makes no copy.
    release: () => Promise.resolve(),
  };
}

function createLocalFile(path: string): IncomingFile {
  return {
    getSizeBytes: async () => (await RNFS.stat(path)).size,
    readText: () => readTextFile(path),
    async release() {
      // Not startsWith: iOS prefixes the opened path with /private.
      if (path.includes(`${INBOX_DIRECTORY}/`)) await deleteIfExists(path);
    },
  };
}

/** Returns null when `url` does not refer to a file. */
export function createIncomingFile(url: string): IncomingFile | null {
  // On Android any app can send a file URL, and it could name one of this app's private files.
  if (Platform.OS === 'android')
    return url.startsWith('content://') ? createContentFile(url) : null;
  return url.startsWith(FILE_SCHEME) ? createLocalFile(convertUrlToPath(url)) : null;
}

/** Deletes the copies that an earlier process left in the iOS Inbox. */
export async function deleteStaleInboxFiles(receivedUrls: readonly string[]): Promise<void> {
  if (Platform.OS !== 'ios' || !(await RNFS.exists(INBOX_DIRECTORY))) return;

  for (const { name, path } of await RNFS.readDir(INBOX_DIRECTORY)) {
    const isInUse = receivedUrls.some((url) =>
      convertUrlToPath(url).normalize().endsWith(`/${name.normalize()}`)
    );
    if (!isInUse) await deleteIfExists(path);
  }
}
