import { v4 as createUuid } from 'uuid';

import butterflyImage from '../../src/assets/images/topics/butterfly.webp';
import socksImage from '../../src/assets/images/topics/socks.webp';
import tulipImage from '../../src/assets/images/topics/tulip.webp';
import { getWeekImages } from '../../src/content/weeks';
import { addCalendarDays, toCalendarDate } from '../../src/domain/calendarDate';
import { createDeviceIdentity } from '../../src/domain/deviceIdentity';
import { getGestation } from '../../src/domain/gestation';
import { createPendingPhoto } from '../../src/domain/photo';
import type { Pregnancy } from '../../src/domain/pregnancy';
import type { AppServices } from '../../src/services/appServices';
import type { StoredState } from '../../src/store/persistence/collections';
import { EMPTY_PHOTO_DIARY } from '../../src/store/photos/photoDiaryState';
import { drawDemoPhoto } from './drawDemoPhoto';

/** Oldest first. Without `objectImage` the photo shows the bump of its week. */
const DEMO_PHOTOS = [
  { daysAgo: 63, wallColor: '#FFE3EA', caption: 'Told the family today' },
  { daysAgo: 20, wallColor: '#DDF3E8', caption: null },
  { daysAgo: 19, wallColor: '#DFE3FA', caption: 'Flowers from work', objectImage: tulipImage },
  { daysAgo: 18, wallColor: '#FFEFC9', caption: 'The jeans no longer close' },
  { daysAgo: 9, wallColor: '#FFE0E2', caption: 'The first tiny socks', objectImage: socksImage },
  { daysAgo: 7, wallColor: '#F1EBFF', caption: 'Felt the first real kick this morning!' },
  { daysAgo: 6, wallColor: '#FFEFC9', caption: null, objectImage: butterflyImage },
  { daysAgo: 1, wallColor: '#DDF3E8', caption: 'For the windowsill', objectImage: tulipImage },
  { daysAgo: 0, wallColor: '#FFE2CF', caption: 'Looking rounder every day' },
];

/** The photos start as pending under a new identity, and upload if the server is running. */
export async function createPhotoHistory(
  pregnancy: Pregnancy,
  { photoFiles }: AppServices,
): Promise<Partial<StoredState>> {
  await photoFiles.removeAll();
  const photos = await Promise.all(
    DEMO_PHOTOS.map(async ({ daysAgo, wallColor, caption, objectImage }) => {
      const takenAt = addCalendarDays(toCalendarDate(Date.now()), -daysAgo);
      const { week } = getGestation(pregnancy.dueDate, takenAt);
      const jpeg = await drawDemoPhoto({
        imageUrl: String(objectImage ?? getWeekImages(week).body),
        kind: objectImage ? 'object' : 'portrait',
        wallColor,
      });
      const id = createUuid();
      await photoFiles.saveCopy(id, URL.createObjectURL(jpeg));
      return createPendingPhoto({ id, caption, takenAt, sizeBytes: jpeg.size });
    }),
  );
  const identity = createDeviceIdentity();
  return {
    photoDiary: { ...EMPTY_PHOTO_DIARY, identity, isRecoveryCodeAcknowledged: true, photos },
  };
}
