import * as fc from 'fast-check';

import { createPlaylistDraft } from '../../src/state/library/playlist-draft';
import { forAny } from './support/check';
import { openShop } from './support/shop';
import { action, perform, stepsOf } from './support/steps';

/** The player already has `Lunch`, and may drop the signs from a name. */
const NAMES = ['Dinner', 'Dinner?', 'Lunch', '(Lunch)', 'lunch'];
const ITEMS = [{ fileName: 'sale.png', durationSec: 10, order: 0, original: null }];
const agreeing = { confirm: async () => true };

const editing = fc.record({
  player: fc.record({ dropsCharactersFromPlaylistNames: fc.boolean() }),
  steps: stepsOf(
    [
      action('saveInNewEditor', NAMES),
      action('saveAgain', NAMES),
      action('fillFromAnotherPhone', NAMES),
      action('deleteFromAnotherPhone', NAMES),
      action('restartApp'),
    ],
    ['createPlaylist', 'listPlaylists', 'savePlaylistItems', 'getStatus'],
  ),
});

function actionsIn(shop) {
  const saving = new Set();
  let draft = null;

  async function save(name) {
    const saved = draft;
    // Save is disabled while it is busy.
    if (!saved || saving.has(saved)) return;
    saving.add(saved);
    await saved.save(name, ITEMS).finally(() => saving.delete(saved));
  }

  return {
    saveInNewEditor(name) {
      draft = createPlaylistDraft(shop.remote, agreeing, null);
      return save(name);
    },
    saveAgain: save,
    fillFromAnotherPhone(name) {
      // The player has no "create if absent", so no app can guard the gap after its last look.
      if (saving.size === 0) shop.player.disk.addPlaylist(name, [['menu.jpg', 10]]);
    },
    deleteFromAnotherPhone: (name) => shop.player.disk.playlists.delete(name),
    restartApp() {
      draft = null;
      saving.clear();
      shop.restartApp();
    },
  };
}

/** The playlists that had rows until a create reached the player. */
function recordEmptied(disk) {
  const emptied = [];
  const create = disk.createPlaylist.bind(disk);
  disk.createPlaylist = (sentName) => {
    const before = new Map(disk.playlists);
    const name = create(sentName);
    if (before.get(name)?.rows.length > 0) emptied.push(name);
    return name;
  };
  return emptied;
}

test('no create empties a playlist', () =>
  forAny(editing, async ({ player, steps }) => {
    const shop = await openShop(player);
    const emptied = recordEmptied(shop.player.disk);

    await perform(shop, actionsIn(shop), steps);

    expect(emptied).toEqual([]);
  }));
