import { isPlayerError, PlayerError } from '../player/player-error';

export function delay(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/**
 * For a call that nobody is waiting on, or that the app can do without. The connection has already
 * counted the failure, and its banner is how the user hears of it.
 */
export async function nullOnPlayerError<Result>(call: Promise<Result>): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof PlayerError) return null;
    throw error;
  }
}

/** For a delete. What is missing is gone, perhaps by an earlier try whose reply was lost. */
export function ignoreMissing(error: unknown): void {
  if (!isPlayerError(error, 'missing')) throw error;
}
