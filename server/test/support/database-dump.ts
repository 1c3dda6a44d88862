/** Gives every row of every application table as text, keyed by table name. Empty tables are left out. */
export async function dumpTables(server) {
  const pool = server.database.$client;
  const { rows: tables } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const dump = {};
  for (const { tablename } of tables) {
    const { rows } = await pool.query(`select record::text from "${tablename}" record order by 1`);
    if (rows.length > 0) dump[tablename] = rows.map(({ record }) => record);
  }
  return dump;
}

export async function findTablesContaining(server, text) {
  const dump = await dumpTables(server);
  return Object.keys(dump).filter((tableName) => dump[tableName].some((row) => row.includes(text)));
}
