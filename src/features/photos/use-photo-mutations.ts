import type { UseMutationResult } from '@tanstack/react-query';
import { SaveFormat } from 'expo-image-manipulator';

import type { Database } from '@/db/database';
import { updateWeighing } from '@/db/repositories/weighings';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import type { Photo } from '@/domain/weighing';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';
import { STORAGE_DIRECTORIES } from '@/services/storage-directories';
import { storeImage } from '@/services/store-image';

const PHOTO_ENCODING = { maxLongEdge: 1600, format: SaveFormat.JPEG, compress: 0.7 };

/** A full-size capture in the cache directory. */
export interface Picture {
  uri: string;
  takenAt: number;
}

/** The file is written before its row, so that no row ever refers to a missing file. */
export async function addPhoto(
  database: Database,
  { files, createId }: Services,
  weighingId: string,
  { uri, takenAt }: Picture,
): Promise<void> {
  const id = createId();
  const fileUri = `${STORAGE_DIRECTORIES.photos}/${id}.jpg`;
  await storeImage(files, uri, fileUri, PHOTO_ENCODING);
  try {
    updateWeighing(database, weighingId, (weighing) => ({
      ...weighing,
      photos: [...weighing.photos, { id, fileUri, takenAt }],
    }));
  } catch (error) {
    files.deletePath(fileUri);
    throw error;
  }
}

export function useAddPhoto(weighingId: string): UseMutationResult<void, Error, Picture> {
  const services = useServices();
  return useDatabaseMutation(['weighings'], (database, picture: Picture) =>
    addPhoto(database, services, weighingId, picture),
  );
}

export function useRemovePhoto(weighingId: string): UseMutationResult<void, Error, Photo> {
  const { files } = useServices();
  return useDatabaseMutation(['weighings'], (database, photo: Photo) => {
    updateWeighing(database, weighingId, (weighing) => ({
      ...weighing,
      photos: weighing.photos.filter(({ id }) => id !== photo.id),
    }));
    files.deletePath(photo.fileUri);
  });
}
