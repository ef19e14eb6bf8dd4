import { type Asset, isOwnThumbnail } from '../../model/asset';
import { type PictureSource } from '../../player/player-client';
import { type BasicRemote } from '../remote';

export type PictureSize = 'small' | 'large';

/** Where to load an asset's picture from, or null when it gets its type's icon. */
export function pictureSourceOf(
  { playerId, connection }: BasicRemote,
  asset: Asset,
  size: PictureSize,
): (PictureSource & { cacheKey: string }) | null {
  const client = connection.clientIfAny();
  if (!client) return null;
  const { fileName, modifiedAt, thumbnailUrl } = asset;

  if (isOwnThumbnail(asset) && (size === 'large' || thumbnailUrl === null)) {
    return { ...client.fileSource(fileName), cacheKey: `${playerId} ${modifiedAt} ${fileName}` };
  }
  if (thumbnailUrl === null) return null;
  return {
    ...client.thumbnailSource(thumbnailUrl),
    cacheKey: `${playerId} ${modifiedAt} ${thumbnailUrl}`,
  };
}
