import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { playersOverHttp } from '../src/player/http/players-over-http';
import { Root } from '../src/root';
import { type Services } from '../src/services';
import { camera } from './preview/camera';
import { files } from './preview/files';
import { gallery } from './preview/gallery';
import { device, dialogs, network } from './preview/phone';
import { pictures } from './preview/pictures';
import { loadDatabase, secrets } from './preview/storage';
import { transport } from './preview/transport';

void loadDatabase().then((database) => {
  const services: Services = {
    ...playersOverHttp(transport),
    openDatabase: () => database,
    secrets,
    camera,
    gallery,
    pictures,
    files,
    dialogs,
    network,
    device,
  };
  registerRootComponent(() => createElement(Root, { services }));
});
