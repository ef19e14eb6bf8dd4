import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { formatBytes, formatCount, formatFacts } from '../../model/format';
import { useApp } from '../../state/app';
import { Button, ButtonRow } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { AssetFilter, NoMatches, useAssetFilter } from '../shared/asset-filter';
import { ConnectionBanner } from '../shared/connection-banner';
import { forPlayer, type RemoteProps } from '../shared/for-player';
import { ListPlaceholder } from '../shared/list-placeholder';
import { ListSummary } from '../shared/list-summary';
import { OpenUploads } from '../shared/open-uploads';
import { PlayerScreen } from '../shared/player-screen';
import { routes } from '../shared/routes';
import { useRefreshAction } from '../shared/use-action';
import { useIsUsable } from '../shared/use-is-usable';
import { useRefreshOnOpen } from '../shared/use-refresh-on-open';
import { AssetRow } from './asset-row';

export const AssetsScreen = forPlayer(function Assets({ remote }: RemoteProps): ReactNode {
  const { playerId, assets } = remote;
  const { items } = useSnapshot(assets.state);
  const [matches, filterProps] = useAssetFilter(items);
  const isUsable = useIsUsable(remote);
  const refresh = useRefreshAction(playerId, assets.refreshWithDetails);
  useRefreshOnOpen(remote, assets);
  const hasAssets = items.length > 0;

  return (
    <PlayerScreen
      remote={remote}
      title="Assets"
      footer={
        <ButtonRow>
          <Button
            label="Add link"
            icon="link"
            kind="secondary"
            isDisabled={!isUsable}
            onPress={() => router.navigate(routes.page(playerId, 'link'))}
          />
          <Button
            label="Upload"
            icon="camera"
            isDisabled={!isUsable}
            onPress={() => router.navigate(routes.page(playerId, 'upload'))}
          />
        </ButtonRow>
      }
    >
      <List
        items={matches}
        keyOf={(asset) => asset.fileName}
        renderRow={(asset) => <AssetRow remote={remote} asset={asset} isUsable={isUsable} />}
        onRefresh={refresh}
        header={
          <>
            <ConnectionBanner remote={remote} />
            <OpenUploads remote={remote} />
            {hasAssets && <AssetFilter {...filterProps} />}
            {hasAssets && <Summary remote={remote} count={items.length} />}
          </>
        }
        empty={
          <ListPlaceholder remote={remote} list="assets">
            {hasAssets ? (
              <NoMatches />
            ) : (
              <EmptyState
                icon="images-outline"
                title="No assets on this player"
                message="Upload a photo or a video to show it on the TV."
              />
            )}
          </ListPlaceholder>
        }
      />
    </PlayerScreen>
  );
});

function Summary({ remote, count }: RemoteProps & { count: number }): ReactNode {
  const freeBytes = useSnapshot(remote.connection.state).status?.freeBytes ?? null;
  const summary = formatFacts(
    useApp().players.get(remote.playerId).name,
    formatCount(count, 'asset'),
    freeBytes !== null && `${formatBytes(freeBytes)} free`,
  );
  return <ListSummary remote={remote} list="assets" summary={summary} />;
}
