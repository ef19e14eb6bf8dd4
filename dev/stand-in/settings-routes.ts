import { Router } from 'express';
import { z } from 'zod';

import { type FakePlayer } from '../fake/fake-player';
import { errorPage, type Handle, success } from './answers';

const volumeBody = z.object({ omxVolume: z.number().min(0).max(100) });
const wifiBody = z.object({
  wifi: z.object({
    ssid: z.string(),
    pass: z.string(),
    open: z.boolean(),
    apmode: z.literal('NO'),
  }),
});

/** As `df -h` prints it: "18G", "512M". */
function diskSize(bytes: number): string {
  const power = [3, 2, 1].find((each) => bytes >= 1024 ** each) ?? 0;
  return `${Math.ceil(bytes / 1024 ** power)}${['', 'K', 'M', 'G'][power]}`;
}

export function settingsRoutes(player: FakePlayer, handle: Handle): Router {
  const { tv, disk, quirks } = player;
  const router = Router();

  function settings(): object {
    const { ssid, passphrase, security } = player.wifi;
    return {
      name: 'piplayer',
      version: player.version,
      omxVolume: tv.volume ?? undefined,
      // A real player gives the passphrase away too.
      wifi: quirks.reportsWifiAsText ? ssid : { ssid, pass: passphrase, open: security === 'open' },
    };
  }

  router.get(
    '/api/status',
    handle(() => {
      const { playlist, file } = tv.report();
      return success({
        playlistOn: playlist !== null,
        currentPlaylist: playlist,
        currentPlayingFile: file,
        playlistsDeployed: tv.schedule,
        tvStatus: true,
        diskSpaceAvailable: diskSize(disk.freeBytes),
        cpuSerialNumber: player.serial ?? undefined,
      });
    }),
  );

  router.get(
    '/api/settings',
    handle(() => success(settings())),
  );

  router.post(
    '/api/settings/omxVolume',
    handle(({ body }) => {
      tv.volume = volumeBody.parse(body).omxVolume;
      return { status: 200, body: '' };
    }),
  );

  router.get(
    '/api/settings/wifiscan',
    handle(() => (quirks.hasWifiScan ? success(player.nearbyNetworks) : errorPage(404))),
  );

  router.post(
    '/api/settings/wifi',
    handle(({ body }) => {
      const { ssid, pass, open } = wifiBody.parse(body).wifi;
      player.wifi = { ssid, passphrase: pass, security: open ? 'open' : 'wpa' };
      return success(settings());
    }),
  );

  return router;
}
