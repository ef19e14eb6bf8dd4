import { type Href, router } from 'expo-router';
import { type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { formatCount } from '../../model/format';
import { type IconName } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { PressableRow } from '../../ui/row';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { type RemoteProps } from '../shared/for-player';
import { routes } from '../shared/routes';
import { useIsUsable } from '../shared/use-is-usable';

/** The width that two tiles need at normal text size. */
const TWO_COLUMN_WIDTH = 320;

export function Tiles({ remote }: RemoteProps): ReactNode {
  const { playerId } = remote;
  const assets = useSnapshot(remote.assets.state);
  const playlists = useSnapshot(remote.playlists.state);
  const ssid = useSnapshot(remote.settings.state).current?.wifi.ssid;
  const isChangingWifi = useSnapshot(remote.wifi.state).watch !== null;
  const isUsable = useIsUsable(remote);

  return (
    <View style={styles.tiles}>
      <Tile
        title="Assets"
        icon="images"
        detail={assets.isLoaded ? formatCount(assets.items.length, 'file') : 'Browse files'}
        href={routes.page(playerId, 'assets')}
      />
      <Tile
        title="Playlists"
        icon="albums"
        detail={
          playlists.isLoaded ? formatCount(playlists.items.length, 'playlist') : 'Play or create'
        }
        href={routes.page(playerId, 'playlists')}
      />
      <Tile
        title="Upload"
        icon="camera"
        detail="Photo, video"
        href={routes.page(playerId, 'upload')}
        isDisabled={!isUsable}
      />
      <Tile
        title="Wi-Fi"
        icon="wifi"
        detail={ssid ?? 'Settings'}
        href={routes.page(playerId, 'wifi')}
        isDisabled={!isUsable && !isChangingWifi}
      />
      <Tile
        title="Post a notice"
        icon="megaphone"
        detail="Type a few words for the TV"
        href={routes.page(playerId, 'notice')}
        isDisabled={!isUsable}
      />
    </View>
  );
}

type TileProps = {
  title: string;
  detail: string;
  icon: IconName;
  href: Href;
  isDisabled?: boolean;
};

function Tile({ title, detail, icon, href, isDisabled }: TileProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width >= TWO_COLUMN_WIDTH * fontScale ? '40%' : '100%';
  return (
    <View style={[styles.tile, { flexBasis, backgroundColor: useColors().surface }]}>
      <PressableRow
        title={title}
        detail={detail}
        leading={<IconTile icon={icon} size={36} />}
        disabled={isDisabled}
        onPress={() => router.navigate(href)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, borderRadius: RADIUS.md, paddingVertical: SPACE.xs },
});
