import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';

import { memoizeUntilRejected } from './memoizeUntilRejected';
import type { SqlDriver, SqlRow } from './SqlDriver';

const DATABASE_NAME = 'linden.sqlite';
const DATABASE_LOCATION = 'database';

/** A native connection outlives a JavaScript reload, and open() throws while it exists. */
function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // No connection exists at a normal launch.
  }
}

async function openConnection() {
  if (Platform.OS === 'ios') {
    // Matches RNNitroSQLite_DatabaseLocation in Info.plist. The flag also applies to an existing
    // directory. Android's backup exclusion is declared in its manifest.
    await RNFS.mkdir(`${RNFS.LibraryDirectoryPath}/Application Support/${DATABASE_LOCATION}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
  closeStaleConnection();
  return open({ name: DATABASE_NAME, location: DATABASE_LOCATION });
}

/** Uses only the asynchronous API, because synchronous calls throw while the queue is busy. */
export function createNitroSqliteDriver(): SqlDriver {
  const getConnection = memoizeUntilRejected(openConnection);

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
  };
}
