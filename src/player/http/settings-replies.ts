import { z } from 'zod';

import { optionalNumber, optionalText, orNull, parseJson, readableRows } from './fields';

const wifiObject = z.object({ ssid: optionalText, signal: orNull(z.number()) });

/** Text is either the network's name, or the whole object as JSON with the passphrase in it. */
const wifiText = z
  .string()
  .transform((text) => (text.trim().startsWith('{') ? parseJson(text) : { ssid: text }))
  .pipe(wifiObject);

/** Settings can hold the Wi-Fi passphrase. Only these fields leave this file. */
export const settingsReply = z.object({
  version: optionalText,
  omxVolume: optionalNumber,
  wifi: orNull(z.union([wifiObject, wifiText])),
});

/** A scan lists a network once for each access point, and a hidden one with no name. */
export const wifiScanReply = readableRows(z.string().min(1)).transform((names) => [
  ...new Set(names),
]);
