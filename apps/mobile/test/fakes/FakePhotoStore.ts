import type { DeviceIdentity } from '../../src/domain/deviceIdentity';
import {
  type PhotoDownload,
  type PhotoStore,
  PhotoStoreError,
  type PhotoStoreErrorReason,
  type PhotoUpload,
} from '../../src/services/photoStore';
import type { FakePhotoFiles } from './FakePhotoFiles';

interface CloudPhoto {
  content: string;
  caption: string | null;
  takenAt: string | null;
}

interface Install {
  recoveryCode: string;
  isDeleted: boolean;
  photos: Map<string, CloudPhoto>;
  deletedPhotoIds: Set<string>;
}

/** The photo server in memory, with its token binding and tombstones. */
export class FakePhotoStore implements PhotoStore {
  installs = new Map<string, Install>();
  /** The method name of every request, in order. */
  requests: (keyof PhotoStore)[] = [];
  /** Every request is refused with this reason. */
  failureReason: PhotoStoreErrorReason | null = null;
  /** A request takes effect after this delay, even if the client has aborted it by then. */
  delayMs = 0;
  /** Requests take effect, and their responses never arrive. */
  isLosingResponses = false;
  /** The delay before each chunk of a download's body. */
  chunkDelaysMs: number[] = [];

  constructor(private files: FakePhotoFiles) {}

  getPhotoIds({ installId }: DeviceIdentity) {
    return [...(this.installs.get(installId)?.photos.keys() ?? [])];
  }

  /** Returns the install of `identity`, which a first write creates. */
  bindInstall({ installId, recoveryCode }: DeviceIdentity) {
    const install = this.installs.get(installId) ?? {
      recoveryCode,
      isDeleted: false,
      photos: new Map<string, CloudPhoto>(),
      deletedPhotoIds: new Set<string>(),
    };
    this.installs.set(installId, install);
    return install;
  }

  async upload(identity: DeviceIdentity, { photoId, fileUri, caption, takenAt }: PhotoUpload) {
    const content = this.files.readFile(fileUri);
    return this.handleRequest('upload', () => {
      this.bindInstall(identity);
      const { photos, deletedPhotoIds } = this.getLiveInstall(identity);
      if (deletedPhotoIds.has(photoId)) {
        throw new PhotoStoreError('photoDeleted');
      }
      photos.set(photoId, photos.get(photoId) ?? { content, caption, takenAt });
      return photoId;
    });
  }

  remove(identity: DeviceIdentity, remoteId: string) {
    return this.handleRequest('remove', () => {
      const install = this.bindInstall(identity);
      install.photos.delete(remoteId);
      install.deletedPhotoIds.add(remoteId);
    });
  }

  removeAll(identity: DeviceIdentity) {
    return this.handleRequest('removeAll', () => {
      const install = this.bindInstall(identity);
      install.photos.clear();
      install.isDeleted = true;
    });
  }

  findInstallId(recoveryCode: string) {
    return this.handleRequest('findInstallId', () => {
      const [installId = ''] =
        [...this.installs].find(([, install]) => install.recoveryCode === recoveryCode) ?? [];
      this.getLiveInstall({ installId, recoveryCode });
      return installId;
    });
  }

  list(identity: DeviceIdentity) {
    return this.handleRequest('list', () =>
      [...this.getLiveInstall(identity).photos].map(([remoteId, { content, ...details }]) => ({
        remoteId,
        sizeBytes: content.length,
        ...details,
      })),
    );
  }

  async download(
    identity: DeviceIdentity,
    { remoteId, fileUri, onProgress }: PhotoDownload,
    signal: AbortSignal,
  ) {
    const photo = await this.handleRequest('download', () =>
      this.getLiveInstall(identity).photos.get(remoteId),
    );
    if (!photo) {
      throw new PhotoStoreError('refused');
    }
    for (const chunkDelayMs of this.chunkDelaysMs) {
      await new Promise((resolve) => setTimeout(resolve, chunkDelayMs));
      onProgress();
    }
    if (!signal.aborted) {
      this.files.temporaryFiles.set(fileUri, photo.content);
    }
  }

  private getLiveInstall({ installId, recoveryCode }: DeviceIdentity) {
    const install = this.installs.get(installId);
    if (install?.recoveryCode !== recoveryCode) {
      throw new PhotoStoreError('unauthorized');
    }
    if (install.isDeleted) {
      throw new PhotoStoreError('installDeleted');
    }
    return install;
  }

  private async handleRequest<Result>(method: keyof PhotoStore, applyRequest: () => Result) {
    const { delayMs, failureReason, isLosingResponses } = this;
    this.requests.push(method);
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    if (failureReason) {
      throw new PhotoStoreError(failureReason);
    }
    const result = applyRequest();
    return isLosingResponses ? new Promise<never>(() => {}) : result;
  }
}
