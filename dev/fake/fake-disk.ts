import { typeOf } from '../../src/model/asset';
import { PlayerError } from '../../src/player/player-error';
import { type Quirks } from './quirks';

const DROPPED_CHARACTERS = /[&/\\#,+()$~%'":*?<>{}^]/g;

export type FakeFile = {
  bytes: Uint8Array;
  modifiedAt: string;
  durationSec: number | null;
  thumbnail: Uint8Array | null;
  /** Whether the file has been processed, which gives it an entry in `dbdata`. */
  isIndexed: boolean;
};

/** A playlist row, with whatever keys its author gave it. */
export type FakeRow = Record<string, unknown>;

export type FakePlaylist = { rows: FakeRow[]; layout: string; settings: object };

/** The files and playlists of a fake player. Like a real one, it overwrites without a word. */
export class FakeDisk {
  readonly files = new Map<string, FakeFile>();
  readonly playlists = new Map<string, FakePlaylist>();
  freeBytes = 18 * 1024 ** 3;
  private readonly quirks: Quirks;

  constructor(quirks: Quirks) {
    this.quirks = quirks;
  }

  /** Stocks the disk with a file that has been processed. */
  addFile(name: string, file: Partial<FakeFile> & Pick<FakeFile, 'bytes'>): void {
    const thumbnail = typeOf(name) === 'image' ? file.bytes : null;
    this.files.set(name, {
      modifiedAt: new Date().toISOString(),
      durationSec: null,
      thumbnail,
      isIndexed: true,
      ...file,
    });
  }

  /** Stocks the disk with a playlist, from pairs of file name and seconds. */
  addPlaylist(name: string, items: [string, number][]): void {
    const rows = items.map(([filename, duration]) => ({ filename, duration, selected: true }));
    this.playlists.set(name, { rows, layout: '1', settings: {} });
  }

  listedNames(): string[] {
    return [...this.files.keys()]
      .filter((name) => !/^[_.]/.test(name))
      .sort(new Intl.Collator('en').compare);
  }

  file(name: string): FakeFile {
    const file = this.files.get(name);
    if (!file) throw new PlayerError('missing');
    return file;
  }

  playlist(name: string): FakePlaylist {
    const playlist = this.playlists.get(name);
    if (!playlist) throw new PlayerError('missing');
    return playlist;
  }

  store(sentName: string, bytes: Uint8Array): string {
    if (bytes.length > this.quirks.maxUploadBytes) throw new PlayerError('too-large');
    if (bytes.length > this.freeBytes) throw new PlayerError('disk-full');
    const name = sentName.replace(DROPPED_CHARACTERS, '');
    this.addFile(name, { bytes, thumbnail: null, isIndexed: false });
    this.freeBytes -= bytes.length;
    return name;
  }

  process(name: string): void {
    if (!this.quirks.hasPostupload) throw new PlayerError('unsupported');
    this.addFile(name, { bytes: this.file(name).bytes });
  }

  deleteFile(name: string): void {
    this.freeBytes += this.file(name).bytes.length;
    this.files.delete(name);
  }

  addLink(name: string, link: string): void {
    this.addFile(name, { bytes: new TextEncoder().encode(JSON.stringify({ link })) });
  }

  createPlaylist(sentName: string): string {
    const name = this.quirks.dropsCharactersFromPlaylistNames
      ? sentName.replace(DROPPED_CHARACTERS, '')
      : sentName;
    this.addPlaylist(name, []);
    return name;
  }

  deletePlaylist(name: string): void {
    if (!this.playlists.delete(name)) throw new PlayerError('missing');
  }
}
