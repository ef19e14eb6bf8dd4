import { type Transport } from '../../src/player/transport';
import { readFile } from './files';

export const transport: Transport = {
  fetch: (url, init) => fetch(url, init),

  // In a browser, only XMLHttpRequest reports an upload's progress.
  upload: ({ url, headers, fieldName, fileUri, onProgress, signal }) =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const form = new FormData();
      form.append(fieldName, readFile(fileUri));

      const request = new XMLHttpRequest();
      request.open('POST', url);
      request.setRequestHeader('Authorization', headers.Authorization ?? '');
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = reject;
      request.onabort = reject;
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    }),
};
