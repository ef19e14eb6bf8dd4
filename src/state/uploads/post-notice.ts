import { type App } from '../app';
import { prepareFile } from './prepare';

type Notice = { uri: string; name: string; showForSec: number | null };

/** Sends the drawn picture as an ordinary upload that plays. Answers the ids of its jobs. */
export async function postNotice(
  { services, uploads }: App,
  playerId: string,
  { uri, name, showForSec }: Notice,
): Promise<string[]> {
  const draft = await prepareFile(services, {
    uri,
    name,
    isVideo: false,
    mime: null,
    durationSec: null,
  });
  try {
    return await uploads.start({
      drafts: [draft],
      playerIds: [playerId],
      playAfter: true,
      showForSec,
    });
  } finally {
    services.files.removeTemporary(draft.uri);
  }
}
