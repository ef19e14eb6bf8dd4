import { PlayerError } from '../player/player-error';

export function delay(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/**
 * For a call that nobody is waiting on, or that the app can do without. The connection has already
 * counted the failure, and its banner is how the user hears of it.
 */
export async function nullIfFails<Result>(call: Promise<Result>): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof PlayerError) return null;
    throw error;
  }
}
