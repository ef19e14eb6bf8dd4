import { type ReactNode } from 'react';

import { typeOf } from '../../model/asset';
import { formatClock, formatFacts } from '../../model/format';
import { elapsedSec, type TakenFile } from '../../model/takeover';
import { Meter } from '../../ui/meter';
import { useNow } from '../../ui/use-now';

/** Counts down a timed picture, or counts up a video. The player reports no position. */
export function FileClock({ file }: { file: TakenFile }): ReactNode {
  if (!file.isConfirmed) return null;
  if (file.showForSec !== null) return <Countdown file={file} totalSec={file.showForSec} />;
  return typeOf(file.name) === 'video' && <Elapsed file={file} />;
}

function Countdown({ file, totalSec }: { file: TakenFile; totalSec: number }): ReactNode {
  const leftSec = Math.max(0, totalSec - elapsedSec(file, useNow()));
  return (
    <Meter label="Time left" text={`${formatClock(leftSec)} left`} progress={leftSec / totalSec} />
  );
}

function Elapsed({ file }: { file: TakenFile }): ReactNode {
  const seconds = elapsedSec(file, useNow());
  // A player that loops the video takes the time past its length.
  const totalSec = file.videoSec !== null && seconds <= file.videoSec ? file.videoSec : null;
  const clock = totalSec
    ? `${formatClock(seconds)} of ${formatClock(totalSec)}`
    : formatClock(seconds);
  return (
    <Meter
      label="Elapsed time"
      text={formatFacts(clock, file.pausedAt !== null && 'Paused')}
      progress={totalSec && seconds / totalSec}
    />
  );
}
