import { createRecordId } from '@linden/shared';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { deleteIfExists } from './deleteIfExists';
import type { OutgoingFile, ShareResult } from './FileService';
import { getShareResult, openShareSheet } from './shareSheet';
import { createTextFile } from './textFiles';

/** Holds a directory per share. react-native-share's FileProvider covers only the cache. */
const SHARED_DIRECTORY = `${RNFS.CachesDirectoryPath}/shared`;

/** An Android target, such as a cloud drive, can still be reading after the user has returned. */
const RETENTION_MS = 10 * 60_000;

export function deleteSharedFiles(): Promise<void> {
  return deleteIfExists(SHARED_DIRECTORY);
}

/** A failed cleanup must not change the result of a share. The next launch or Erase repeats it. */
async function ignoreFailure(cleanup: Promise<void>): Promise<void> {
  await Promise.allSettled([cleanup]);
}

/** The first call for a directory stores the time of the user's return, for later processes. */
async function deleteAfterRetention(directory: string): Promise<void> {
  const timestampPath = `${directory}/.returned-at`;
  if (!(await RNFS.exists(timestampPath))) await RNFS.writeFile(timestampPath, String(Date.now()));

  const elapsedMs = Date.now() - Number(await RNFS.readFile(timestampPath));
  if (elapsedMs >= 0 && elapsedMs < RETENTION_MS) {
    setTimeout(() => void ignoreFailure(deleteIfExists(directory)), RETENTION_MS - elapsedMs);
  } else {
    await deleteIfExists(directory);
  }
}

/** Call it at launch, which counts as the return from a share that the process did not survive. */
export async function expireSharedFiles(): Promise<void> {
  if (!(await RNFS.exists(SHARED_DIRECTORY))) return;

  for (const entry of await RNFS.readDir(SHARED_DIRECTORY)) {
    const isRetained = Platform.OS === 'android' && entry.isDirectory();
    await ignoreFailure(isRetained ? deleteAfterRetention(entry.path) : deleteIfExists(entry.path));
  }
}

export async function shareFile(file: OutgoingFile): Promise<ShareResult> {
  const directory = `${SHARED_DIRECTORY}/${createRecordId()}`;
  const path = `${directory}/${file.name}`;
  let isRetained = false;
  try {
    await RNFS.mkdir(directory);
    await createTextFile(path, file.text);
    const url = `file://${encodeURI(path)}`;
    const isReportedAsShared = await openShareSheet({ url, type: file.mimeType });
    // iOS resolves after the target has read the file.
    isRetained = Platform.OS === 'android' && (isReportedAsShared || !file.deleteOnCancel);
    return getShareResult(isReportedAsShared);
  } finally {
    await ignoreFailure(isRetained ? deleteAfterRetention(directory) : deleteIfExists(directory));
  }
}
