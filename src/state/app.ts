import { createContext, use } from 'react';

import { type Services } from '../services';
import { prepareDatabase } from '../storage/migrations';
import { createPlayers, type Players } from './players';
import { createRemotes, type Remotes } from './remote';
import { createUploads, type Uploads } from './uploads/uploads';

export type App = { services: Services; players: Players; remotes: Remotes; uploads: Uploads };

export function createApp(services: Services): App {
  const database = services.openDatabase();
  prepareDatabase(database);
  const players = createPlayers(services, database);
  const remotes = createRemotes(services, database, players);
  return { services, players, remotes, uploads: createUploads(services, database, remotes) };
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}
