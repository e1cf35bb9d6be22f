const STORAGE_FULL = {
  code: 'storageFull',
  message: 'The disk is full or cannot be written.',
  // SQLite reports a quota as a failed write. 53100 is PostgreSQL's disk_full.
  sign: /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/,
};

const DATABASE_UNAVAILABLE = {
  code: 'databaseUnavailable',
  message: 'The database cannot be reached.',
  // The network; PostgreSQL stopping, starting, crowded or read-only; and pg's errors without a code.
  sign: new RegExp(
    [
      '^E(CONN(REFUSED|RESET)|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH)$',
      '^(57P0.|0800.|53300|25006|25P03|SQLITE_BUSY.*)$',
      '^(Connection terminated|Client .* not queryable|timeout exceeded|Postgres connection has been)',
    ].join('|'),
  ),
};

/** `{ code, message }` if the error comes from trouble around the server, which may well pass. */
export const outageOf = (error) =>
  [STORAGE_FULL, DATABASE_UNAVAILABLE].find(({ sign }) => sign.test(error.code ?? error.message)) ??
  (error.cause instanceof Error ? outageOf(error.cause) : undefined);
