import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import prettyBytes from 'pretty-bytes';

import { type Asset, type AssetType } from './asset';

export const TYPE_LABELS: Record<AssetType, string> = {
  image: 'Image',
  video: 'Video',
  link: 'Web link',
  other: 'Other',
};

export function formatBytes(bytes: number): string {
  return prettyBytes(bytes);
}

export function formatMoment(iso: string, now: number): string {
  return format(iso, isSameDay(iso, now) ? "'today at' HH:mm" : "d MMM yyyy 'at' HH:mm");
}

function splitSeconds(totalSec: number): [hours: number, minutes: number, seconds: number] {
  const whole = Math.round(totalSec);
  return [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60];
}

/** "20 s", "1 min 30 s", "2 h 5 min". */
export function formatDuration(totalSec: number): string {
  const [hours, minutes, seconds] = splitSeconds(totalSec);
  const parts = [hours && `${hours} h`, minutes && `${minutes} min`, seconds && `${seconds} s`];
  return parts.filter(Boolean).join(' ') || '0 s';
}

/** "0:07", "12:30", "1:02:03". */
export function formatClock(totalSec: number): string {
  const [hours, minutes, seconds] = splitSeconds(totalSec);
  const [first, ...rest] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** "1 item", "2 items". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatAssetFacts({ type, sizeBytes, modifiedAt }: Asset): string {
  return formatFacts(
    TYPE_LABELS[type],
    sizeBytes !== null && formatAssetSize(sizeBytes),
    modifiedAt && format(modifiedAt, 'd MMM yyyy'),
  );
}

/** A player gives sizes in whole kilobytes, so a small file comes as 0. */
function formatAssetSize(bytes: number): string {
  return bytes < 1000 ? '<1 kB' : formatBytes(bytes);
}

export function formatPlaylistFacts(itemCount: number, totalSec: number): string {
  return formatFacts(formatCount(itemCount, 'item'), formatDuration(totalSec));
}

/** Joins the facts that are known into one line. */
export function formatFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
