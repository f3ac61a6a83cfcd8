import RNFS from 'react-native-fs';

import { decodeBase64Text, encodeBase64Slices } from './base64Text';

/** path must not exist yet. Each slice is encoded in a task of its own. */
export async function createTextFile(path: string, text: string): Promise<void> {
  for (const slice of encodeBase64Slices(text)) await RNFS.appendFile(path, slice, 'base64');
}

export async function readTextFile(pathOrUri: string): Promise<string> {
  // Read whole, because RNFS.read with a position fails on iOS under the New Architecture.
  return decodeBase64Text(await RNFS.readFile(pathOrUri, 'base64'));
}
