// expo-sqlite exposes no result code, so an error is classified by SQLite's message.

/** SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|is not a database/;

/** SQLITE_IOERR, SQLITE_FULL, SQLITE_NOMEM, SQLITE_BUSY and SQLITE_CANTOPEN. */
const RESOURCE_MESSAGE = /disk I\/O error|disk is full|out of memory|is locked|unable to open/;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

/** Returns whether the same statement can succeed later, such as after disk space is freed. */
export function isResourceError(error: unknown): boolean {
  return RESOURCE_MESSAGE.test(String(error));
}
