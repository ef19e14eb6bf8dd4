import { type FakeRow } from './fake-disk';

/** A playlist going round. Its place follows from the clock, so it needs no timers. */
export class PlaylistRun {
  readonly name: string;
  private readonly rows: () => FakeRow[];
  private startedAt = Date.now();
  private pausedAt: number | null = null;

  constructor(name: string, rows: () => FakeRow[]) {
    this.name = name;
    this.rows = rows;
  }

  get isPaused(): boolean {
    return this.pausedAt !== null;
  }

  currentFile(): string | null {
    const row = this.rows()[this.currentIndex()];
    return row ? String(row.filename) : null;
  }

  togglePause(): void {
    if (this.pausedAt !== null) this.startedAt += Date.now() - this.pausedAt;
    this.pausedAt = this.pausedAt === null ? Date.now() : null;
  }

  skip(step: 1 | -1): void {
    const count = this.rows().length;
    this.startedAt = Date.now() - this.startOf((this.currentIndex() + step + count) % count);
    this.pausedAt = null;
  }

  private startOf(index: number): number {
    return this.rows()
      .slice(0, index)
      .reduce((total, row) => total + (Number(row.duration) || 1) * 1000, 0);
  }

  private currentIndex(): number {
    const rows = this.rows();
    const position = ((this.pausedAt ?? Date.now()) - this.startedAt) % this.startOf(rows.length);
    return rows.findIndex((_, index) => position < this.startOf(index + 1));
  }
}
