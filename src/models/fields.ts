import {z} from 'zod';

export const idSchema = z.string().min(1);

export const textSchema = z.string().trim();

/** Accepts an absent or null value and stores null. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

/** Blank text is stored as null. */
export const optionalTextSchema = textSchema
  .nullish()
  .transform(text => text || null);

export function requireText(message: string) {
  return textSchema.min(1, message);
}

/** `maxLength` counts code points, so a surrogate pair is one character. */
export function createNameSchema(maxLength: number) {
  return requireText('Enter a name.').refine(
    name => Array.from(name).length <= maxLength,
    `Use ${maxLength} characters or fewer.`,
  );
}

/** Other writers put a space for the `T`, and write offsets as `+0200` or `+02`. */
function normalizeInstantSyntax(text: string): string {
  return text
    .replace(' ', 'T')
    .replace(
      /(T[\d:.]+[+-]\d\d)(\d\d)?$/,
      (_, start: string, minutes = '00') => `${start}:${minutes}`,
    );
}

/** An ISO 8601 instant, normalised to UTC so that instants sort as text. */
export const instantSchema = z
  .string()
  .transform(normalizeInstantSyntax)
  .pipe(z.iso.datetime({offset: true}))
  .transform(instant => new Date(instant).toISOString());

/** A calendar day, `YYYY-MM-DD`, with no time zone. */
export const calendarDaySchema = z.iso.date('Pick a real date.');

/** A coordinate as a fraction of the upright photo, from its top left. */
export const fractionSchema = z.number().min(0).max(1);

/** An exact decimal, stored as text. */
export const decimalSchema = z
  .union([textSchema, z.number().transform(String)])
  .pipe(z.string().regex(/^-?\d+(\.\d+)?$/, 'Enter a number.'));
