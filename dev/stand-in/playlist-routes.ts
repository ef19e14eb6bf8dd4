import { Router } from 'express';
import { z } from 'zod';

import { TV_OFF } from '../../src/model/status';
import { type FakePlayer } from '../fake/fake-player';
import { type Handle, success } from './answers';

const createBody = z.object({ file: z.string() });
const saveBody = z.object({
  assets: z.array(z.looseObject({})).optional(),
  layout: z.string().optional(),
  settings: z.looseObject({}).optional(),
});

export function playlistRoutes({ disk }: FakePlayer, handle: Handle): Router {
  const router = Router();

  function describe(name: string): object {
    const { rows, layout, settings } = disk.playlist(name);
    return { name, assets: rows, layout, settings, schedule: {} };
  }

  router.get(
    '/api/playlists',
    handle(() =>
      success([...[...disk.playlists.keys()].sort().map(describe), { name: TV_OFF, assets: [] }]),
    ),
  );

  router.post(
    '/api/playlists',
    handle(({ body }) => success(describe(disk.createPlaylist(createBody.parse(body).file)))),
  );

  router.post(
    '/api/playlists/:name',
    handle(({ body, params: { name = '' } }) => {
      const playlist = disk.playlist(name);
      const {
        assets = playlist.rows,
        layout = playlist.layout,
        settings = playlist.settings,
      } = saveBody.parse(body);
      disk.playlists.set(name, { rows: assets, layout, settings });
      return success(describe(name));
    }),
  );

  return router;
}
