export type DecimalMark = '.' | ',';

/** Each `decimal` is exact, with `.` as its mark and no grouping: `-1234.50`. */
export type ParsedDecimal =
  | {status: 'valid'; decimal: string}
  | {status: 'ambiguous'; decimals: [string, string]}
  | {status: 'invalid'};

/** Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16. */
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const UNGROUPED_NUMBER = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Replaces the digits, dashes, spaces and marks of regional keyboards with ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .trim()
    .replace(NON_ASCII_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[−–—]/g, '-')
    .replace(/\s/g, ' ')
    .replace(/’/g, "'")
    .replace(/\u066b/g, '.');
}

function joinDecimal(sign: string, integer: string, fraction = ''): string {
  const digits = integer.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const magnitude = fraction ? `${digits}.${fraction}` : digits;
  return sign === '-' && /[1-9]/.test(magnitude) ? `-${magnitude}` : magnitude;
}

/** Reads `text` with either decimal mark. `decimalMark` is the phone's own. */
export function parseDecimal(
  text: string,
  decimalMark: DecimalMark,
): ParsedDecimal {
  const [, sign = '', magnitude = ''] =
    /^([+-]?) *(.*)$/.exec(normalizeCharacters(text)) ?? [];
  if (!/\d/.test(magnitude)) {
    return {status: 'invalid'};
  }

  const ungroupedMatch = UNGROUPED_NUMBER.exec(magnitude);
  if (ungroupedMatch) {
    const [, integer = '', mark, fraction = ''] = ungroupedMatch;
    const decimal = joinDecimal(sign, integer, fraction);
    if (mark !== decimalMark && fraction.length === 3) {
      const thousands = joinDecimal(sign, integer + fraction);
      return {status: 'ambiguous', decimals: [thousands, decimal]};
    }
    return {status: 'valid', decimal};
  }

  const [, integer, separator, fraction] = GROUPED_NUMBER.exec(magnitude) ?? [];
  // The phone's own mark separates thousands only when the other mark follows it.
  if (integer === undefined || (separator === decimalMark && !fraction)) {
    return {status: 'invalid'};
  }
  return {status: 'valid', decimal: joinDecimal(sign, integer, fraction)};
}

/** Like `String`, but never in exponent notation, which `parseDecimal` rejects. */
function convertToDecimal(value: number): string {
  const [mantissa = '', exponent] = Math.abs(value).toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const integerLength = Number(exponent) + 1;
  const sign = value < 0 ? '-' : '';
  if (integerLength <= 0) {
    return joinDecimal(sign, '0', '0'.repeat(-integerLength) + digits);
  }
  return joinDecimal(
    sign,
    digits.slice(0, integerLength).padEnd(integerLength, '0'),
    digits.slice(integerLength),
  );
}

export function trimTrailingZeros(decimal: string): string {
  return decimal.includes('.') ? decimal.replace(/\.?0*$/, '') : decimal;
}

/** Returns null if a number cannot hold every digit of `decimal`. */
export function convertToNumber(decimal: string): number | null {
  const value = Number(decimal);
  const isExact =
    Number.isFinite(value) &&
    convertToDecimal(value) === trimTrailingZeros(decimal);
  return isExact ? value : null;
}

/** Formats a stored value so that `parseDecimal` reads it back unchanged. Null gives ''. */
export function formatDecimal(
  value: number | string | null,
  decimalMark: string,
): string {
  const decimal = typeof value === 'number' ? convertToDecimal(value) : value;
  return decimal?.replace('.', decimalMark) ?? '';
}
