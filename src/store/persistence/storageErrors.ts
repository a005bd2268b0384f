/** A row would exceed the size that Android can read back. */
export class StorageFullError extends Error {
  constructor(rowKey: string, byteCount: number) {
    super(`Row ${rowKey} has ${byteCount} bytes, which exceeds the row size limit`);
  }
}

/** The stored data was written by a later release. */
export class NewerFormatError extends Error {
  constructor(version: number) {
    super(`Stored format version ${version} is newer than this release supports`);
  }
}
