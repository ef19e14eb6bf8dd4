import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { formatAddress } from '../../model/address';
import { formatFacts } from '../../model/format';
import { spokenSummaryOf } from '../../model/on-tv';
import { useApp } from '../../state/app';
import { nullOnPlayerError } from '../../state/async';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { useMenu } from '../../ui/use-menu';
import { useOnReturn } from '../../ui/use-on-return';
import { ConnectionBanner } from '../shared/connection-banner';
import { ConnectionStatus, statusOf } from '../shared/connection-status';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { OnTvCard } from '../shared/on-tv-card';
import { OpenUploads } from '../shared/open-uploads';
import { editPlayerAction } from '../shared/remedies';
import { routes } from '../shared/routes';
import { useAction, useRefreshAction } from '../shared/use-action';
import { useIsUsable } from '../shared/use-is-usable';
import { useRefreshOnOpen } from '../shared/use-refresh-on-open';
import { Tiles } from './tiles';

export const HomeScreen = forPlayer(function Home({ remote }: RemoteProps): ReactNode {
  const { playerId, connection, playback, assets, playlists, settings } = remote;
  const { services, players } = useApp();
  const player = useSnapshot(players.state).all.find((each) => each.id === playerId);
  const health = useSnapshot(connection.health);
  const { onTv } = useSnapshot(playback.state);
  const version = useSnapshot(settings.state).current?.version;
  const isUsable = useIsUsable(remote);
  const { run, busyWith } = useAction(playerId);
  const openMenu = useMenu();

  // Loading the lists here gives Home its picture, and the next screen its rows.
  useRefreshOnOpen(remote, assets);
  useRefreshOnOpen(remote, playlists);
  useRefreshOnOpen(remote, settings);
  const refreshStores = (): Promise<unknown> =>
    Promise.all([assets.refresh(), playlists.refresh(), settings.refresh()]);
  useOnReturn(() => {
    if (isUsable) void nullOnPlayerError(refreshStores());
  });
  const refresh = useRefreshAction(playerId, () =>
    Promise.all([connection.freshStatus(), refreshStores()]),
  );
  // Home stays open under the player's other screens, so this speaks for them too.
  useAnnouncement(spokenSummaryOf(onTv));
  if (!player) return null;

  async function restartSchedule(): Promise<void> {
    const mayRestart =
      onTv.activity === 'no-playlist' ||
      (await services.dialogs.confirm({
        title: 'Restart the schedule?',
        message: 'The TV goes black for about half a minute before the schedule comes back.',
        confirmLabel: 'Restart',
      }));
    if (mayRestart) await playback.restartSchedule();
  }

  const restart = { label: 'Restart the schedule', onPress: () => run('restart', restartSchedule) };
  const choosePlaylist = {
    label: 'Choose a playlist',
    onPress: () => router.navigate(routes.page(playerId, 'playlists')),
  };
  const stopFile = {
    label: 'Stop a file started elsewhere',
    onPress: () =>
      run('stop-file', playback.stopFile, () =>
        showToast('success', 'Any single file is now stopped'),
      ),
  };
  const menu = [
    editPlayerAction(playerId),
    isUsable && stopFile,
    isUsable && onTv.hasSchedule && restart,
  ];

  return (
    <Screen
      title={player.name}
      headerActions={
        <IconButton
          label="More"
          icon="ellipsis-horizontal-circle-outline"
          onPress={() => openMenu(player.name, menu)}
        />
      }
      footer={
        <Button
          label="Back to Signage"
          icon="return-up-back"
          isDisabled={!isUsable || onTv.mode !== 'manual' || busyWith !== null}
          isBusy={busyWith === 'back'}
          onPress={() => run('back', playback.backToSignage)}
        />
      }
    >
      <Scroll onRefresh={refresh}>
        <ConnectionStatus
          status={statusOf(health)}
          detail={formatFacts(formatAddress(player), version && `Version ${version}`)}
        />
        <ConnectionBanner remote={remote} />
        <Touchable
          label="Now Playing"
          aria-valuetext={spokenSummaryOf(onTv)}
          onPress={() => router.navigate(routes.page(playerId, 'now-playing'))}
        >
          <OnTvCard remote={remote} onTv={onTv} />
        </Touchable>
        {onTv.activity === 'no-playlist' && (
          <Button
            {...(onTv.hasSchedule ? restart : choosePlaylist)}
            isDisabled={!isUsable}
            isBusy={busyWith === 'restart'}
          />
        )}
        <OpenUploads remote={remote} />
        <Tiles remote={remote} />
      </Scroll>
    </Screen>
  );
});
