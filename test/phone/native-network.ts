import { File, UploadType } from 'expo-file-system';

import { createDisk } from '../support/disk';
import { createLink } from '../support/network';

/** Has the global `fetch` and `File.upload` send real requests to loopback. */
export function connectNativeNetwork() {
  const link = createLink();
  const disk = createDisk();

  globalThis.fetch = link.fetch;
  File.prototype.upload = async function (url, { uploadType, mimeType, onProgress, ...options }) {
    if (uploadType !== UploadType.MULTIPART) throw new Error('Players take multipart only');
    return link.upload({
      ...options,
      url,
      mime: mimeType,
      fileUri: await disk.files.copyForJob('body', disk.write(this.bytesSync()), this.name),
      onProgress: (bytesSent, totalBytes) => onProgress({ bytesSent, totalBytes }),
    });
  };
  return link;
}
