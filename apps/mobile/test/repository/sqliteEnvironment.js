const { testEnvironment } = require('@react-native/jest-preset');
const { default: initializeSqlite } = require('@sqlite.org/sqlite-wasm');

const ReactNativeEnvironment = require(testEnvironment);

const sqlitePromise = initializeSqlite();

/** Loads sqlite-wasm outside Jest's sandbox, which cannot evaluate an ES module. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.jestSqlite = await sqlitePromise;
  }
};
