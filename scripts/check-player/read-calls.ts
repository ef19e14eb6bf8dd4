import { type Asset } from '../../src/model/asset';
import { type Playlist } from '../../src/model/playlist';
import { type PlayerStatus } from '../../src/model/status';
import { type Check, failed } from './check';
import { notTried, yesOrNo } from './unknowns';

/** The player as it was found, which is how it has to be left. */
export type Found = {
  status: PlayerStatus;
  volume: number | null;
  assets: Asset[];
  playlists: Playlist[];
};

/** Makes the calls that change nothing. Null when a needed one fails. */
export async function readPlayer(check: Check): Promise<Found | null> {
  const status = await check.needed('Status', (client) => client.getStatus());
  if (failed(status)) return null;

  const settings = await check.needed('Settings', (client) => client.getSettings());
  await check.optional('Wi-Fi scan', (client) => client.scanWifi());
  const playlists = await check.needed('Playlists', (client) => client.listPlaylists());
  const assets = await check.needed('Files', (client) => client.listAssets());
  if (!failed(assets)) await readFirstFile(check, assets);

  if (failed(settings) || failed(playlists) || failed(assets) || check.problems.length > 0) {
    return null;
  }
  return { status, volume: settings.volume, assets, playlists };
}

async function readFirstFile(check: Check, assets: Asset[]): Promise<void> {
  const { answers } = check;
  const [first] = assets;
  if (!first) {
    answers.hasDbdata = answers.hasThumbnails = notTried('the player has no files');
    return;
  }
  answers.hasDbdata = yesOrNo(assets.some((asset) => asset.sizeBytes !== null));
  answers.hasThumbnails = yesOrNo(assets.some((asset) => asset.thumbnailUrl !== null));
  await check.needed('File details', (client) => client.getAsset(first.fileName));
  const size = await check.needed('File size', (client) => client.getExactSize(first.fileName));
  if (size === null) check.problems.push('A listed file is not served under /media.');
}
