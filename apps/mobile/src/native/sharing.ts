import Share from 'react-native-share';

import type { Sharing } from '../services/photoServices';

export const sharing: Sharing = {
  async shareJpeg(uri) {
    await Share.open({ url: uri, type: 'image/jpeg', failOnCancel: false });
  },
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
