import { loadAssets } from '../../src/storage/assets';
import { prepareDatabase } from '../../src/storage/migrations';
import { loadPlayers } from '../../src/storage/players';
import { loadPlaylists } from '../../src/storage/playlists';
import { loadTakeover } from '../../src/storage/takeovers';
import { loadUploads } from '../../src/storage/uploads';
import { restoreDatabase } from './support/saved-database';

// `toMatchObject` lets a later version add fields, but not lose a field or a row.
describe('a database saved at version 1', () => {
  let database;

  beforeEach(async () => {
    database = await restoreDatabase('version-1.sql');
    prepareDatabase(database);
  });

  function ofBothPlayers(load) {
    return { shop: load(database, 'shop'), cafe: load(database, 'cafe') };
  }

  test('opens with its players', () => {
    expect(loadPlayers(database)).toMatchObject([
      {
        id: 'shop',
        name: 'Shop window',
        host: '192.168.1.40',
        port: 8000,
        username: 'pi',
        passwordRef: 'player.shop',
        serial: '10000000a1b2c3d4',
        lastStatus: 'online',
        lastSeenAt: '2027-01-07T09:30:00.000Z',
        createdAt: '2027-01-04T08:00:00.000Z',
        updatedAt: '2027-01-05T08:00:00.000Z',
      },
      {
        id: 'cafe',
        name: 'Café',
        host: '192.168.1.21',
        port: 8001,
        username: 'staff',
        passwordRef: 'player.cafe',
        serial: null,
        lastStatus: 'unknown',
        lastSeenAt: null,
        createdAt: '2027-01-06T08:00:00.000Z',
        updatedAt: '2027-01-06T08:00:00.000Z',
      },
    ]);
  });

  test('opens with its takeovers', () => {
    expect(ofBothPlayers(loadTakeover)).toMatchObject({
      shop: {
        file: {
          name: 'promo.mp4',
          isConfirmed: true,
          startedAt: 1799314190000,
          pausedAt: 1799314200000,
          videoSec: 30.5,
          showForSec: null,
        },
        playlist: { name: 'Lunch', isConfirmed: false, others: ['Breakfast'] },
        playlistBefore: 'Everyday',
        commandAt: 1799314200000,
        playlistStopAt: null,
      },
      cafe: {
        file: null,
        playlist: null,
        playlistBefore: null,
        commandAt: 1799314100000,
        playlistStopAt: 1799314100000,
      },
    });
  });

  test('opens with its assets', () => {
    expect(ofBothPlayers(loadAssets)).toMatchObject({
      shop: [
        {
          fileName: 'promo.mp4',
          type: 'video',
          sizeBytes: 300_000,
          modifiedAt: '2027-01-03T12:00:00.000Z',
          durationSec: 30.5,
          thumbnailUrl: null,
        },
        {
          fileName: 'menu.jpg',
          type: 'image',
          sizeBytes: 35_247,
          modifiedAt: '2027-01-02T12:00:00.000Z',
          durationSec: null,
          thumbnailUrl: '/media/_thumbnails/menu.jpg',
        },
      ],
      cafe: [{ fileName: 'news.weblink', type: 'link', sizeBytes: null, modifiedAt: null }],
    });
  });

  test('opens with its playlists', () => {
    expect(ofBothPlayers(loadPlaylists)).toMatchObject({
      shop: [
        {
          name: 'Lunch',
          totalSec: 46,
          items: [
            {
              fileName: 'menu.jpg',
              durationSec: 15,
              order: 0,
              original: '{"filename":"menu.jpg","duration":15,"side":"sale.png"}',
            },
            { fileName: 'promo.mp4', durationSec: 31, order: 1, original: null },
          ],
        },
        { name: 'Evening', totalSec: 0, items: [] },
      ],
      cafe: [{ name: 'News', totalSec: 0, items: [] }],
    });
  });

  test('opens with its uploads', () => {
    expect(loadUploads(database)).toMatchObject([
      {
        id: 'job-2',
        playerId: 'shop',
        fileName: 'offer.jpg',
        localUri: 'file:///uploads/job-2/offer-1.jpg',
        sentAs: 'offer-1.jpg',
        mime: 'image/jpeg',
        sizeBytes: 120_000,
        durationSec: null,
        progress: 0,
        state: 'uploading',
        error: null,
        remedy: null,
        playAfter: true,
        showForSec: 300,
      },
      {
        id: 'job-1',
        playerId: 'cafe',
        fileName: 'tour.mp4',
        localUri: 'file:///uploads/job-1/tour.mp4',
        sentAs: null,
        mime: 'video/mp4',
        sizeBytes: 9_000_000,
        durationSec: 42,
        progress: 0,
        state: 'failed',
        error: 'Wrong credentials',
        remedy: 'edit-player',
        playAfter: false,
        showForSec: null,
      },
    ]);
  });
});
