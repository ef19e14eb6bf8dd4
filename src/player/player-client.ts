import { type Asset } from '../model/asset';
import { type Playlist, type PlaylistItem } from '../model/playlist';
import { type PlayerSettings } from '../model/settings';
import { type PlayerStatus } from '../model/status';
import { type WifiConfig } from '../model/wifi';

export type FileToSend = {
  /** The player stores the file under the name that it has on the phone's disk. */
  uri: string;
  mime: string;
  /** From 0 to 1. Reaching 1 means that the bytes have left, not that they were stored. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
};

type StoredFile = { fileName: string; sizeBytes: number; mime: string };

export type PictureSource = { uri: string; headers: Record<string, string> };

/**
 * The only way to a player. Each method is one call, is never retried, and fails with a
 * `PlayerError`. A client remembers nothing, so guarding against the traps is up to its caller.
 */
export type PlayerClient = {
  getStatus(): Promise<PlayerStatus>;
  getSettings(): Promise<PlayerSettings>;
  setVolume(volume: number): Promise<void>;
  scanWifi(): Promise<string[]>;
  setWifi(config: WifiConfig): Promise<void>;

  playFile(fileName: string, showForSec: number | null): Promise<void>;
  toggleFilePause(fileName: string): Promise<void>;
  stopFile(fileName: string): Promise<void>;
  playPlaylist(name: string): Promise<void>;
  /** Trap: a second stop with no play in between leaves the TV black. */
  stopPlaylist(name: string): Promise<void>;
  /** Answers whether the playlist is now paused, or null if the player does not say. */
  togglePlaylistPause(): Promise<boolean | null>;
  skip(direction: 'previous' | 'next'): Promise<void>;

  listAssets(): Promise<Asset[]>;
  getAsset(fileName: string): Promise<Asset>;
  /** Null when there is no such file. */
  getExactSize(fileName: string): Promise<number | null>;
  /** Trap: silently replaces any file with that name. Answers the name as stored. */
  upload(file: FileToSend): Promise<string>;
  /** Lets the player make a thumbnail. Not every player has this call. */
  processUpload(file: StoredFile): Promise<void>;
  deleteAsset(fileName: string): Promise<void>;
  /** Trap: overwrites a link of the same name. */
  addLink(fileName: string, url: string): Promise<void>;

  listPlaylists(): Promise<Playlist[]>;
  /** Trap: empties a playlist of the same name and reports success. Answers the name as stored. */
  createPlaylist(name: string): Promise<string>;
  savePlaylistItems(name: string, items: readonly PlaylistItem[]): Promise<void>;
  deletePlaylist(name: string): Promise<void>;

  /** Where an image view can load the file or its thumbnail. These two send nothing. */
  fileSource(fileName: string): PictureSource;
  thumbnailSource(thumbnailUrl: string): PictureSource;
};
