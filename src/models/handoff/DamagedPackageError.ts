import {UserFacingError} from '../errors';

const MAX_QUOTED_LENGTH = 80;

/** Refuses a package or a backup. `reason` is one line for the user that names the cause. */
export class DamagedPackageError extends UserFacingError {
  readonly reason: string;

  constructor(reason: string) {
    super('This package is damaged or from a newer version.');
    this.reason = reason;
  }
}

/** Quotes text of any length for a one-line message. */
export function quoteText(text: string): string {
  const excerpt = Array.from(text.slice(0, 2 * MAX_QUOTED_LENGTH))
    .slice(0, MAX_QUOTED_LENGTH)
    .join('');
  const ellipsis = excerpt.length < text.length ? '…' : '';
  return `“${excerpt.replace(/\s+/g, ' ')}${ellipsis}”`;
}
