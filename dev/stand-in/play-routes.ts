import { Router } from 'express';
import { z } from 'zod';

import { type FakePlayer } from '../fake/fake-player';
import { type Handle, success } from './answers';

const playQuery = z.object({ file: z.string(), duration: z.coerce.number().optional() });
const playlistBody = z
  .object({ play: z.boolean().optional(), stop: z.boolean().optional() })
  .catch({});

export function playRoutes({ tv }: FakePlayer, handle: Handle): Router {
  const router = Router();

  router.post(
    '/api/play/files/play',
    handle(({ query }) => {
      const { file, duration = null } = playQuery.parse(query);
      return success(tv.playFile(file, duration));
    }),
  );
  router.post(
    '/api/play/files/pause',
    handle(() => success(tv.toggleFilePause())),
  );
  router.post(
    '/api/play/files/stop',
    handle(() => success(tv.stopFile())),
  );

  router.post(
    '/api/play/playlists/:name',
    handle(({ body, params: { name = '' } }) => {
      const { play, stop } = playlistBody.parse(body);
      if (play) return success(tv.playPlaylist(name));
      if (stop) return success(tv.stopPlaylist());
      // Without its body, a real player never answers this call.
      return null;
    }),
  );

  router.post(
    '/api/playlistmedia/pause',
    handle(() => success({ isPaused: tv.togglePlaylistPause() })),
  );
  router.post(
    '/api/playlistmedia/forward',
    handle(() => success(tv.skip(1))),
  );
  router.post(
    '/api/playlistmedia/backward',
    handle(() => success(tv.skip(-1))),
  );

  return router;
}
