import { Mutex } from 'async-mutex';

import { migrate } from './migrate';

export type SqlValue = string | number | null | Uint8Array;

export type Sql = {
  /** Runs a script of several statements, with no parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
};

export type Database = Sql & {
  /** Inside `work`, use only the handle that it is given: the database's own waits for the commit. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
};

/**
 * Migrates a connection and makes its callers take turns. There is one connection, so a statement
 * that slipped into another caller's transaction would be lost with that transaction's rollback.
 */
export async function prepareDatabase(connection: Sql): Promise<Database> {
  const turns = new Mutex();
  const database: Database = {
    exec: (script) => turns.runExclusive(() => connection.exec(script)),
    run: (statement, params) => turns.runExclusive(() => connection.run(statement, params)),
    all: (statement, params) => turns.runExclusive(() => connection.all(statement, params)),
    transaction: (work) =>
      turns.runExclusive(async () => {
        await connection.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.exec('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, a full disk among them.
          await connection.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
  await migrate(database);
  return database;
}
