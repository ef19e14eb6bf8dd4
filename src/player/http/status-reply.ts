import { z } from 'zod';

import { isOutsideSchedule, type PlayerStatus } from '../../model/status';
import { optionalBytes, optionalFlag, optionalText, orNull, readableRows } from './fields';
import { isWholeText } from './names';
import { playlistName } from './playlist-replies';

export const statusReply = z
  .object({
    playlistOn: optionalFlag,
    currentPlaylist: optionalText,
    currentPlayingFile: optionalText,
    playlistsDeployed: readableRows(playlistName).catch([]),
    diskSpaceAvailable: optionalBytes,
    cpuSerialNumber: orNull(z.string().refine(isWholeText)),
  })
  .transform((data): PlayerStatus => {
    // A stopped player can go on naming its last playlist.
    const currentPlaylist = data.playlistOn === false ? null : data.currentPlaylist;
    return {
      mode: isOutsideSchedule(currentPlaylist, data.playlistsDeployed) ? 'manual' : 'signage',
      currentAsset: data.currentPlayingFile,
      currentPlaylist,
      paused: null,
      volumeSupported: null,
      version: null,
      scheduledPlaylists: data.playlistsDeployed,
      serial: data.cpuSerialNumber?.trim() || null,
      freeBytes: data.diskSpaceAvailable,
    };
  });
