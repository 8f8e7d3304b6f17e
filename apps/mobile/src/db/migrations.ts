import type { SQLiteDatabase } from 'expo-sqlite'

/** A database at version N has run the first N. Append only: a released migration never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE documents (name TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE exercises (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE catalogue_plans (id TEXT PRIMARY KEY, data TEXT NOT NULL);
  CREATE TABLE plan_summaries (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE own_exercises (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE user_plans (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE favourites (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE body_entries (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE workout_logs (id TEXT PRIMARY KEY, data TEXT NOT NULL);

  CREATE TABLE log_summaries (
    id TEXT PRIMARY KEY,
    plan_id TEXT NOT NULL,
    plan_name TEXT NOT NULL,
    session_name TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    status TEXT NOT NULL,
    set_count INTEGER NOT NULL,
    volume_kg REAL NOT NULL
  );
  CREATE INDEX log_summaries_by_start ON log_summaries (started_at);
  CREATE INDEX log_summaries_by_date ON log_summaries (local_date);

  CREATE TABLE logged_exercises (
    exercise_id TEXT NOT NULL,
    started_at TEXT NOT NULL,
    log_id TEXT NOT NULL,
    local_date TEXT NOT NULL,
    best_kg REAL NOT NULL,
    ways TEXT NOT NULL,
    PRIMARY KEY (exercise_id, started_at, log_id)
  ) WITHOUT ROWID;
  CREATE INDEX logged_exercises_by_log ON logged_exercises (log_id);
  `,
]

export async function migrate(database: SQLiteDatabase): Promise<void> {
  const version = (await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0
  if (version > MIGRATIONS.length)
    throw new Error('Your data was saved by a newer version of the app. Update the app to open it.')
  // Plans and logs are several kilobytes each. With the default 4 KB pages, storage calls dominate a restore.
  if (version === 0)
    await database.execAsync('PRAGMA page_size = 32768')
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= version)
      await database.withTransactionAsync(() => database.execAsync(`${statements} PRAGMA user_version = ${index + 1}`))
  }
}
