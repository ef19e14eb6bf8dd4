import { createHttpClient } from '../../src/player/http/http-client';

const LOGIN = { host: '127.0.0.1', port: 8000, username: 'pi', password: 'pässword' };

function clientAnswering(body) {
  const fetch = jest.fn(async () => new Response(JSON.stringify(body)));
  return { fetch, ...createHttpClient({ fetch }, LOGIN) };
}

const answering = (data) => clientAnswering({ stat_message: 'Done', success: true, data });

describe('a request', () => {
  test.each([
    [
      'carries the login as UTF-8',
      { headers: { Authorization: `Basic ${Buffer.from('pi:pässword').toString('base64')}` } },
    ],
    [
      'closes its connection, so that Android cannot resend it',
      { headers: { Connection: 'close' } },
    ],
    ['follows no redirect', { redirect: 'manual' }],
  ])('%s', async (_fact, expected) => {
    const client = answering({});

    await client.stopPlaylist('Lunch');

    expect(client.fetch.mock.lastCall[1]).toMatchObject(expected);
  });

  test('times out after 8 s even if the cut-off body then resolves', async () => {
    jest.useFakeTimers();
    const fetch = async (_url, { signal }) => ({
      status: 200,
      text: () =>
        new Promise((resolve) =>
          signal.addEventListener('abort', () => resolve('{"success":true}')),
        ),
    });

    const outcome = createHttpClient({ fetch }, LOGIN)
      .stopFile('a.jpg')
      .catch((error) => error.kind);
    await jest.advanceTimersByTimeAsync(8_000);
    jest.useRealTimers();

    expect(await outcome).toBe('unreachable');
  });
});

test('a refusal does not pass the player’s disk path on', async () => {
  const client = clientAnswering({
    success: false,
    stat_message: "ENOENT: stat '/srv/media/a.jpg'",
  });

  await expect(client.getAsset('a.jpg')).rejects.toThrow(/^That is no longer on the player\.$/);
});

describe('status', () => {
  test('an odd field costs only itself', async () => {
    const status = await answering({
      currentPlaylist: 'Lunch',
      playlistsDeployed: 7,
      diskSpaceAvailable: 'lots',
    }).getStatus();

    expect(status).toMatchObject({
      currentPlaylist: 'Lunch',
      scheduledPlaylists: [],
      freeBytes: null,
    });
  });

  test('a playlist that is named but not on is not current', async () => {
    const status = await answering({ playlistOn: 'false', currentPlaylist: 'Lunch' }).getStatus();

    expect(status.currentPlaylist).toBeNull();
  });
});

describe('the file list', () => {
  async function assetFrom(...dbdata) {
    const [asset] = await answering({
      files: ['a b.jpg'],
      dbdata: dbdata.map((entry) => ({ name: 'a b.jpg', ...entry })),
    }).listAssets();
    return asset;
  }

  test('leaves out what is not an asset', async () => {
    const files = ['a.jpg', 'a.jpg', null, '_own.html', 'f'.repeat(32)];

    const assets = await answering({ files, dbdata: [{ name: 'stale.jpg' }] }).listAssets();

    expect(assets.map((asset) => asset.fileName)).toEqual(['a.jpg']);
  });

  test.each([
    ['512B', 512],
    ['7KB', 7000],
    ['1.5 MB', 1_500_000],
    [900, 900],
    ['0KB', null],
  ])('reads the size %j as %s', async (size, sizeBytes) => {
    expect(await assetFrom({ size })).toMatchObject({ sizeBytes });
  });

  test('takes the later of two entries for one file', async () => {
    expect(await assetFrom({ size: '1B' }, { size: '2B' })).toMatchObject({ sizeBytes: 2 });
  });

  test.each([
    ['/media/_thumbnails/1_a b#.jpg', '/media/_thumbnails/1_a%20b%23.jpg'],
    ['/media/../api/settings', null],
    ['@example.com/a.jpg', null],
  ])('reads the thumbnail path %s as %s', async (thumbnail, thumbnailUrl) => {
    expect(await assetFrom({ thumbnail })).toMatchObject({ thumbnailUrl });
  });

  const filesNumbering = (length) => ({
    files: Array.from({ length }, (_, index) => `${index}.jpg`),
  });

  test('takes 10,000 assets', async () => {
    expect(await answering(filesNumbering(10_000)).listAssets()).toHaveLength(10_000);
  });

  test('refuses more than 10,000 assets', async () => {
    await expect(answering(filesNumbering(10_001)).listAssets()).rejects.toThrow(
      /more than 10000 assets/,
    );
  });
});

test('Wi-Fi settings sent as JSON text give only the network’s name', async () => {
  const { wifi } = await answering({ wifi: '{"ssid":"Shop","pass":"secret"}' }).getSettings();

  expect(wifi).toEqual({ ssid: 'Shop', signal: null, currentIp: '127.0.0.1' });
});

test.each(['Lobby', { name: 'Lobby' }])(
  'a created playlist’s name is read from %j',
  async (data) => {
    expect(await answering(data).createPlaylist('Lobby?')).toBe('Lobby');
  },
);

test.each([[{ name: 'a.jpg' }], [[{ name: 'a.jpg' }]]])(
  'an upload’s name is read from %j',
  async (data) => {
    const upload = async () => ({ status: 200, body: JSON.stringify({ success: true, data }) });

    expect(
      await createHttpClient({ upload }, LOGIN).upload({ signal: new AbortController().signal }),
    ).toBe('a.jpg');
  },
);
