export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlResult {
  rows: SqlRow[];
  changedRowCount: number;
}

/** A raw connection. Queueing and transactions are implemented above this port. */
export interface SqlConnection {
  /** Runs exactly one statement. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlResult>;
  closeConnection(): Promise<void>;
}

export interface SqlEngine {
  /** Opens or creates the database under the data directory. Rejects if it is already open. */
  openConnection(): Promise<SqlConnection>;
}
