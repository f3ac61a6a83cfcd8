/**
 * The real JavaScript layer of react-native-nitro-sqlite, queue included, over a double of its C++
 * layer. Needs sqliteEnvironment.js:
 *
 *   jest.mock('react-native-nitro-sqlite', () => jest.requireActual('@test/doubles/nitroSqlite'));
 */
import { createNodeSqliteDriver } from '@test/repository/nodeSqliteDriver';

const databasesByPath = new Map();
const connectionsByName = new Map();

function getConnection(name) {
  if (!connectionsByName.has(name)) throw new Error(`Database ${name} is not open`);
  return connectionsByName.get(name);
}

function toStatement(sql, params = []) {
  if (params.includes(undefined)) throw new Error('Cannot convert undefined to SQLiteValue');
  return { sql, params };
}

/** Nested params execute the command once per element, so an empty array can mean never. */
function expandCommand({ query, params }) {
  const parameterLists = params?.every(Array.isArray) ? params : [params];
  return parameterLists.map((parameterList) => toStatement(query, parameterList));
}

/** The library reads text columns as C strings. */
function truncateAtNul(row) {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      typeof value === 'string' ? value.split('\0')[0] : value,
    ])
  );
}

/** A native error has a message but no SQLite result code. */
function throwNativeError({ message }) {
  throw new Error(message);
}

const hybridObjects = {
  NitroSQLiteOnLoad: { init: () => undefined },
  NitroSQLite: {
    open(name, location) {
      if (connectionsByName.has(name)) throw new Error(`Database ${name} is already open`);
      const databasePath = `${location}/${name}`;
      if (!databasesByPath.has(databasePath)) {
        databasesByPath.set(databasePath, createNodeSqliteDriver());
      }
      connectionsByName.set(name, databasesByPath.get(databasePath));
    },
    close(name) {
      getConnection(name);
      connectionsByName.delete(name);
    },
    async executeAsync(name, sql, params) {
      const rows = await getConnection(name)
        .query(toStatement(sql, params))
        .catch(throwNativeError);
      return { results: rows.map(truncateAtNul) };
    },
    async executeBatchAsync(name, commands) {
      const statements = commands.flatMap(expandCommand);
      if (statements.length === 0) throw new Error('No SQL batch commands provided');
      await getConnection(name).batch(statements).catch(throwNativeError);
      return {};
    },
  },
};

jest.doMock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: (name) => hybridObjects[name] },
}));

const library = jest.requireActual('react-native-nitro-sqlite');
const sessionsByName = new Map();

export const NitroSQLite = library.NitroSQLite;

/** @public Imported through jest.mock. */
export function open(options) {
  const session = library.open(options);
  sessionsByName.set(options.name, session);
  return session;
}

/** Closes every connection and deletes every database. Throws while a call is in progress. */
export function resetNitroSqlite(): void {
  for (const [name, session] of sessionsByName) {
    if (connectionsByName.has(name)) session.close();
  }
  sessionsByName.clear();
  connectionsByName.clear();
  databasesByPath.clear();
}
