import Clipboard from '@react-native-clipboard/clipboard';

import { createHttpPhotoStore } from '../api/createHttpPhotoStore';
import type { PhotoServices } from '../services/photoServices';
import { API_URL } from './apiUrl';
import { appLifecycle } from './appLifecycle';
import { createNetworkStatus } from './createNetworkStatus';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { createFilePart, downloadFile } from './photoTransport';
import { sharing } from './sharing';

export function createNativePhotoServices(): PhotoServices {
  return {
    photoStore: createHttpPhotoStore({ baseUrl: API_URL, createFilePart, downloadFile }),
    photoFiles,
    photoPicker,
    network: createNetworkStatus(appLifecycle),
    sharing,
    clipboard: { setText: (text) => Clipboard.setString(text) },
  };
}
