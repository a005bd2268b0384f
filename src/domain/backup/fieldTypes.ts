import { countCharacters, formatNumber } from '../text';
import type { DateValue, Instant } from '../types';
import { parseDateValue, parseInstant } from './parseDates';

/** Plain functions, because a yup schema takes seconds for 10,000 tasks without a JIT compiler. */
export interface FieldType<Value> {
  /** Completes the sentence "the field must be …". */
  description: string;
  /** Returns undefined when `value` is not of this type. */
  parse: (value: unknown) => Value | undefined;
}

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function createGuardedType<Value>(
  description: string,
  isValid: (value: unknown) => value is Value,
): FieldType<Value> {
  return { description, parse: (value) => (isValid(value) ? value : undefined) };
}

export const BOOLEAN = createGuardedType('true or false', (value) => typeof value === 'boolean');

const STRING = createGuardedType('text', (value) => typeof value === 'string');

export const OBJECT = createGuardedType('a group of fields', isJsonObject);

export const ARRAY = createGuardedType<unknown[]>('a list', Array.isArray);

export const STRING_ARRAY = createGuardedType(
  'a list of text values',
  (value): value is string[] =>
    Array.isArray(value) && value.every((item) => typeof item === 'string'),
);

export const ID = createGuardedType(
  'text that is not empty',
  (value): value is string => typeof value === 'string' && value !== '',
);

export const INSTANT: FieldType<Instant> = {
  description: 'a real date and time like 2027-03-11T09:00:00Z',
  parse: parseInstant,
};

export const DATE_VALUE: FieldType<DateValue> = {
  description: 'a real date like 2027-03-11 or 2027-03-11T09:00:00Z',
  parse: parseDateValue,
};

export function createNullableType<Value>(type: FieldType<Value>): FieldType<Value | null> {
  return { ...type, parse: (value) => (value === null ? null : type.parse(value)) };
}

export function createEnumType<const Value extends string>(
  values: readonly Value[],
): FieldType<Value> {
  return {
    description: `one of ${values.join(', ')}`,
    parse: (value) => values.find((allowedValue) => allowedValue === value),
  };
}

export function createTextType(maxLength: number): FieldType<string> {
  return createGuardedType(
    `text of at most ${formatNumber(maxLength)} characters`,
    // `length` is never below the character count, and spares counting nearly every value.
    (value): value is string =>
      typeof value === 'string' &&
      (value.length <= maxLength || countCharacters(value) <= maxLength),
  );
}

export function createNumberType(min: number, max: number): FieldType<number> {
  return createGuardedType(
    `a number from ${formatNumber(min)} to ${formatNumber(max)}`,
    (value): value is number => typeof value === 'number' && value >= min && value <= max,
  );
}

export function createIntegerType(min: number, max = Infinity): FieldType<number> {
  const upperBound = max === Infinity ? 'up' : `to ${formatNumber(max)}`;
  return createGuardedType(
    `a whole number from ${formatNumber(min)} ${upperBound}`,
    (value): value is number =>
      typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
  );
}

export const OPTIONAL_STRING = createNullableType(STRING);

export const OPTIONAL_INSTANT = createNullableType(INSTANT);
