import { AppState, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import { deleteIfExists } from './deleteIfExists';
import type { OutgoingFile } from './FileService';

// react-native-share's FileProvider covers the cache directory but not the files directory.
const SHARED_DIRECTORY = `${RNFS.CachesDirectoryPath}/shared`;

// iOS never presents the share sheet while the confirmation dialog is still being dismissed.
const DIALOG_DISMISSAL_MS = 150;

export function deleteSharedFiles(): Promise<void> {
  return deleteIfExists(SHARED_DIRECTORY);
}

async function tryDeleteSharedFiles(): Promise<void> {
  try {
    await deleteSharedFiles();
  } catch {
    // Must not change the result of the share. The next launch, share or erase tries again.
  }
}

function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();

  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function writeAndShare({ name, mimeType, text }: OutgoingFile) {
  const path = `${SHARED_DIRECTORY}/${name}`;
  try {
    await RNFS.mkdir(SHARED_DIRECTORY);
    await RNFS.writeFile(path, text, 'utf8');
    await new Promise<void>((resolve) => setTimeout(resolve, DIALOG_DISMISSAL_MS));
    return await Share.open({
      url: `file://${encodeURI(path)}`,
      type: mimeType,
      failOnCancel: false,
    });
  } catch (error) {
    await tryDeleteSharedFiles();
    throw error;
  }
}

export async function shareFile(file: OutgoingFile): Promise<void> {
  await tryDeleteSharedFiles();
  const result = await writeAndShare(file);

  // iOS resolves after the target has read the file. Android resolves before, and can report a
  // real share as cancelled, so its file has to outlive the target's time in the foreground.
  if (Platform.OS === 'ios') {
    await tryDeleteSharedFiles();
  } else if (!result.success) {
    void waitUntilActive().then(tryDeleteSharedFiles);
  }
}
