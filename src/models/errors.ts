/** An error whose `message` is written for the user and is shown unchanged. */
export class UserFacingError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Returns the text to show the user for a failed action. */
export function describeFailure(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  return 'That did not work, and nothing was changed. Check that your iPhone has free space, then try again.';
}
