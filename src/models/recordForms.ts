import {z} from 'zod';

import {
  convertToNumber,
  type DecimalMark,
  formatDecimal,
  type ParsedDecimal,
  parseDecimal,
  trimTrailingZeros,
} from './decimalText';
import {requireText, textSchema} from './fields';
import {
  readingFieldsSchema,
  readingRangeCheck,
  serviceEntrySchema,
} from './rows';
import type {UnitSystem} from './settings';

export const SUGGESTED_UNITS: Record<UnitSystem, string[]> = {
  metric: ['bar', '°C', 'L/min', 'V', 'A'],
  us: ['psi', '°F', 'gpm', 'V', 'A'],
};

function describeParseFailure(parsed: ParsedDecimal, decimalMark: DecimalMark) {
  if (parsed.status !== 'ambiguous') {
    return `Enter a number, such as 12${decimalMark}5.`;
  }
  const [first, second] = parsed.decimals.map(decimal =>
    formatDecimal(trimTrailingZeros(decimal), decimalMark),
  );
  return `This could mean ${first} or ${second}. Type the one you mean.`;
}

/** Typed text to an exact decimal string. Blank text is null. */
function createDecimalInputSchema(decimalMark: DecimalMark) {
  return textSchema.transform((text, context) => {
    if (text === '') {
      return null;
    }
    const parsed = parseDecimal(text, decimalMark);
    if (parsed.status !== 'valid') {
      context.addIssue(describeParseFailure(parsed, decimalMark));
      return z.NEVER;
    }
    return parsed.decimal;
  });
}

/** Typed text to a number. Blank text is null. */
function createNumberInputSchema(decimalMark: DecimalMark) {
  return createDecimalInputSchema(decimalMark).transform((decimal, context) => {
    if (decimal === null) {
      return null;
    }
    const value = convertToNumber(decimal);
    if (value === null) {
      context.addIssue('Use 15 digits or fewer.');
    }
    return value;
  });
}

export function createReadingFormSchema(decimalMark: DecimalMark) {
  return readingFieldsSchema
    .pick({unit: true})
    .extend({
      name: requireText('Enter what is measured.'),
      min: createNumberInputSchema(decimalMark),
      max: createNumberInputSchema(decimalMark),
    })
    .check(readingRangeCheck);
}

export function createServiceEntryFormSchema(decimalMark: DecimalMark) {
  return serviceEntrySchema.pick({date: true, performedBy: true}).extend({
    description: requireText('Enter what was done.'),
    cost: createDecimalInputSchema(decimalMark),
  });
}
