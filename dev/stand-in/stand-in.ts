import { once } from 'node:events';

import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { z } from 'zod';

import { type Address } from '../../src/model/address';
import { type FakePlayer } from '../fake/fake-player';
import { errorPage } from './answers';
import { Faults } from './faults';
import { fileRoutes } from './file-routes';
import { playRoutes } from './play-routes';
import { playlistRoutes } from './playlist-routes';
import { settingsRoutes } from './settings-routes';
import { tvRoutes } from './tv-routes';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export type StandIn = Address & {
  player: FakePlayer;
  faults: Faults;
  /** Each request so far, as "METHOD /path". */
  requests: string[];
  close(): Promise<void>;
};

function createServer(player: FakePlayer, faults: Faults, requests: string[]): Express {
  const { handle } = faults;
  const server = express();
  // A real player has no CORS. The preview needs it, because it runs in a browser.
  server.use(cors({ origin: PREVIEW_ORIGIN, exposedHeaders: ['WWW-Authenticate'], maxAge: 3600 }));
  server.use(tvRoutes(player));

  server.use((request, _response, next) => {
    requests.push(`${request.method} ${request.url}`);
    next();
  });
  server.use(faults.intercept);
  server.use<Record<string, string>>((request, response, next) => {
    const login = Buffer.from(`${player.username}:${player.password}`).toString('base64');
    if (request.headers.authorization === `Basic ${login}`) next();
    else handle(() => errorPage(401))(request, response, next);
  });

  server.use(express.json({ limit: '10mb' }));
  for (const routes of [settingsRoutes, playRoutes, fileRoutes, playlistRoutes]) {
    server.use(routes(player, handle));
  }
  server.use(handle(() => errorPage(404)));
  const onError: ErrorRequestHandler<Record<string, string>> = (_error, request, response, next) =>
    handle(() => errorPage(500))(request, response, next);
  server.use(onError);
  return server;
}

/** Serves a fake player over HTTP in piSignage's wire format. Port 0 takes any free one. */
export async function startStandIn(
  player: FakePlayer,
  port = 0,
  host = '127.0.0.1',
): Promise<StandIn> {
  const faults = new Faults();
  const requests: string[] = [];
  const listener = createServer(player, faults, requests).listen(port, host);
  await once(listener, 'listening');

  return {
    host,
    port: z.object({ port: z.number() }).parse(listener.address()).port,
    player,
    faults,
    requests,
    close: () =>
      new Promise((resolve) => {
        listener.close(() => resolve());
        listener.closeAllConnections();
      }),
  };
}
