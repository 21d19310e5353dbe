// Opens a SQLite file directly, for what no route can do: making rows older, or a million of them.
import { join } from 'node:path';
import Database from 'libsql';

export const databaseIn = (dataDir: string) => join(dataDir, 'storytelling.db');

export function inDatabase<T>(file: string, use: (db: Database.Database) => T) {
  const db = new Database(file);
  try {
    db.exec('PRAGMA busy_timeout = 30000');
    return use(db);
  } finally {
    db.close();
  }
}
