// expo-sqlite's native module, on real SQLite in memory.
import Sqlite from 'better-sqlite3';

/** What the database holds when the app first opens it. */
export const databaseFile = { bytes: undefined };

class NativeDatabase {
  sqlite = new Sqlite(databaseFile.bytes);

  async initAsync() {}

  async execAsync(script) {
    this.sqlite.exec(script);
  }

  async prepareAsync(statement, source) {
    statement.prepared = this.sqlite.prepare(source);
  }
}

class NativeStatement {
  prepared;
  rows = [];

  async runAsync(_database, primitives, blobs) {
    const params = Object.values({ ...primitives, ...blobs });
    if (!this.prepared.reader) return { ...this.prepared.run(params), firstRowValues: [] };
    const [firstRowValues = [], ...rest] = this.prepared.raw().all(params);
    this.rows = rest;
    return { changes: 0, firstRowValues };
  }

  async getAllAsync() {
    return this.rows;
  }

  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
  }

  async finalizeAsync() {}
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/documents/SQLite',
  async ensureDatabasePathExistsAsync() {},
};
