import { tidy, withoutAccents, withPlainPunctuation } from './text';

const MAX_OWN_THUMBNAIL_BYTES = 2_000_000;

const ASSET_TYPES = ['image', 'video', 'link', 'other'] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

/** A player may list names only, so everything but the type can be unknown for a while. */
export type Asset = {
  fileName: string;
  type: AssetType;
  sizeBytes: number | null;
  modifiedAt: string | null;
  durationSec: number | null;
  /** Relative to the player, so that it outlives a change of address. */
  thumbnailUrl: string | null;
};

const EXTENSIONS: Record<AssetType, string[]> = {
  image: ['jpg', 'jpeg', 'png', 'gif', 'bmp', 'webp', 'avif'],
  video: ['mp4', 'mov', 'm4v', 'avi', 'webm', 'wmv', 'flv', 'mkv', 'mpg', 'mpeg', '3gp'],
  link: ['weblink', 'link', 'tv', 'stream', 'mrss'],
  other: [],
};

export function extensionOf(fileName: string): string {
  const dot = fileName.lastIndexOf('.');
  return dot === -1 ? '' : fileName.slice(dot + 1).toLowerCase();
}

export function typeOf(fileName: string): AssetType {
  const extension = extensionOf(fileName);
  return ASSET_TYPES.find((type) => EXTENSIONS[type].includes(extension)) ?? 'other';
}

export function assetNamed(fileName: string): Asset {
  return {
    fileName,
    type: typeOf(fileName),
    sizeBytes: null,
    modifiedAt: null,
    durationSec: null,
    thumbnailUrl: null,
  };
}

export function lacksDetails(asset: Asset): boolean {
  return asset.sizeBytes === null || asset.modifiedAt === null;
}

/** What the player says now, filled in from what the phone knew before. */
export function withKnownDetails(fresh: Asset, known: Asset): Asset {
  if (wasReplaced(fresh.sizeBytes, known.sizeBytes)) return fresh;
  return {
    ...fresh,
    sizeBytes: fresh.sizeBytes ?? known.sizeBytes,
    modifiedAt: fresh.modifiedAt ?? known.modifiedAt,
    durationSec: fresh.durationSec ?? known.durationSec,
    thumbnailUrl: fresh.thumbnailUrl ?? known.thumbnailUrl,
  };
}

/** Players round sizes to kilobytes, of either 1000 or 1024 bytes. A larger change is a new file. */
function wasReplaced(sizeBytes: number | null, knownBytes: number | null): boolean {
  if (sizeBytes === null || knownBytes === null) return false;
  return Math.abs(sizeBytes - knownBytes) > 1024 + knownBytes * 0.025;
}

export function isOwnThumbnail({ type, sizeBytes }: Asset): boolean {
  return type === 'image' && sizeBytes !== null && sizeBytes <= MAX_OWN_THUMBNAIL_BYTES;
}

/** Keeps the assets whose names hold every word of the query, whatever the case or accents. */
export function searchAssets(
  assets: readonly Asset[],
  query: string,
  type: AssetType | 'all',
): Asset[] {
  const words = searchable(tidy(query)).split(/\s+/).filter(Boolean);
  return assets.filter(
    (asset) =>
      (type === 'all' || asset.type === type) &&
      words.every((word) => searchable(asset.fileName).includes(word)),
  );
}

function searchable(text: string): string {
  return withPlainPunctuation(withoutAccents(text)).toLowerCase();
}

export function namesOf(assets: readonly Asset[]): string[] {
  return assets.map((asset) => asset.fileName);
}
