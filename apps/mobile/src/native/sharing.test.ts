import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares a JPEG, and does not treat cancelling as an error', async () => {
  await sharing.shareJpeg('file:///caches/photo.jpg');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/photo.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

it('shares text, and does not treat cancelling as an error', async () => {
  await sharing.shareText('7K4M');

  expect(Share.open).toHaveBeenLastCalledWith({ message: '7K4M', failOnCancel: false });
});
