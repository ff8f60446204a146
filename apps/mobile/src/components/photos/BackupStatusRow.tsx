import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { formatPhotoCount } from '../../i18n/photoText';
import {
  selectBackedUpCount,
  selectHasDeleteJobs,
  selectIsDiaryLoaded,
  selectPhotoCount,
  selectStatusCounts,
} from '../../store/photos/photoSelectors';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { STATUS_APPEARANCE } from './statusAppearance';

export function BackupStatusRow(): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsDiaryLoaded);
  const photoCount = useAppSelector(selectPhotoCount);
  const backedUpCount = useAppSelector(selectBackedUpCount);
  const hasFailures = useAppSelector((state) => selectStatusCounts(state).failed > 0);
  const hasDeleteJobs = useAppSelector(selectHasDeleteJobs);

  const getSummary = (): { title: string; icon: IconName; tone: Tone } => {
    if (!isLoaded) {
      return { title: t('photos.backup.unreadable'), ...STATUS_APPEARANCE.failed };
    }
    if (photoCount === 0) {
      return { title: t('photos.backup.empty'), icon: 'cloud-outline', tone: 'accent' };
    }
    if (backedUpCount === photoCount) {
      return { title: t('photos.backup.complete'), ...STATUS_APPEARANCE.uploaded };
    }
    return {
      title: t('photos.backup.partial', { backedUpCount, photos: formatPhotoCount(photoCount) }),
      ...STATUS_APPEARANCE[hasFailures ? 'failed' : 'pending'],
    };
  };

  const { title, icon, tone } = getSummary();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={t(hasDeleteJobs ? 'photos.backup.deleting' : 'photos.backup.privacy')}
    />
  );
}
