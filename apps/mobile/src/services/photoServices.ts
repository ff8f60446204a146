import type { CalendarDate } from '../domain/calendarDate';
import type { PhotoStore } from './photoStore';

/** The diary's JPEG files on this device, by photo id. */
export interface PhotoFiles {
  getUri(photoId: string): string;
  listIds(): Promise<string[]>;
  exists(photoId: string): Promise<boolean>;
  readMetadata(photoId: string): Promise<{ sizeBytes: number; modifiedAtMs: number }>;
  saveCopy(photoId: string, sourceUri: string): Promise<void>;
  /** Runs `download` on a temporary file, and keeps that file only if it has `sizeBytes` bytes. */
  saveDownload(
    photoId: string,
    sizeBytes: number,
    download: (temporaryUri: string) => Promise<void>,
  ): Promise<void>;
  /** Resolves to the URI of a copy that other apps can read. */
  copyForSharing(photoId: string): Promise<string>;
  /** Resolves also when the file is absent. */
  remove(photoId: string): Promise<void>;
  /** Removes shared copies and temporary files too. */
  removeAll(): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

/** A temporary JPEG without location data. */
export interface PickedPhoto {
  uri: string;
  sizeBytes: number;
  /** Null when the image does not record it. */
  takenAt: CalendarDate | null;
}

export type PickError = 'cameraDenied' | 'libraryDenied' | 'cameraUnavailable' | 'unreadable';

export type PickResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' }
  | { status: 'failed'; error: PickError };

export interface PhotoPicker {
  pick(source: PhotoSource): Promise<PickResult>;
  /** Removes every file that picking has produced. */
  removeTemporaryFiles(): Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** The system's share sheet. Both functions resolve when the user cancels. */
export interface Sharing {
  shareJpeg(uri: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface PhotoServices {
  photoStore: PhotoStore;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  network: NetworkStatus;
  sharing: Sharing;
  clipboard: Clipboard;
}
