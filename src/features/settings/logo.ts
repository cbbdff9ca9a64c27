import { SaveFormat } from 'expo-image-manipulator';

import type { Database } from '@/db/database';
import { isLogoInUse } from '@/db/repositories/reports';
import type { Services } from '@/services/services';
import { STORAGE_DIRECTORIES } from '@/services/storage-directories';
import { storeImage } from '@/services/store-image';
import { updateSettings, useSettings } from '@/store/settings';

export const MAX_LOGO_MEGABYTES = 20;
const LOGO_MIME_TYPES = ['image/png', 'image/jpeg'];
const LOGO_ENCODING = { maxLongEdge: 600, format: SaveFormat.PNG };

export class LogoTooLargeError extends Error {
  constructor(size: number) {
    super(`Logo size ${size} bytes exceeds ${MAX_LOGO_MEGABYTES} MB`);
    this.name = 'LogoTooLargeError';
  }
}

/** The previous file is kept while a saved report refers to it. */
export async function setLogo(
  database: Database,
  { files, keyValueStorage }: Services,
  logoUri: string | null,
): Promise<void> {
  const previousUri = useSettings.getState().logoUri;
  try {
    await updateSettings(keyValueStorage, { logoUri });
  } catch (error) {
    if (logoUri !== null) files.deletePath(logoUri);
    throw error;
  }
  if (previousUri !== null && !isLogoInUse(database, previousUri)) files.deletePath(previousUri);
}

export async function pickLogo(database: Database, services: Services): Promise<void> {
  const document = await services.pickDocument(LOGO_MIME_TYPES);
  if (document === null) return;
  if (document.size !== null && document.size > MAX_LOGO_MEGABYTES * 1024 * 1024) {
    throw new LogoTooLargeError(document.size);
  }
  const logoUri = `${STORAGE_DIRECTORIES.logos}/${services.createId()}.png`;
  await storeImage(services.files, document.uri, logoUri, LOGO_ENCODING);
  await setLogo(database, services, logoUri);
}
