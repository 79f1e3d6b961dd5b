/** Parents first. */
const TABLES = ['users', 'sessions', 'orphaned_sessions', 'records', 'shares', 'history'];
let taken = 0;

/** Empties the database under a running server. */
export async function reset({ services: { db } }) {
  for (const table of ['users', 'orphaned_sessions'])
    await db.connection.query(`DELETE FROM ${table}`);
}

/** Copies the database, and returns the way to put the copy back. */
export async function backUp(api) {
  const { query } = api.services.db.connection;
  const copy = `backup_${++taken}`;
  for (const table of TABLES) await query(`CREATE TABLE ${copy}_${table} AS TABLE ${table}`);
  return async () => {
    await reset(api);
    for (const table of TABLES) await query(`INSERT INTO ${table} TABLE ${copy}_${table}`);
  };
}
