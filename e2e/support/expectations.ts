// Each of these waits, because Detox is told not to wait for the player's replies.
import { by, element, waitFor } from 'detox';

import { isIos } from './app';
import { control } from './matchers';

const TIMEOUT_MS = 10_000;

export async function expectVisible(matcher, timeoutMs = TIMEOUT_MS) {
  await waitFor(element(matcher)).toBeVisible().withTimeout(timeoutMs);
}

export function expectText(text, timeoutMs = TIMEOUT_MS) {
  return expectVisible(by.text(text), timeoutMs);
}

export async function expectDisabled(label) {
  await expectControl(label);
  if (isIos()) await waitFor(disabledOnIos(label)).toExist().withTimeout(TIMEOUT_MS);
  else await expectOnAndroid(label, { isEnabled: false });
}

export async function expectEnabled(label) {
  await expectControl(label);
  if (isIos()) await waitFor(disabledOnIos(label)).not.toExist().withTimeout(TIMEOUT_MS);
  else await expectOnAndroid(label, { isEnabled: true });
}

async function expectControl(label) {
  const first = element(control(label)).atIndex(0);
  await waitFor(first).toExist().withTimeout(TIMEOUT_MS);
}

/** React Native marks a disabled control with a trait on iOS, and disables its view on Android. */
function disabledOnIos(label) {
  return element(control(label).and(by.traits(['notEnabled'])));
}

/** Detox has no expectation for a disabled view, so this reads the attribute until it agrees. */
async function expectOnAndroid(label, expected) {
  const deadline = Date.now() + TIMEOUT_MS;
  let isEnabled;
  do {
    const found = await element(control(label)).getAttributes();
    isEnabled = (found.elements ?? [found]).every((view) => view.enabled);
  } while (isEnabled !== expected.isEnabled && Date.now() < deadline);
  expect({ label, isEnabled }).toEqual({ label, ...expected });
}
