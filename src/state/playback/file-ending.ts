import { fileEndsAt, isFileOver, type TakenFile } from '../../model/takeover';
import { type Connection } from '../connection/connection';

type FileEnding = {
  /** Call whenever the takeover's file or the status may have changed. */
  check(file: TakenFile | null): void;
  stop(): void;
};

/** Calls `onOver`, once a file, at the end of a countdown or of a video. */
export function createFileEnding(connection: Connection, onOver: () => void): FileEnding {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let reportedStart: number | null = null;

  return {
    stop: () => clearTimeout(timer),
    check(file) {
      clearTimeout(timer);
      if (!file || file.startedAt === reportedStart) return;

      const { status, askedAt } = connection.state;
      if (status && isFileOver(file, status, askedAt)) {
        reportedStart = file.startedAt;
        onOver();
        return;
      }
      const endsAt = fileEndsAt(file);
      if (endsAt !== null && endsAt > Date.now()) {
        timer = setTimeout(connection.pollNow, endsAt - Date.now());
      }
    },
  };
}
