const { testEnvironment } = require('@react-native/jest-preset');
const { default: initializeSqlite } = require('@sqlite.org/sqlite-wasm');

const ReactNativeEnvironment = require(testEnvironment);

/** Loads sqlite-wasm outside Jest's sandbox, which cannot evaluate an ES module. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const sqlite = await initializeSqlite();
    // sqlite-wasm logs each statement error before throwing it.
    sqlite.config.warn = () => undefined;
    this.global.jestSqlite = sqlite;
  }
};
