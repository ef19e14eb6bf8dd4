import { element, waitFor } from 'detox';

import { expectEnabled, expectVisible } from './expectations';
import { control, field, scrollViewAround, titleOfControl } from './matchers';

const SCROLL_STEP_POINTS = 80;
/** As a share of the height. A drag that started lower could land on the keyboard. */
const SCROLL_START = 0.3;

export async function tap(label) {
  await expectVisible(titleOfControl(label));
  await expectEnabled(label);
  await element(titleOfControl(label)).tap();
}

export async function tapIcon(label) {
  await expectEnabled(label);
  await element(control(label)).tap();
}

export async function longPress(label) {
  await element(titleOfControl(label)).longPress();
}

export async function scrollDownTo(matcher) {
  await waitFor(element(matcher))
    .toBeVisible()
    .whileElement(scrollViewAround(matcher))
    .scroll(SCROLL_STEP_POINTS, 'down', NaN, SCROLL_START);
}

/** Replaces a field's text all at once, as a paste does. */
export async function fill(label, text) {
  await scrollDownTo(field(label));
  await element(field(label)).replaceText(text);
}

/** Types key by key, and stays in the field. */
export async function type(label, text) {
  await scrollDownTo(field(label));
  await element(field(label)).typeText(text);
}
