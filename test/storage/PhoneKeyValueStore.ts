const ANDROID_MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;
const ANDROID_MAX_DATABASE_BYTES = 200 * 1024 * 1024;

/**
 * - `failure`: the operation has no effect and rejects.
 * - `lateFailure`: the operation takes effect and still rejects.
 * - `crash`: the operation and all later ones have no effect and reject.
 */
export const FAULT_KINDS = ['failure', 'lateFailure', 'crash'];

/**
 * AsyncStorage with the weaknesses of both platforms: Android's row and database limits, and iOS's
 * `multiSet` and `multiRemove`, in which each row is an operation that can fail.
 */
export class PhoneKeyValueStore {
  rows = new Map();
  maxDatabaseBytes = ANDROID_MAX_DATABASE_BYTES;
  operationCount = 0;
  private fault = null;

  /** `operationIndex` counts from the next operation, which is 0. */
  scheduleFault(kind, operationIndex) {
    this.operationCount = 0;
    this.fault = { kind, operationIndex };
  }

  clearFault() {
    this.fault = null;
  }

  getDatabaseBytes() {
    return [...this.rows.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  }

  async getItem(key) {
    return this.runOperation(() => this.readRow(key));
  }

  async multiGet(keys) {
    return this.runOperation(() => keys.map((key) => [key, this.readRow(key)]));
  }

  async getAllKeys() {
    return this.runOperation(() => [...this.rows.keys()]);
  }

  async setItem(key, value) {
    this.runOperation(() => this.writeRow(key, value));
  }

  async multiSet(entries) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys) {
    for (const key of keys) this.runOperation(() => this.rows.delete(key));
  }

  private readRow(key) {
    const value = this.rows.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_READABLE_ROW_BYTES) {
      throw new Error(`Row ${key} is too big to fit into CursorWindow`);
    }
    return value;
  }

  private writeRow(key, value) {
    const addedBytes = Buffer.byteLength(value) - Buffer.byteLength(this.rows.get(key) ?? '');
    if (this.getDatabaseBytes() + addedBytes > this.maxDatabaseBytes) {
      throw new Error(`The database is full at ${this.maxDatabaseBytes} bytes`);
    }
    this.rows.set(key, value);
  }

  private runOperation(operation) {
    const index = this.operationCount++;
    const { kind, operationIndex = Infinity } = this.fault ?? {};
    const isFaulty = kind === 'crash' ? index >= operationIndex : index === operationIndex;
    if (!isFaulty) return operation();
    if (kind === 'lateFailure') operation();
    throw new Error(`Simulated ${kind} at operation ${index}`);
  }
}
