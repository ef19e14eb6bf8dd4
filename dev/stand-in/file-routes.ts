import { Router } from 'express';
import multer from 'multer';
import { z } from 'zod';

import { extensionOf, typeOf } from '../../src/model/asset';
import { type FakePlayer } from '../fake/fake-player';
import { errorPage, type Handle, success } from './answers';

const PLAYLIST_FILE = /^__(.*)\.json$/s;
const postuploadBody = z.object({ files: z.array(z.object({ name: z.string() })) });
const linkBody = z.object({
  details: z.object({ name: z.string(), type: z.string(), link: z.string() }),
});

export function fileRoutes({ disk, quirks }: FakePlayer, handle: Handle): Router {
  const router = Router();

  function dbdataOf(name: string): object | undefined {
    const { isIndexed, bytes, durationSec, thumbnail, modifiedAt } = disk.file(name);
    if (!quirks.hasDbdata || !isIndexed) return undefined;
    return {
      name,
      type: typeOf(name),
      duration: String(durationSec ?? 0),
      size: typeOf(name) === 'image' ? `${bytes.length}B` : `${Math.floor(bytes.length / 1000)}KB`,
      // Not encoded, as on a real server.
      thumbnail: quirks.hasThumbnails && thumbnail ? `/media/_thumbnails/${name}` : undefined,
      createdAt: modifiedAt,
    };
  }

  router.get(
    '/api/files',
    handle(() => {
      const files = disk.listedNames();
      return success({
        files,
        dbdata: quirks.hasDbdata ? files.flatMap((name) => dbdataOf(name) ?? []) : undefined,
      });
    }),
  );

  router.get(
    '/api/files/:name',
    handle(({ params: { name = '' } }) => {
      const { bytes, modifiedAt } = disk.file(name);
      const size = `${Math.floor(bytes.length / 1000)} KB`;
      return success({ name, size, ctime: modifiedAt, type: typeOf(name), dbdata: dbdataOf(name) });
    }),
  );

  // Multer reads names as Latin-1, so it garbles them just as a real player does.
  router.post(
    '/api/files',
    multer().array('assets'),
    handle(({ files }) => {
      const received = Array.isArray(files) ? files : [];
      return success(
        received.map((file) => ({
          name: disk.store(file.originalname, file.buffer),
          size: file.size,
          type: file.mimetype,
        })),
      );
    }),
  );

  router.post(
    '/api/postupload',
    handle(({ body }) => {
      for (const { name } of postuploadBody.parse(body).files) disk.process(name);
      return success();
    }),
  );

  router.delete(
    '/api/files/:name',
    handle(({ params: { name = '' } }) => {
      const [, playlistName] = PLAYLIST_FILE.exec(name) ?? [];
      if (playlistName === undefined) disk.deleteFile(name);
      else disk.deletePlaylist(playlistName);
      return success(name);
    }),
  );

  router.post(
    '/api/links',
    handle(({ body }) => {
      const { name, type, link } = linkBody.parse(body).details;
      disk.addLink(name + type, link);
      return success();
    }),
  );

  router.get(
    '/media/_thumbnails/:name',
    handle(({ params: { name = '' } }) => {
      const thumbnail = disk.files.get(name)?.thumbnail;
      return thumbnail ? { status: 200, type: 'jpeg', body: thumbnail } : errorPage(404);
    }),
  );

  router.get(
    '/media/:name',
    handle(({ params: { name = '' } }) => {
      const file = disk.files.get(name);
      return file ? { status: 200, type: extensionOf(name), body: file.bytes } : errorPage(404);
    }),
  );

  return router;
}
