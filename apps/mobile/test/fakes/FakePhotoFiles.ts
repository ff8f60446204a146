import type { PhotoFiles } from '../../src/services/photoServices';

export class FakePhotoFiles implements PhotoFiles {
  /** Only the URIs depend on it, as when iOS moves the app's container. */
  directory = '/documents/photos';
  /** File contents by photo id. */
  photos = new Map<string, string>();
  /** The contents of picked, downloading and shared files, by URI. */
  temporaryFiles = new Map<string, string>();
  isFailing = false;

  readFile(uri: string) {
    const content =
      this.temporaryFiles.get(uri) ?? [...this.photos].find(([id]) => this.getUri(id) === uri)?.[1];
    if (content === undefined) {
      throw new Error(`No file exists at ${uri}.`);
    }
    return content;
  }

  getUri(photoId: string) {
    return `file://${this.directory}/${photoId}.jpg`;
  }

  async listIds() {
    return [...this.photos.keys()];
  }

  async exists(photoId: string) {
    return this.photos.has(photoId);
  }

  async readMetadata(photoId: string) {
    return { sizeBytes: this.readFile(this.getUri(photoId)).length, modifiedAtMs: Date.now() };
  }

  async saveCopy(photoId: string, sourceUri: string) {
    this.throwIfFailing();
    this.photos.set(photoId, this.readFile(sourceUri));
  }

  async saveDownload(photoId: string, sizeBytes: number, download: (uri: string) => Promise<void>) {
    const uri = `file:///downloads/${photoId}`;
    try {
      await download(uri);
      if (this.readFile(uri).length !== sizeBytes) {
        throw new Error(`The download of photo ${photoId} does not have ${sizeBytes} bytes.`);
      }
      await this.saveCopy(photoId, uri);
    } finally {
      this.temporaryFiles.delete(uri);
    }
  }

  async copyForSharing(photoId: string) {
    const uri = 'file:///cache/photo.jpg';
    this.temporaryFiles.set(uri, this.readFile(this.getUri(photoId)));
    return uri;
  }

  async remove(photoId: string) {
    this.throwIfFailing();
    this.photos.delete(photoId);
  }

  async removeAll() {
    this.throwIfFailing();
    this.photos.clear();
    this.temporaryFiles.clear();
  }

  private throwIfFailing() {
    if (this.isFailing) {
      throw new Error('The file system operation failed.');
    }
  }
}
