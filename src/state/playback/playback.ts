import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { proxy, ref, subscribe } from 'valtio';

import { type Asset } from '../../model/asset';
import { type OnTv, whatIsOnTv } from '../../model/on-tv';
import { NO_TAKEOVER, pauseToggled, playlistKept, type Takeover } from '../../model/takeover';
import { type Device } from '../../services';
import { nullOnPlayerError } from '../async';
import { type Connection } from '../connection/connection';
import { backToSignage, restartSchedule } from './back-to-signage';
import { sendFilePlay, sendFileStop, sendPlaylistPlay, stopOwnFile } from './commands';
import { createFileEnding } from './file-ending';
import { type TakeoverKeeper } from './takeover-keeper';

type PlaybackState = {
  onTv: OnTv;
  takeover: Takeover;
  /** The playlist item that this phone paused. Status has no pause flag. */
  pausedItem: string | null;
  isBusy: boolean;
};

export type Playback = {
  state: PlaybackState;
  playAsset(asset: Asset, showForSec?: number | null): Promise<void>;
  playPlaylist(name: string): Promise<void>;
  togglePause(): Promise<void>;
  skip(direction: 'previous' | 'next'): Promise<void>;
  /** Stops a single file, also one that was started elsewhere. */
  stopFile(): Promise<void>;
  backToSignage(): Promise<void>;
  restartSchedule(): Promise<void>;
  keepPlaylist(): Promise<void>;
  /** For when another device takes this player's place. */
  forget(): void;
  close(): void;
};

/** What is on a player's TV, and the commands that change it. */
export function createPlayback(
  connection: Connection,
  keeper: TakeoverKeeper,
  device: Device,
): Playback {
  const state = proxy<PlaybackState>({
    onTv: ref(whatIsOnTv(null, keeper.current(), Date.now())),
    takeover: ref(keeper.current()),
    pausedItem: null,
    isBusy: false,
  });
  const oneAtATime = pLimit(1);
  const fileEnding = createFileEnding(
    connection,
    () => void nullOnPlayerError(run(() => stopOwnFile(keeper))),
  );
  const unsubscribe = subscribe(connection.state, showLatest);
  let commandsUnderWay = 0;

  /** The screen keeps its state while a command is under way, so a refusal changes nothing. */
  function showLatest(): void {
    state.isBusy = commandsUnderWay > 0;
    if (state.isBusy) return;
    keeper.reconcile();
    const takeover = keeper.current();
    const onTv = whatIsOnTv(connection.state.status, takeover, Date.now());
    if (!isEqual(onTv, state.onTv)) state.onTv = ref(onTv);
    if (onTv.file !== state.pausedItem) state.pausedItem = null;
    state.takeover = ref(takeover);
    fileEnding.check(takeover.file);
  }

  /** Commands take turns, so the second of a double tap sees what the first one did. */
  async function run(command: () => Promise<void>): Promise<void> {
    commandsUnderWay += 1;
    showLatest();
    try {
      await oneAtATime(command);
      device.hapticTick();
      connection.pollNow();
    } finally {
      commandsUnderWay -= 1;
      showLatest();
    }
  }

  async function togglePause(): Promise<void> {
    const { file } = keeper.current();
    if (file) {
      return keeper.send({
        request: (client) => client.toggleFilePause(file.name),
        onAccepted: pauseToggled,
      });
    }
    const reported = await connection.command((client) => client.togglePlaylistPause());
    const isPaused = reported ?? state.pausedItem === null;
    state.pausedItem = isPaused ? state.onTv.file : null;
  }

  return {
    state,
    playAsset: (asset, showForSec = null) => run(() => sendFilePlay(keeper, asset, showForSec)),
    playPlaylist: (name) =>
      run(async () => {
        await sendPlaylistPlay(keeper, name);
        state.pausedItem = null;
        // A file would go on covering the playlist.
        await stopOwnFile(keeper);
      }),
    togglePause: () => run(togglePause),
    skip: (direction) => run(() => connection.command((client) => client.skip(direction))),
    stopFile: () => run(() => sendFileStop(keeper, state.onTv.file ?? '')),
    backToSignage: () => run(() => backToSignage(connection, keeper)),
    restartSchedule: () =>
      run(async () => {
        await stopOwnFile(keeper);
        await restartSchedule(connection, keeper, await connection.freshStatus());
      }),
    keepPlaylist: () => run(async () => keeper.change(playlistKept)),
    forget() {
      keeper.change(() => NO_TAKEOVER);
      showLatest();
    },
    close() {
      unsubscribe();
      fileEnding.stop();
    },
  };
}
