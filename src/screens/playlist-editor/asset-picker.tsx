import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { type Asset } from '../../model/asset';
import { formatAssetFacts, formatCount } from '../../model/format';
import { MAX_PLAYLIST_ROWS } from '../../model/limits';
import { useApp } from '../../state/app';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FieldNote } from '../../ui/form-field';
import { List } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { SPACE } from '../../ui/theme';
import { CheckRow } from '../../ui/toggle-rows';
import { AssetFilter, NoMatches, useAssetFilter } from '../shared/asset-filter';
import { Thumbnail } from '../shared/asset-picture';
import { type RemoteProps } from '../shared/for-player';
import { ListPlaceholder } from '../shared/list-placeholder';
import { ListSummary } from '../shared/list-summary';
import { askToDiscard } from '../shared/use-leave-guard';
import { useRefreshOnOpen } from '../shared/use-refresh-on-open';

type Props = RemoteProps & {
  /** How many more rows the playlist can take. */
  room: number;
  /** In the order in which they were ticked. */
  onAdd(assets: Asset[]): void;
  onClose(): void;
};

export function AssetPicker({ remote, room, onAdd, onClose }: Props): ReactNode {
  const { dialogs } = useApp().services;
  const { items } = useSnapshot(remote.assets.state);
  const [matches, filterProps] = useAssetFilter(items);
  const [picked, setPicked] = useState<string[]>([]);
  const isTooMany = picked.length > Math.max(0, room);
  useRefreshOnOpen(remote, remote.assets);

  function setIsPicked(fileName: string, isPicked: boolean): void {
    setPicked(isPicked ? [...picked, fileName] : picked.filter((each) => each !== fileName));
  }

  function add(): void {
    onAdd(picked.flatMap((fileName) => items.find((asset) => asset.fileName === fileName) ?? []));
  }

  async function close(): Promise<void> {
    if (picked.length === 0 || (await askToDiscard(dialogs))) onClose();
  }

  return (
    <Sheet title="Add assets" onClose={close}>
      <List
        items={matches}
        keyOf={(asset) => asset.fileName}
        renderRow={(asset) => (
          <CheckRow
            title={asset.fileName}
            detail={formatAssetFacts(asset)}
            leading={<Thumbnail remote={remote} asset={asset} />}
            isOn={picked.includes(asset.fileName)}
            onChange={(isOn) => setIsPicked(asset.fileName, isOn)}
          />
        )}
        header={
          items.length > 0 && (
            <>
              <AssetFilter {...filterProps} />
              <ListSummary
                remote={remote}
                list="assets"
                summary={formatCount(items.length, 'asset')}
              />
            </>
          )
        }
        empty={
          <ListPlaceholder remote={remote} list="assets">
            {items.length > 0 ? (
              <NoMatches />
            ) : (
              <EmptyState
                icon="images-outline"
                title="No assets on this player"
                message="Upload a photo or a video first."
              />
            )}
          </ListPlaceholder>
        }
      />
      <View style={styles.footer}>
        {isTooMany && <FieldNote error={`A playlist holds at most ${MAX_PLAYLIST_ROWS} items.`} />}
        <Button
          label={picked.length > 0 ? `Add ${formatCount(picked.length, 'asset')}` : 'Add'}
          isDisabled={picked.length === 0 || isTooMany}
          onPress={add}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
