/* eslint-disable @typescript-eslint/require-await -- `async` turns the driver's throws into rejections. */
import Sqlite from 'better-sqlite3';

import { type Database, prepareDatabase, type SqlValue } from './database';

/** The app's database under Node, for the command-line scripts, benchmarks and tests. */
export function openNodeDatabase(path = ':memory:'): Promise<Database> {
  const sqlite = new Sqlite(path);
  return prepareDatabase({
    exec: async (script) => void sqlite.exec(script),
    run: async (statement, params = []) => void sqlite.prepare(statement).run(params),
    all: async <Row>(statement: string, params: SqlValue[] = []) =>
      sqlite.prepare<[SqlValue[]], Row>(statement).all(params),
  });
}
