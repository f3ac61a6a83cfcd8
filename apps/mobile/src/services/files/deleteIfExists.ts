import RNFS from 'react-native-fs';

/** Deletes a file or a directory tree. */
export async function deleteIfExists(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // unlink rejects for a missing path. Checking afterwards tolerates concurrent deletions.
    if (await RNFS.exists(path)) throw error;
  }
}
