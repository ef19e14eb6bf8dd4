import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { camera } from './src/phone/camera';
import { openDatabase } from './src/phone/database';
import { device } from './src/phone/device';
import { dialogs } from './src/phone/dialogs';
import { files } from './src/phone/files';
import { gallery } from './src/phone/gallery';
import { network } from './src/phone/network';
import { pictures } from './src/phone/pictures';
import { secrets } from './src/phone/secrets';
import { transport } from './src/phone/transport';
import { playersOverHttp } from './src/player/http/players-over-http';
import { Root } from './src/root';
import { type Services } from './src/services';

const services: Services = {
  ...playersOverHttp(transport),
  openDatabase,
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
