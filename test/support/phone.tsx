import { randomUUID } from 'node:crypto';

import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { secretsIn } from '../../dev/memory-secrets';
import { playersOverHttp } from '../../src/player/http/players-over-http';
import { createPlayers } from '../../src/state/players';
import { prepareDatabase } from '../../src/storage/migrations';
import { createDatabase } from './database';
import { createDisk } from './disk';
import { createLink } from './network';
import { createPictures, pictureFile } from './pictures';

function createPermission() {
  const permission = {
    isAllowed: true,
    isGranted: async () => permission.isAllowed,
    request: jest.fn(async () => permission.isAllowed),
  };
  return permission;
}

function createCamera(storage) {
  const camera = {
    permission: createPermission(),
    /** Called with the viewfinder's settings at each press of the shutter. */
    takePhoto: jest.fn(async (_settings) => storage.write(pictureFile())),
    Viewfinder({ ref, facing, flash, onReady }) {
      const reportReady = useEffectEvent(onReady);
      useEffect(() => reportReady(), []);
      useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto({ facing, flash }) }));
      return null;
    },
  };
  return camera;
}

/** What outlives the app on a phone. `boot` gives the services for one run of the app. */
export async function createPhone() {
  const storage = createDisk();
  const phone = {
    storage,
    database: await createDatabase(),
    vault: new Map(),
    link: null,
    camera: createCamera(storage),
    gallery: { permission: createPermission(), pick: jest.fn(async () => []) },
    pictures: createPictures(storage),
    device: {
      newId: randomUUID,
      hapticTick: jest.fn(),
      setKeepAwake: jest.fn(),
      openSettings: jest.fn(),
    },
    wifiAddress: '127.0.0.2',
    addressesToSearch: [],
    /** The confirmation that is on the screen, if any. */
    question: null,

    boot() {
      phone.link = createLink();
      const { camera, gallery, pictures, device } = phone;
      return {
        ...playersOverHttp(phone.link),
        openDatabase: () => phone.database,
        secrets: secretsIn(phone.vault),
        files: storage.files,
        camera,
        gallery,
        pictures,
        device,
        dialogs: {
          confirm: (question) =>
            new Promise((answer) => (phone.question = { ...question, answer })),
        },
        network: {
          wifiAddress: async () => phone.wifiAddress,
          addressesToSearch: async () => phone.addressesToSearch,
        },
      };
    },

    /** Saves a player as an earlier run of the app would have. */
    async savePlayer(name, { host, port }, password = 'pi') {
      prepareDatabase(phone.database);
      const players = createPlayers(
        { secrets: secretsIn(phone.vault), device: phone.device },
        phone.database,
      );
      return players.add({ name, host, port, username: 'pi', password });
    },
  };
  return phone;
}
