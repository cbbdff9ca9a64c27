import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import type { Services } from '@/services/services';

const UNIFORM_TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'text/csv': 'public.comma-separated-values-text',
};

export const shareFile: Services['shareFile'] = (uri, mimeType) =>
  shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });

export const pickDocument: Services['pickDocument'] = async (mimeTypes) => {
  const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, size: asset.size ?? null } : null;
};
