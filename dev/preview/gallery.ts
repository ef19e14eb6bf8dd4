import { type PickedFile } from '../../src/model/upload';
import { type Gallery } from '../../src/services';
import { writeFile } from './files';
import { permissionFor } from './permission';

function toPickedFile(file: File): PickedFile {
  return {
    uri: writeFile(file, file.name),
    isVideo: file.type.startsWith('video/'),
    name: file.name,
    mime: file.type || null,
    durationSec: null,
  };
}

/** The computer's own files play the part of the gallery. */
export const gallery: Gallery = {
  permission: permissionFor('photo library'),
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*,video/*';
      input.multiple = true;
      input.onchange = () => resolve(Array.from(input.files ?? [], toPickedFile));
      input.oncancel = () => resolve([]);
      input.click();
    }),
};
