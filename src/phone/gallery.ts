import * as ImagePicker from 'expo-image-picker';

import { type PickedFile } from '../model/upload';
import { UserError } from '../model/user-error';
import { type Gallery } from '../services';

function toPickedFile({
  uri,
  type,
  fileName,
  mimeType,
  duration,
}: ImagePicker.ImagePickerAsset): PickedFile {
  return {
    uri,
    isVideo: type === 'video',
    name: fileName ?? null,
    mime: mimeType ?? null,
    durationSec: duration ? duration / 1000 : null,
  };
}

export const gallery: Gallery = {
  permission: {
    isGranted: async () => (await ImagePicker.getMediaLibraryPermissionsAsync()).granted,
    request: async () => (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,
  },

  async pick(limit) {
    try {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
        // At full quality the picker copies the file as it is, which keeps a GIF moving.
        quality: 1,
        // Without this, a video that is kept only in iCloud fails.
        shouldDownloadFromNetwork: true,
      });
      return (assets ?? []).map(toPickedFile);
    } catch (cause) {
      // One file that the picker cannot copy fails the whole pick.
      throw new UserError(
        'A chosen file could not be read. It may be damaged, or kept in the cloud with no internet to fetch it, or this phone may be full.',
        { cause },
      );
    }
  },
};
