import { device } from '../../src/phone/device';

/** The screen stays on while any tag is held. */
const mockHeldTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockHeldTags.add(tag),
  deactivateKeepAwake: async (tag) => mockHeldTags.delete(tag),
}));

beforeEach(() => mockHeldTags.clear());

test('the phone can be kept awake', () => {
  device.setKeepAwake(true);

  expect(mockHeldTags.size).toBe(1);
});

test('the phone may sleep again afterwards', () => {
  device.setKeepAwake(true);

  device.setKeepAwake(false);

  expect(mockHeldTags.size).toBe(0);
});
