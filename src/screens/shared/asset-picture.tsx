import { Image } from 'expo-image';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { type Asset, assetNamed, type AssetType } from '../../model/asset';
import { type PictureSize, pictureSourceOf } from '../../state/library/picture-source';
import { type Remote } from '../../state/remote';
import { Icon, type IconName } from '../../ui/icon';
import { layout } from '../../ui/layout';
import { RADIUS, useColors } from '../../ui/theme';

export const TYPE_ICONS: Record<AssetType, IconName> = {
  image: 'image-outline',
  video: 'film-outline',
  link: 'globe-outline',
  other: 'document-outline',
};

type Props = { remote: Remote; asset: Asset };

/** The listed asset of that name, or what the name alone tells. */
export function useAsset(remote: Remote, fileName: string): Asset {
  const { items } = useSnapshot(remote.assets.state);
  return useMemo(
    () => items.find((asset) => asset.fileName === fileName) ?? assetNamed(fileName),
    [items, fileName],
  );
}

/** Covers its parent with the asset's picture, if it has one. Being drawn is what fetches details. */
export function AssetPicture({ remote, asset, size }: Props & { size: PictureSize }): ReactNode {
  useEffect(() => remote.assets.keepInView(asset.fileName), [remote, asset.fileName]);
  const { reachability, obstacle } = useSnapshot(remote.connection.health);
  // Behind an obstacle, another device's picture could be cached as this player's.
  const source = obstacle === null ? pictureSourceOf(remote, asset, size) : null;
  if (!source) return null;
  return (
    <Image
      // A picture that failed to load while the player was offline is tried again.
      key={String(reachability === 'offline')}
      source={source}
      recyclingKey={source.cacheKey}
      cachePolicy="memory-disk"
      contentFit={size === 'large' ? 'contain' : 'cover'}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Thumbnail({ remote, asset }: Props): ReactNode {
  return (
    <View
      aria-hidden
      style={[layout.center, styles.thumbnail, { backgroundColor: useColors().fill }]}
    >
      <Icon name={TYPE_ICONS[asset.type]} color="muted" />
      <AssetPicture remote={remote} asset={asset} size="small" />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 46, borderRadius: RADIUS.sm, overflow: 'hidden' },
});
