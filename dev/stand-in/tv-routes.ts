import { Router } from 'express';

import { typeOf } from '../../src/model/asset';
import { type FakePlayer } from '../fake/fake-player';

/** The page that plays the part of the TV. Like a TV, it needs no login. */
export function tvRoutes({ tv, disk }: FakePlayer): Router {
  const router = Router();

  function pictureOnScreen(): Uint8Array | null {
    const name = tv.fileOnScreen() ?? '';
    const file = disk.files.get(name);
    return (typeOf(name) === 'image' ? file?.bytes : file?.thumbnail) ?? null;
  }

  router.get('/tv', (_request, response) => response.sendFile('tv.html', { root: __dirname }));
  router.get('/tv/state', (_request, response) => {
    response.json({
      showing: tv.showing(),
      file: tv.fileOnScreen(),
      hasPicture: pictureOnScreen() !== null,
      isPaused: tv.isPaused(),
      volume: tv.audibleVolume(),
    });
  });
  router.get('/tv/picture', (_request, response) => {
    response.type('jpeg').send(Buffer.from(pictureOnScreen() ?? []));
  });

  return router;
}
