import { formatNumber, truncateText } from '../text';
import { ARRAY, isJsonObject, OBJECT } from './fieldTypes';
import type { FieldType, JsonObject } from './fieldTypes';
import { InvalidBackupError } from './RestoreError';

const MAX_QUOTED_LENGTH = 40;

export function quoteValue(value: unknown): string {
  const isText = typeof value === 'string';
  const text = truncateText(isText ? value : JSON.stringify(value), MAX_QUOTED_LENGTH);
  return isText ? `“${text}”` : text;
}

/** "task 3 (“Buy milk”)", where 3 counts from 1 in the order of the file. */
function formatItemLabel(noun: string, index: number, item: unknown): string {
  const name = isJsonObject(item) ? (item.title ?? item.name) : undefined;
  const label = `${noun} ${formatNumber(index + 1)}`;
  return typeof name === 'string' && name.trim() !== '' ? `${label} (${quoteValue(name)})` : label;
}

/** Reads the fields of one JSON object, and names that object in every error. */
export class RecordReader {
  constructor(
    private readonly record: JsonObject,
    /** A function, so that only a record with an error pays for its label. */
    readonly getLabel: () => string,
  ) {}

  createError(problem: string): InvalidBackupError {
    return new InvalidBackupError(`${this.getLabel()} ${problem}`);
  }

  readField<Value>(field: string, type: FieldType<Value>): Value {
    const value = this.record[field];
    if (value === undefined) throw this.createError(`has no “${field}”`);
    const parsedValue = type.parse(value);
    if (parsedValue !== undefined) return parsedValue;
    throw this.createError(
      `has ${quoteValue(value)} as its “${field}”, which must be ${type.description}`,
    );
  }

  readRecord(field: string): RecordReader {
    return new RecordReader(this.readField(field, OBJECT), () => `the “${field}” section`);
  }

  /** `noun` names one item of the list in errors. */
  readRecords(field: string, noun: string): RecordReader[] {
    return this.readField(field, ARRAY).map((item, index) => {
      const getLabel = () => formatItemLabel(noun, index, item);
      if (!isJsonObject(item)) {
        throw new InvalidBackupError(`${getLabel()} must be ${OBJECT.description}`);
      }
      return new RecordReader(item, getLabel);
    });
  }
}

/** Returns a function that throws when it gets the same `key` from a second record. */
export function createUniquenessCheck(field: string): (key: string, reader: RecordReader) => void {
  const readersByKey = new Map<string, RecordReader>();
  return (key, reader) => {
    const firstReader = readersByKey.get(key);
    if (firstReader) throw reader.createError(`has the same ${field} as ${firstReader.getLabel()}`);
    readersByKey.set(key, reader);
  };
}
