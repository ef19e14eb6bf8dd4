/** A failure whose message is written for the user: what happened, with no codes or paths. */
export class UserError extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof UserError
    ? error.message
    : 'Something went wrong on this phone. Check that it has free space, then try again.';
}
