// What a user does. Each step returns once the app has done all that it can without the clock.
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ActionSheetIOS, Platform, RefreshControl } from 'react-native';

import { runningPhone, settle, wait } from './app';

const SHEET_ANIMATION_MS = 300;

export function button(name) {
  return screen.getByRole('button', { name });
}

export function field(label) {
  return screen.getByLabelText(label);
}

/** The title in the native header of the screen on top. */
export function screenTitle() {
  return screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreenStackHeaderConfig').at(-1)
    .props.title;
}

export async function tap(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Two presses with no redraw in between. */
export async function doubleTap(name, secondName = name) {
  const targets = [button(name), button(secondName)];
  await act(async () => targets.forEach((target) => void fireEvent.press(target)));
  await settle();
}

export async function longPress(name) {
  await userEvent.longPress(button(name));
  await settle();
}

/** Replaces a field's text all at once, as a paste does, and leaves the field. */
export async function fill(label, text) {
  await userEvent.paste(field(label), text);
  await settle();
}

/** Types key by key, and stays in the field. */
export async function type(label, text) {
  await userEvent.type(field(label), text, { skipBlur: true });
  await settle();
}

/** Picks from the open menu: the system's sheet on iOS, and the drawn one on Android. */
export async function choose(label) {
  if (Platform.OS === 'ios') {
    const [{ options }, onChoice] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
    if (!options.includes(label)) throw new Error(`The menu has no "${label}"`);
    await act(async () => void onChoice(options.indexOf(label)));
    return settle();
  }
  await wait(SHEET_ANIMATION_MS);
  // A full touch would start Android's ripple, which needs a native view.
  fireEvent.press(screen.getAllByRole('button', { name: label }).at(-1));
  await wait(SHEET_ANIMATION_MS);
}

/** Presses a button of the open confirmation. */
export async function answer(label) {
  const phone = runningPhone();
  const { question } = phone;
  if (!question || ![question.confirmLabel, 'Cancel'].includes(label)) {
    throw new Error(`No confirmation with "${label}" is open`);
  }
  phone.question = null;
  await act(async () => question.answer(label !== 'Cancel'));
  await settle();
}

export async function goBack() {
  await act(async () => router.back());
  await settle();
}

export async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await settle();
}
