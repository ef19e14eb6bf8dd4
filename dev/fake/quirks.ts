/** Where real players are not known to agree. The app has to be right either way. */
export const DEFAULT_QUIRKS = {
  /** Otherwise status goes on naming the playlist's file. */
  statusShowsManualFile: true,
  pictureStaysUntilStopped: true,
  videoLoops: false,
  /** What one unit of a play's `duration` lasts. */
  durationUnitMs: 1000,
  durationAppliesToVideo: false,
  volumeReachesCurrentVideo: true,
  hasDbdata: true,
  hasThumbnails: true,
  hasPostupload: true,
  maxUploadBytes: 1_000_000_000,
  /** Whether a play and one stop bring the schedule back to a TV that was left black. */
  recoversFromBlack: true,
  dropsCharactersFromPlaylistNames: false,
  reportsWifiAsText: false,
  hasWifiScan: true,
  /** How long a playlist takes to start and to show in status. */
  playlistStartMs: 0,
  blackAfterStopMs: 25_000,
};

export type Quirks = typeof DEFAULT_QUIRKS;
