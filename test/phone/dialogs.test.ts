import { Alert } from 'react-native';

import { dialogs } from '../../src/phone/dialogs';

function askToDelete() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = dialogs.confirm({
    title: 'Delete “Shop”?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  const [, , buttons, { onDismiss }] = alert.mock.lastCall;
  return { answer, onDismiss, button: (label) => buttons.find(({ text }) => text === label) };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s answers %s', async (label, expected) => {
  const { answer, button } = askToDelete();

  button(label).onPress();

  expect(await answer).toBe(expected);
});

test('closing the alert without a button answers false', async () => {
  const { answer, onDismiss } = askToDelete();

  onDismiss();

  expect(await answer).toBe(false);
});

test('a destructive choice is marked as one', () => {
  expect(askToDelete().button('Delete').style).toBe('destructive');
});
