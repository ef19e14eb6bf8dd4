import * as fc from 'fast-check';

import { FAULTS } from './lossy-client';

const MAX_STEPS = 12;

/** A request and its reply take 100 ms each, so the short waits end in the middle of an action. */
const waitMs = fc.constantFrom(1_000, 0, 50, 150, 250, 350, 550, 6_000, 20_000, 50_000);

/**
 * Random steps, each of which spoils some of the named calls, does an action and waits.
 * An action is a name with its arguments, as in `['play', 'Lunch']`.
 */
export function stepsOf(actions, calls) {
  const fault = fc.tuple(fc.constantFrom(...calls), fc.constantFrom(...FAULTS));
  const step = fc.record(
    { faults: fc.array(fault, { maxLength: 2 }), action: fc.oneof(...actions), waitMs },
    { noNullPrototype: true },
  );
  return fc.array(step, { maxLength: MAX_STEPS, size: 'max' });
}

/** Each argument is picked from a list of choices. */
export function action(name, ...choices) {
  return fc.tuple(fc.constant(name), ...choices.map((values) => fc.constantFrom(...values)));
}

/** Goes through the steps with the functions in `actions`, then lets the shop settle. */
export async function perform(shop, actions, steps) {
  for (const step of steps) {
    const [name, ...args] = step.action;
    for (const [call, fault] of step.faults) shop.spoil(call, fault);
    shop.start(actions[name](...args));
    await shop.wait(step.waitMs);
  }
  await shop.settle();
}
