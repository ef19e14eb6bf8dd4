import { z } from 'zod';

import { PlayerError, type PlayerErrorKind } from '../player-error';
import { type Reply } from '../transport';
import { optionalFlag, optionalText, parseJson } from './fields';

const envelope = z.object({
  success: optionalFlag,
  stat_message: optionalText,
  data: z.unknown().optional(),
});

export function checkHttpStatus({ status, body }: Reply): void {
  if (status >= 200 && status < 300) return;
  if (status === 401) throw new PlayerError('wrong-credentials');
  if (status === 413) throw new PlayerError('too-large');
  if (status >= 500) throw new PlayerError(body.includes('ENOSPC') ? 'disk-full' : 'player-fault');
  throw new PlayerError('unsupported');
}

/** Takes the data out of a reply. A player reports a failure as HTTP 200 with `success: false`. */
export function readReply<Data>(
  reply: Reply,
  schema: z.ZodType<Data>,
  whenForeign: PlayerErrorKind = 'unreadable',
): Data {
  checkHttpStatus(reply);
  const body = reply.body.trim();
  const json = parseJson(body);
  const isCutOff = json === undefined && (body === '' || body.startsWith('{'));
  if (isCutOff) throw new PlayerError('unreadable');

  const {
    success = null,
    stat_message: message = null,
    data,
  } = envelope.safeParse(json).data ?? {};
  if (success === null && message === null) throw new PlayerError(whenForeign);
  if (success === false) throw refusalFor(message ?? '');

  try {
    return schema.parse(data);
  } catch {
    // Not `safeParse`: data that is nested too deeply throws a RangeError through it.
    throw new PlayerError('unreadable');
  }
}

function refusalFor(message: string): PlayerError {
  if (message.includes('ENOENT')) return new PlayerError('missing');
  if (message.includes('ENOSPC')) return new PlayerError('disk-full');
  return new PlayerError('refused');
}
