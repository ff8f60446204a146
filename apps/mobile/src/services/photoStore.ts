import type { CalendarDate } from '../domain/calendarDate';
import type { DeviceIdentity } from '../domain/deviceIdentity';
import type { FailureReason } from '../domain/photo';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Only `unavailable` is transient: a transport error, a timeout or a 5xx status. */
export type PhotoStoreErrorReason = Exclude<FailureReason, 'fileMissing' | 'downloadFailed'>;

export class PhotoStoreError extends Error {
  constructor(readonly reason: PhotoStoreErrorReason) {
    super(`The photo server request failed with reason "${reason}".`);
  }
}

/** Any error that is not an answer from the server is transient. */
export function getErrorReason(error: unknown): PhotoStoreErrorReason {
  return error instanceof PhotoStoreError ? error.reason : 'unavailable';
}

export interface PhotoUpload {
  photoId: string;
  fileUri: string;
  caption: string | null;
  takenAt: CalendarDate;
}

export interface PhotoDownload {
  remoteId: string;
  fileUri: string;
  /** Called repeatedly while bytes arrive. */
  onProgress(): void;
}

export interface RemotePhoto {
  remoteId: string;
  caption: string | null;
  takenAt: CalendarDate | null;
  sizeBytes: number;
}

/** The cloud copy of the diary. Every write is idempotent. An error status is a `PhotoStoreError`. */
export interface PhotoStore {
  /** Resolves to the photo's `remoteId`, which equals `photoId`. */
  upload(identity: DeviceIdentity, photo: PhotoUpload, signal: AbortSignal): Promise<string>;
  remove(identity: DeviceIdentity, remoteId: string, signal: AbortSignal): Promise<void>;
  removeAll(identity: DeviceIdentity, signal: AbortSignal): Promise<void>;
  findInstallId(recoveryCode: string, signal: AbortSignal): Promise<string>;
  list(identity: DeviceIdentity, signal: AbortSignal): Promise<RemotePhoto[]>;
  download(identity: DeviceIdentity, photo: PhotoDownload, signal: AbortSignal): Promise<void>;
}
