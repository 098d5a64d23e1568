const { TestEnvironment } = require('jest-environment-node');

/** Loads sqlite-wasm outside Jest's module system, which cannot, and offers it as `sqlite`. */
module.exports = class SqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    // Tests provoke SQL errors on purpose, and each is also thrown.
    globalThis.sqlite3ApiConfig = { warn() {} };
    const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
    this.global.sqlite = await loadSqlite();
  }
};
