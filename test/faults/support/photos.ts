/** Starts uploading a photo whose bytes are the given text. Answers the id of its job. */
export async function uploadPhoto(shop, name, content, playAfter = false) {
  const draft = {
    name,
    uri: shop.storage.write(Buffer.from(content)),
    sizeBytes: content.length,
    kind: 'photo',
    extension: 'jpg',
    mime: 'image/jpeg',
    durationSec: null,
    createdAt: new Date(),
  };
  const [jobId] = await shop.app.uploads.start({
    drafts: [draft],
    playerIds: [shop.remote.playerId],
    playAfter,
    showForSec: null,
  });
  return jobId;
}

export function contentOf(bytes) {
  return Buffer.from(bytes).toString().trim();
}

export function retryFailed(shop) {
  const { state, retry } = shop.app.uploads;
  for (const job of state.all.filter((each) => each.state === 'failed')) retry(job.id);
}
