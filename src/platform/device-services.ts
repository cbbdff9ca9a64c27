import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import type { Services } from '@/services/services';

import { openDatabase } from './device-database';
import { DeviceDatePicker } from './device-date-picker';
import { pickDocument, shareFile } from './device-documents';
import { deviceFileStorage } from './device-file-storage';
import { DevicePdfViewer } from './device-pdf-viewer';
import { printPdf, renderPdf } from './device-printing';
import { createDeviceScaleLink } from './scale-link/device-scale-link';

export const deviceServices: Services = {
  openDatabase,
  keyValueStorage: AsyncStorage,
  files: deviceFileStorage,
  scaleLink: createDeviceScaleLink(),
  createId: randomUUID,
  renderPdf,
  printPdf,
  shareFile,
  pickDocument,
  openSystemSettings: openSettings,
  PdfViewer: DevicePdfViewer,
  DatePicker: DeviceDatePicker,
};
