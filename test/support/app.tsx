import { act, render, screen } from '@testing-library/react-native';
import { ActionSheetIOS, AppState } from 'react-native';
import { toast } from 'sonner-native';

import { Root } from '../../src/root';
import { afterThisTest } from './cleanup';
import { networkIdle } from './network';

const CLOCK_STEP_MS = 500;

const appStateListeners = new Set();
let running = null;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 9, 30) });
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockReset()
    .mockImplementation(() => {});
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function runningPhone() {
  return running;
}

/** Starts the real app on a test phone: its router, stores, SQL and HTTP client. */
export async function launch(phone) {
  running = phone;
  render(<Root services={phone.boot()} />);
  afterThisTest(kill);
  await settle();
}

/** Ends the app without warning. Its requests break off, and its timers never fire. */
export async function kill() {
  if (!running) return;
  running.link.cut();
  running = null;
  await act(async () => toast.dismiss());
  screen.unmount();
  // Clearing the timers also puts the clock back to its start.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  await networkIdle();
}

export async function relaunch() {
  const phone = running;
  await kill();
  await launch(phone);
}

/** Lets the app do all that it can without the clock moving. */
export async function settle() {
  for (let before = null; before !== running.link.fetches.length;) {
    before = running.link.fetches.length;
    await act(async () => {
      await networkIdle();
      jest.advanceTimersByTime(0);
    });
    await act(networkIdle);
  }
}

/** Moves the clock, letting requests run as they come due. */
export async function wait(ms) {
  for (let left = ms; left > 0; left -= CLOCK_STEP_MS) {
    await act(async () => {
      jest.advanceTimersByTime(Math.min(left, CLOCK_STEP_MS));
      await networkIdle();
    });
    await settle();
  }
}

export async function setAppState(state) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await settle();
}
