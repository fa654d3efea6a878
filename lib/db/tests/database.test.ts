import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { NewerDatabaseError, STORAGE_VERSION } from '../migrate';
import { openNodeDatabase } from '../nodeDatabase';

test("a write that arrives during another caller's transaction survives its rollback", async () => {
  const database = await openNodeDatabase();
  await database.exec('CREATE TABLE notes (text)');
  let outside;
  const failing = database.transaction(async (sql) => {
    await sql.run('INSERT INTO notes VALUES (?)', ['inside']);
    outside = database.run('INSERT INTO notes VALUES (?)', ['outside']);
    throw new Error('Full');
  });
  await expect(failing).rejects.toThrow('Full');
  await outside;
  expect(await database.all('SELECT text FROM notes')).toEqual([{ text: 'outside' }]);
});

test('a database from a newer version is refused and left as it is', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'database-'));
  const path = join(folder, 'manuals.db');
  await (await openNodeDatabase(path)).exec(`PRAGMA user_version = ${STORAGE_VERSION + 1}`);
  const before = readFileSync(path);
  await expect(openNodeDatabase(path)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(readFileSync(path).equals(before)).toBe(true);
  rmSync(folder, { recursive: true });
});
