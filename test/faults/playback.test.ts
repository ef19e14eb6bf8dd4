import * as fc from 'fast-check';

import { assetNamed } from '../../src/model/asset';
import { forAny } from './support/check';
import { openShop } from './support/shop';
import { action, perform, stepsOf } from './support/steps';

const quirks = {
  statusShowsManualFile: fc.boolean(),
  pictureStaysUntilStopped: fc.boolean(),
  videoLoops: fc.boolean(),
  recoversFromBlack: fc.boolean(),
  playlistStartMs: fc.constantFrom(0, 3_000, 8_000),
  blackAfterStopMs: fc.constantFrom(20_000, 30_000),
};

/** `Everyday` is the scheduled playlist, and the player refuses `Deleted`. */
const playPlaylist = action('playPlaylist', ['Lunch', 'Everyday', 'Deleted']);

const anySteps = stepsOf(
  [
    playPlaylist,
    action('playFile', ['menu.jpg', 'promo.mp4'], [null, 60]),
    action('backToSignage'),
    action('restartSchedule'),
    action('playFromAnotherPhone', ['Lunch', 'Everyday']),
    action('restartApp'),
  ],
  [
    'stopPlaylist',
    'playPlaylist',
    'getStatus',
    'playFile',
    'stopFile',
    'listPlaylists',
    'listAssets',
  ],
);

const onlyPlays = stepsOf([playPlaylist, action('restartApp')], ['playPlaylist', 'getStatus']);

function actionsIn(shop) {
  return {
    playPlaylist: (name) => shop.remote.playback.playPlaylist(name),
    playFile(name, showForSec) {
      const { durationSec } = shop.player.disk.file(name);
      return shop.remote.playback.playAsset({ ...assetNamed(name), durationSec }, showForSec);
    },
    backToSignage: () => shop.remote.playback.backToSignage(),
    restartSchedule: () => shop.remote.playback.restartSchedule(),
    playFromAnotherPhone: (name) => shop.player.tv.playPlaylist(name),
    restartApp: shop.restartApp,
  };
}

/** The playlist plays and stops that the TV has carried out, in order. */
function recordCommands(tv) {
  const commands = [];
  for (const command of ['playPlaylist', 'stopPlaylist']) {
    const carryOut = tv[command].bind(tv);
    tv[command] = (name) => {
      carryOut(name);
      commands.push(command);
    };
  }
  return commands;
}

async function pressBackToSignageIfEnabled(shop) {
  const { playback } = shop.remote;
  if (playback.state.onTv.mode !== 'manual') return;
  shop.start(playback.backToSignage());
  await shop.settle();
}

async function restartScheduleIfNeeded(shop) {
  const { playback } = shop.remote;
  if (shop.player.tv.showing() === 'schedule' || !playback.state.onTv.hasSchedule) return;
  shop.start(playback.restartSchedule());
  await shop.settle();
}

test('no two playlist stops reach the player without a play between them', () =>
  forAny(
    fc.record({ player: fc.record({ ...quirks, hasSchedule: fc.boolean() }), steps: anySteps }),
    async ({ player, steps }) => {
      const shop = await openShop(player);
      const commands = recordCommands(shop.player.tv);

      await perform(shop, actionsIn(shop), steps);

      expect(commands.join(' ')).not.toContain('stopPlaylist stopPlaylist');
    },
  ));

test('once the network is calm, the user can get the schedule back', () =>
  forAny(fc.record({ player: fc.record(quirks), steps: anySteps }), async ({ player, steps }) => {
    const shop = await openShop(player);
    await perform(shop, actionsIn(shop), steps);

    await pressBackToSignageIfEnabled(shop);
    await restartScheduleIfNeeded(shop);

    expect(shop.player.tv.showing()).toBe('schedule');
  }));

test('after any plays from this phone, one Back to Signage brings the schedule back', () =>
  forAny(fc.record({ player: fc.record(quirks), steps: onlyPlays }), async ({ player, steps }) => {
    const shop = await openShop(player);
    await perform(shop, actionsIn(shop), steps);

    await pressBackToSignageIfEnabled(shop);

    expect(shop.player.tv.showing()).toBe('schedule');
  }));
