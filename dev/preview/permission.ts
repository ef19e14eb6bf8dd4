import { type Permission } from '../../src/services';

const answers = new Map<string, boolean>();

/** Like a phone, asks once and then keeps to the answer. */
export function permissionFor(subject: string): Permission {
  const isGranted = async (): Promise<boolean> => answers.get(subject) ?? false;
  return {
    isGranted,
    request() {
      if (!answers.has(subject)) answers.set(subject, confirm(`Allow access to the ${subject}?`));
      return isGranted();
    },
  };
}

export function openSettings(): void {
  for (const subject of answers.keys()) {
    answers.set(subject, confirm(`Settings: allow access to the ${subject}?`));
  }
  // This is how the app learns that it is back in the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}
