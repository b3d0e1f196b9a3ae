import type {SqlRow, SqlValue} from '@/ports/sql';

const parseJson = (value: unknown): unknown => JSON.parse(String(value));

/** Columns whose type SQLite lacks, by name. Do not alias them in a query. */
const COLUMN_DECODERS = Object.entries({
  emergency: Boolean,
  transform: parseJson,
  checkedItemIds: parseJson,
  items: parseJson,
});

export function encodeParameter(value: unknown): SqlValue {
  if (
    typeof value === 'string' ||
    typeof value === 'number' ||
    value === null
  ) {
    return value;
  }
  if (typeof value === 'boolean') {
    return Number(value);
  }
  if (Array.isArray(value)) {
    return JSON.stringify(value);
  }
  throw new TypeError(`Cannot bind an SQL parameter of type ${typeof value}`);
}

/** Converts boolean and JSON columns of `rows` in place. */
export function decodeRows(rows: SqlRow[]): SqlRow[] {
  const firstRow = rows[0] ?? {};
  for (const [column, decodeValue] of COLUMN_DECODERS) {
    if (column in firstRow) {
      for (const row of rows) {
        row[column] = row[column] === null ? null : decodeValue(row[column]);
      }
    }
  }
  return rows;
}
