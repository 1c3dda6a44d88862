import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/client.ts';

// Both functions bind one parameter for the whole list. With a parameter per value, building
// the statement for 500 rows takes longer than running it.

export function isAnyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Each of `rows` must have every column of `table` and a distinct key. */
export async function upsertRows(
  transaction: Transaction,
  table: PgTable,
  keyColumns: PgColumn[],
  rows: object[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const definitions = sql.raw(columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`).join(', '));
  await transaction
    .insert(table)
    .select(sql`select * from json_to_recordset(${JSON.stringify(rows)}) as source(${definitions})`)
    .onConflictDoUpdate({
      target: keyColumns,
      set: Object.fromEntries(columns.map(([field]) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`])),
    });
}
