import { File, UploadType } from 'expo-file-system';

import { type Transport } from '../player/transport';

export const transport: Transport = {
  fetch: (url, init) => fetch(url, init),

  // `File.upload` streams from disk, where `fetch` would hold the whole file in memory.
  upload: ({ url, headers, fieldName, fileUri, mime, onProgress, signal }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // iOS retries a background session's uploads by itself.
      sessionType: 'foreground',
      mimeType: mime,
      fieldName,
      headers,
      signal,
      // The native side sends 64-bit integers.
      onProgress: ({ bytesSent, totalBytes }) => onProgress(Number(bytesSent), Number(totalBytes)),
    }),
};
