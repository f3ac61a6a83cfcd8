import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';

import { memoizeUntilRejected } from './memoizeUntilRejected';
import { DATABASE_FILE_NAME, type SqlDriver, type SqlRow } from './SqlDriver';

declare function atob(base64: string): string;

const DATABASE_LOCATION = 'database';

/** The iOS base matches RNNitroSQLite_DatabaseLocation in Info.plist. */
function getDirectoryPath(): string {
  return Platform.OS === 'ios'
    ? `${RNFS.LibraryDirectoryPath}/Application Support/${DATABASE_LOCATION}`
    : `${RNFS.DocumentDirectoryPath}/${DATABASE_LOCATION}`;
}

function getFilePath(fileName: string): string {
  return `${getDirectoryPath()}/${fileName}`;
}

/** A native connection outlives a JavaScript reload, and open() throws while it exists. */
function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_FILE_NAME);
  } catch {
    // No connection exists at a normal launch.
  }
}

async function openConnection() {
  if (Platform.OS === 'ios') {
    // The flag also applies to an existing directory. Android's exclusion is in its manifest.
    await RNFS.mkdir(getDirectoryPath(), { NSURLIsExcludedFromBackupKey: true });
  }
  closeStaleConnection();
  return open({ name: DATABASE_FILE_NAME, location: DATABASE_LOCATION });
}

/** Uses only the asynchronous API, because synchronous calls throw while the queue is busy. */
export function createNitroSqliteDriver(): SqlDriver {
  let getConnection = memoizeUntilRejected(openConnection);

  return {
    async query({ sql, params }) {
      const connection = await getConnection();
      const result = await connection.executeAsync<SqlRow>(sql, params);
      return result.rows._array;
    },

    async batch(statements) {
      // The library rejects an empty batch.
      if (statements.length === 0) return;
      const connection = await getConnection();
      await connection.executeBatchAsync(
        // An empty params array is ambiguous: it could also mean "execute zero times".
        statements.map(({ sql, params }) =>
          params?.length ? { query: sql, params } : { query: sql }
        )
      );
    },

    async close() {
      const connection = await getConnection();
      // close() throws while the queue is busy, and this statement is the last in it.
      await Promise.allSettled([connection.executeAsync('SELECT 1')]);
      connection.close();
      getConnection = memoizeUntilRejected(openConnection);
    },
    listFiles: async () => (await RNFS.readDir(getDirectoryPath())).map(({ name }) => name),
    readFile: async (fileName) => atob(await RNFS.readFile(getFilePath(fileName), 'base64')),
    renameFile: (fileName, newFileName) =>
      RNFS.moveFile(getFilePath(fileName), getFilePath(newFileName)),
    deleteFile: (fileName) => RNFS.unlink(getFilePath(fileName)),
  };
}
