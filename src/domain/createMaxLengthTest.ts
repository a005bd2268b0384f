import type { TestConfig } from 'yup';
import { countCharacters, formatCount, formatNumber } from './text';

/** A yup test of the length in characters, whose message says how much to cut. */
export function createMaxLengthTest(maxLength: number): TestConfig<string | undefined> {
  return {
    name: 'maxLength',
    test: (value = '', { createError }) => {
      const excessCount = countCharacters(value) - maxLength;
      const message = `Too long by ${formatCount(excessCount, 'character')}; the limit is ${formatNumber(maxLength)}`;
      return excessCount <= 0 || createError({ message });
    },
  };
}
