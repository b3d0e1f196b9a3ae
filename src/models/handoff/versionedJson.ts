import {z} from 'zod';

import {DamagedPackageError} from './DamagedPackageError';

const FORMAT_VERSION = 1;

const versionSchema = z.object({formatVersion: z.number()});

/** These replace the row schemas' own messages, which are written for forms. */
const FORMAT_RULES: Record<string, string> = {
  date: 'It must be a real day, written YYYY-MM-DD.',
  datetime: 'It must be an ISO 8601 time with Z or an offset.',
  regex: 'It must be a decimal such as 129.90.',
};

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null) {
    return 'It is missing.';
  }
  switch (issue.code) {
    case 'invalid_type':
      return `It must be of type ${issue.expected}.`;
    case 'invalid_value':
      return `It must be one of ${issue.values.join(', ')}.`;
    case 'too_big':
    case 'too_small':
      return typeof issue.input === 'number'
        ? `${issue.input} is out of range.`
        : 'It has the wrong length.';
    default:
      return 'It has the wrong type.';
  }
}

/** Parses `value`, or refuses the package with a sentence that starts with `subject`. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  subject: string,
): z.output<Schema> {
  const result = schema.safeParse(value, {error: describeIssue});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.');
  const problem = field ? `has an invalid “${field}”` : 'is invalid';
  const formatRule =
    issue?.code === 'invalid_format' ? FORMAT_RULES[issue.format] : undefined;
  throw new DamagedPackageError(
    `${subject} ${problem}. ${formatRule ?? issue?.message}`,
  );
}

/** Parses manifest.json or backup.json. The version is checked first, because a newer one may have any shape. */
export function parseVersionedJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
  fileName: string,
): z.output<Schema> {
  let json: unknown;
  try {
    json = JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw new DamagedPackageError(`Its ${fileName} is not valid JSON.`);
  }
  const subject = `Its ${fileName}`;
  const {formatVersion} = parseOrRefuse(versionSchema, json, subject);
  if (formatVersion !== FORMAT_VERSION) {
    throw new DamagedPackageError(
      `It has format version ${formatVersion}, and this app reads version ${FORMAT_VERSION}. Update Hearthpin, then try again.`,
    );
  }
  return parseOrRefuse(schema, json, subject);
}

export function serializeVersionedJson(
  content: object,
  exportedAt: Date,
): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...content,
  });
}
