import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import type { PhotoSource } from '../../services/photoServices';
import { selectGestation } from '../../store/pregnanciesSlice';
import { IconTile } from '../ui/IconTile';
import { BumpPrints } from './BumpPrints';
import { DiaryMessage } from './DiaryMessage';
import { SourceButtons } from './SourceButtons';

/** Shows a bump only while the pregnancy is active. */
export function EmptyDiary({ onPick }: { onPick(source: PhotoSource): void }): ReactElement {
  const { t } = useTranslation();
  const isPregnant = useAppSelector((state) => selectGestation(state) !== null);
  const content = isPregnant
    ? {
        subtitle: t('photos.diary.emptySubtitle'),
        picture: <BumpPrints />,
        title: t('photos.empty.title'),
        message: t('photos.empty.body'),
      }
    : {
        picture: <IconTile icon="image-multiple-outline" size={120} shape="circle" />,
        title: t('photos.empty.neutralTitle'),
        message: t('photos.empty.neutralBody'),
      };
  return (
    <DiaryMessage {...content}>
      <SourceButtons onPick={onPick} />
    </DiaryMessage>
  );
}
