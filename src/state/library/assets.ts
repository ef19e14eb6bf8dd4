import isEqual from 'fast-deep-equal';
import { ref } from 'valtio';

import { type Asset, lacksDetails, namesOf, withKnownDetails } from '../../model/asset';
import { loadAssets, replaceAssets, saveAssetDetails } from '../../storage/assets';
import { type Database } from '../../storage/database';
import { ignoreMissing } from '../async';
import { type Connection } from '../connection/connection';
import { createDetailsQueue } from './details-queue';
import { createSavedList, type ListState } from './saved-list';

export type Assets = {
  state: ListState<Asset>;
  refresh(): Promise<Asset[]>;
  /** Also asks again for the saved sizes and dates, in case a file was replaced. */
  refreshWithDetails(): Promise<void>;
  keepInView(fileName: string): () => void;
  /** Lists a file that the player has just stored. */
  add(asset: Asset): void;
  remove(fileName: string): Promise<void>;
};

export function createAssets(database: Database, playerId: string, connection: Connection): Assets {
  const details = createDetailsQueue(fetchDetails);
  const list = createSavedList({
    saved: loadAssets(database, playerId),
    save: (assets) => replaceAssets(database, playerId, assets),
    fetch: fetchList,
  });
  const { state } = list;
  let listedWithoutDetails: string[] = [];

  async function fetchList(): Promise<Asset[]> {
    const listed = await connection.read((client) => client.listAssets());
    listedWithoutDetails = namesOf(listed.filter(lacksDetails));
    const known = new Map(state.items.map((asset) => [asset.fileName, asset]));
    return listed.map((asset) => merge(asset, known.get(asset.fileName)));
  }

  async function fetchDetails(fileName: string): Promise<void> {
    const fresh = await connection.read((client) => client.getAsset(fileName));
    const known = state.items.find((asset) => asset.fileName === fileName);
    const merged = merge(fresh, known);
    if (merged === known) return;
    state.items = ref(state.items.map((asset) => (asset === known ? merged : asset)));
    saveAssetDetails(database, playerId, merged);
  }

  async function refresh(): Promise<Asset[]> {
    const assets = await list.refresh();
    details.want(namesOf(assets.filter(lacksDetails)));
    return assets;
  }

  function allBut(fileName: string): Asset[] {
    return state.items.filter((asset) => asset.fileName !== fileName);
  }

  function add(asset: Asset): void {
    list.set([asset, ...allBut(asset.fileName)]);
  }

  return {
    state,
    refresh,
    add,
    keepInView: details.keepInView,
    async refreshWithDetails() {
      await list.refresh();
      details.want(listedWithoutDetails);
    },
    async remove(fileName) {
      await connection.command((client) => client.deleteAsset(fileName)).catch(ignoreMissing);
      list.set(allBut(fileName));
    },
  };
}

/** An asset that has not changed stays the same object, so that its row is not redrawn. */
function merge(fresh: Asset, known: Asset | undefined): Asset {
  if (!known) return fresh;
  const merged = withKnownDetails(fresh, known);
  return isEqual(merged, known) ? known : merged;
}
