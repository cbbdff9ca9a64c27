import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';

import type { ScaleLink } from '@/services/scale-link';

import { TcpScaleLink } from './tcp-scale-link';

export function createDeviceScaleLink(): ScaleLink {
  return new TcpScaleLink(
    (options) => TcpSocket.createConnection(options, () => {}),
    () => new Zeroconf(),
  );
}
