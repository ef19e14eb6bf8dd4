import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { type Asset } from '../../model/asset';
import { formatAssetFacts, formatCount } from '../../model/format';
import { SHOW_FOR_MINUTES } from '../../model/takeover';
import { useApp } from '../../state/app';
import { deleteAsset } from '../../state/library/deletions';
import { PressableRow } from '../../ui/row';
import { Spinner } from '../../ui/spinner';
import { showToast } from '../../ui/toast';
import { useMenu } from '../../ui/use-menu';
import { WithMenu } from '../../ui/with-menu';
import { Thumbnail } from '../shared/asset-picture';
import { type RemoteProps } from '../shared/for-player';
import { routes } from '../shared/routes';
import { useAction } from '../shared/use-action';

type Props = RemoteProps & { asset: Asset; isUsable: boolean };

export const AssetRow = memo(function AssetRow({ remote, asset, isUsable }: Props): ReactNode {
  const { fileName } = asset;
  const app = useApp();
  const { run, busyWith } = useAction(remote.playerId);
  const openMenu = useMenu();
  // The list reuses rows, so the action is named after the asset that it was started for.
  const isBusy = busyWith === fileName;

  function play(showForSec: number | null): Promise<void> {
    return run(
      fileName,
      () => remote.playback.playAsset(asset, showForSec),
      () => router.navigate(routes.page(remote.playerId, 'now-playing')),
    );
  }

  function showMenu(): void {
    openMenu(fileName, [
      { label: 'Play on TV', onPress: () => play(null) },
      ...SHOW_FOR_MINUTES.map(
        (minutes) =>
          asset.type === 'image' && {
            label: `Show for ${formatCount(minutes, 'minute')}`,
            onPress: () => play(minutes * 60),
          },
      ),
      {
        label: 'Delete',
        isDestructive: true,
        onPress: () => run(fileName, () => deleteAsset(app, remote.playerId, fileName)),
      },
    ]);
  }

  return (
    <WithMenu subject={fileName} onOpen={showMenu} isDisabled={!isUsable}>
      <PressableRow
        title={fileName}
        detail={formatAssetFacts(asset)}
        leading={<Thumbnail remote={remote} asset={asset} />}
        trailing={isBusy && <Spinner />}
        aria-busy={isBusy}
        disabled={!isUsable}
        onPress={() => play(null)}
        onLongPress={() => showToast('info', 'Playing on phone is not available')}
      />
    </WithMenu>
  );
});
