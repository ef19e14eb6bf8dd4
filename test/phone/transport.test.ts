import { File } from 'expo-file-system';

import { transport } from '../../src/phone/transport';

/** Answers the options that expo-file-system is given. */
async function upload(changes = {}) {
  const fileUpload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({});
  await transport.upload({
    url: 'http://127.0.0.1:1/api/files',
    fileUri: 'file:///documents/cake.jpg',
    ...changes,
  });
  const [, options] = fileUpload.mock.lastCall;
  return options;
}

test('an upload runs in the foreground, where iOS does not resend it', async () => {
  expect((await upload()).sessionType).toBe('foreground');
});

test('progress arrives as plain numbers', async () => {
  const onProgress = jest.fn();
  const options = await upload({ onProgress });

  options.onProgress({ bytesSent: 30n, totalBytes: 120n });

  expect(onProgress).toHaveBeenCalledWith(30, 120);
});

test('cancelling reaches the library', async () => {
  const sending = new AbortController();
  const options = await upload({ signal: sending.signal });

  sending.abort();

  expect(options.signal.aborted).toBe(true);
});
