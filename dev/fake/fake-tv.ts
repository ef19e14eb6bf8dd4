import { typeOf } from '../../src/model/asset';
import { type FakeDisk } from './fake-disk';
import { PlaylistRun } from './playlist-run';
import { type Quirks } from './quirks';

/** How long a file lasts when nothing else says, on a player that ends files by itself. */
const UNTIMED_FILE_MS = 30_000;

type ManualFile = { name: string; endsAt: number; pausedAt: number | null; volume: number | null };

/** What a fake player puts on its TV, with the traps of a real one. */
export class FakeTv {
  volume: number | null = 50;
  private readonly disk: FakeDisk;
  private readonly quirks: Quirks;
  private deployed: string[] = [];
  private scheduledRun: PlaylistRun | null = null;
  private manualRun: PlaylistRun | null = null;
  private manualFile: ManualFile | null = null;
  /** While a playlist starts or stops, status still names the one before. */
  private switching: { from: PlaylistRun | null; until: number } = { from: null, until: 0 };
  private isLeftBlack = false;

  constructor(disk: FakeDisk, quirks: Quirks) {
    this.disk = disk;
    this.quirks = quirks;
  }

  get schedule(): readonly string[] {
    return this.deployed;
  }

  /** Gives the player a schedule, in which it is the first playlist's turn. */
  deploy(playlists: string[]): void {
    this.deployed = playlists;
    this.scheduledRun = playlists[0] === undefined ? null : this.startRun(playlists[0]);
  }

  /** `schedule`, `black`, `playlist <name>` or `file <name>`. */
  showing(): string {
    const file = this.activeFile();
    if (file) return `file ${file.name}`;
    const run = this.activeRun();
    if (!run || this.isSwitching()) return 'black';
    return run === this.manualRun ? `playlist ${run.name}` : 'schedule';
  }

  fileOnScreen(): string | null {
    if (this.showing() === 'black') return null;
    return this.activeFile()?.name ?? this.activeRun()?.currentFile() ?? null;
  }

  isPaused(): boolean {
    const file = this.activeFile();
    return file ? file.pausedAt !== null : (this.activeRun()?.isPaused ?? false);
  }

  audibleVolume(): number | null {
    const file = this.activeFile();
    return file && !this.quirks.volumeReachesCurrentVideo ? file.volume : this.volume;
  }

  /** What status says, which is not always what the TV shows. */
  report(): { playlist: string | null; file: string | null } {
    const run = this.isSwitching() ? this.switching.from : this.activeRun();
    const manualName = this.quirks.statusShowsManualFile ? this.activeFile()?.name : undefined;
    return { playlist: run?.name ?? null, file: manualName ?? run?.currentFile() ?? null };
  }

  playFile(name: string, duration: number | null): void {
    const endsAt = Date.now() + this.lengthMs(name, duration);
    this.manualFile = { name, endsAt, pausedAt: null, volume: this.volume };
  }

  toggleFilePause(): void {
    const file = this.activeFile();
    if (!file) return;
    if (file.pausedAt !== null) file.endsAt += Date.now() - file.pausedAt;
    file.pausedAt = file.pausedAt === null ? Date.now() : null;
  }

  stopFile(): void {
    this.manualFile = null;
  }

  /** Suspends the schedule, even when the playlist is the scheduled one. */
  playPlaylist(name: string): void {
    this.disk.playlist(name);
    this.switchFor(this.quirks.playlistStartMs);
    this.manualRun = this.startRun(name);
    if (this.quirks.recoversFromBlack) this.isLeftBlack = false;
  }

  stopPlaylist(): void {
    if (this.manualRun) this.switchFor(this.quirks.blackAfterStopMs);
    else this.isLeftBlack = true;
    this.manualRun = null;
  }

  togglePlaylistPause(): boolean {
    this.activeRun()?.togglePause();
    return this.activeRun()?.isPaused ?? false;
  }

  skip(step: 1 | -1): void {
    this.activeRun()?.skip(step);
  }

  private startRun(name: string): PlaylistRun {
    return new PlaylistRun(name, () => this.disk.playlists.get(name)?.rows ?? []);
  }

  private switchFor(ms: number): void {
    const from = this.isSwitching() ? this.switching.from : this.activeRun();
    this.switching = { from, until: Date.now() + ms };
  }

  private isSwitching(): boolean {
    return Date.now() < this.switching.until;
  }

  private activeRun(): PlaylistRun | null {
    return this.manualRun ?? (this.isLeftBlack ? null : this.scheduledRun);
  }

  private activeFile(): ManualFile | null {
    const file = this.manualFile;
    return file && (file.pausedAt ?? Date.now()) < file.endsAt ? file : null;
  }

  private lengthMs(name: string, duration: number | null): number {
    const { durationSec } = this.disk.file(name);
    const isVideo = typeOf(name) === 'video';
    if (duration !== null && (!isVideo || this.quirks.durationAppliesToVideo)) {
      return duration * this.quirks.durationUnitMs;
    }
    if (isVideo ? this.quirks.videoLoops : this.quirks.pictureStaysUntilStopped) return Infinity;
    return durationSec === null ? UNTIMED_FILE_MS : durationSec * 1000;
  }
}
