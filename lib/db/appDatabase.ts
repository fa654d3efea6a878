import { openDatabaseAsync } from 'expo-sqlite';

import { type Database, prepareDatabase } from './database';

const FILE_NAME = 'manuals.db';

let opening: Promise<Database> | undefined;

async function open(): Promise<Database> {
  const sqlite = await openDatabaseAsync(FILE_NAME);
  return prepareDatabase({
    exec: (script) => sqlite.execAsync(script),
    run: async (statement, params = []) => void (await sqlite.runAsync(statement, params)),
    all: (statement, params = []) => sqlite.getAllAsync(statement, params),
  });
}

/** The app's one database. A failure to open it is not remembered, so the next call tries again. */
export function appDatabase(): Promise<Database> {
  opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}
