import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

const SCHEMA = `
CREATE TABLE IF NOT EXISTS orders (id TEXT PRIMARY KEY, issuedAt TEXT NOT NULL);
CREATE TABLE IF NOT EXISTS installs (
  id TEXT PRIMARY KEY,
  orderId TEXT NOT NULL,
  token TEXT NOT NULL,
  verifiedAt TEXT NOT NULL
);
CREATE TABLE IF NOT EXISTS rateCounters (
  key TEXT PRIMARY KEY,
  points INTEGER NOT NULL DEFAULT 0,
  expire INTEGER
);
`;

export function openDatabase(dataDir: string): Sqlite.Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(dataDir, 'backend.db'));
  database.pragma('journal_mode = WAL');
  database.exec(SCHEMA);
  return database;
}
