import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline, selectStatusCounts } from '../../store/photos/photoSelectors';
import type { Tone } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { InlineNotice } from '../ui/InlineNotice';
import { SheetMessage } from '../ui/SheetMessage';
import { RestoreProgress } from './RestoreProgress';

const PHASE_APPEARANCE = {
  progress: { icon: 'cloud-download-outline', tone: 'accent' },
  incomplete: { icon: 'cloud-alert-outline', tone: 'warning' },
  done: { icon: 'cloud-check-outline', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export function RestoreStatus(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const { downloading, failed } = useAppSelector(selectStatusCounts);
  const finalPhase = failed > 0 ? 'incomplete' : 'done';
  const phase = downloading > 0 ? 'progress' : finalPhase;
  return (
    <>
      <SheetMessage
        {...PHASE_APPEARANCE[phase]}
        title={t(`photos.restore.${phase}Title`)}
        message={t(`photos.restore.${phase}Body`)}
      />
      <Card>
        <RestoreProgress />
      </Card>
      {phase === 'progress' && !isOnline && (
        <InlineNotice tone="warning" icon="cloud-off-outline" message={t('photos.diary.offline')} />
      )}
      <ActionButton
        label={t('photos.restore.openDiary')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Photos' }, { pop: true })}
      />
    </>
  );
}
