import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
} from '@dr.pogodin/react-native-fs';

import type { PhotoFiles } from '../services/photoServices';
import { removePath } from './removePath';

const EXTENSION = '.jpg';
/** Android's backup rules exclude this directory by name. */
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
/** On Android, other apps can be given only files in the cache directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared-photo`;

function getPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}${EXTENSION}`;
}

function getTemporaryPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.partial`;
}

/** Lets `write` fill a temporary file and then renames it, so that a photo's file is always whole. */
async function writeAtomically(
  photoId: string,
  write: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = getTemporaryPath(photoId);
  await mkdir(PHOTO_DIRECTORY);
  try {
    await write(temporaryPath);
    // iOS does not move a file onto an existing one.
    await removePath(getPath(photoId));
    await moveFile(temporaryPath, getPath(photoId));
  } finally {
    await removePath(temporaryPath);
  }
}

export const photoFiles: PhotoFiles = {
  getUri: (photoId) => `file://${getPath(photoId)}`,

  async listIds() {
    const fileNames = (await exists(PHOTO_DIRECTORY)) ? await readdir(PHOTO_DIRECTORY) : [];
    return fileNames
      .filter((fileName) => fileName.endsWith(EXTENSION))
      .map((fileName) => fileName.slice(0, -EXTENSION.length));
  },

  exists: (photoId) => exists(getPath(photoId)),

  async readMetadata(photoId) {
    const { size, mtime } = await stat(getPath(photoId));
    return { sizeBytes: size, modifiedAtMs: mtime.getTime() };
  },

  saveCopy: (photoId, sourceUri) => writeAtomically(photoId, (path) => copyFile(sourceUri, path)),

  saveDownload: (photoId, sizeBytes, download) =>
    writeAtomically(photoId, async (path) => {
      await download(`file://${path}`);
      const { size } = await stat(path);
      if (size !== sizeBytes) {
        throw new Error(`The download of photo ${photoId} has ${size} of ${sizeBytes} bytes.`);
      }
    }),

  async copyForSharing(photoId) {
    const path = `${SHARE_DIRECTORY}/photo${EXTENSION}`;
    await removePath(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    await copyFile(getPath(photoId), path);
    return `file://${path}`;
  },

  async remove(photoId) {
    await removePath(SHARE_DIRECTORY);
    await removePath(getTemporaryPath(photoId));
    await removePath(getPath(photoId));
  },

  async removeAll() {
    await removePath(SHARE_DIRECTORY);
    await removePath(PHOTO_DIRECTORY);
  },
};
