import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoutineStage } from '../../content/routines';
import { CallButton } from '../help/CallButton';
import { AppText } from '../ui/AppText';
import { BulletList } from '../ui/BulletList';
import { InlineNotice } from '../ui/InlineNotice';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetHeader } from '../ui/SheetHeader';

interface StopSignsSheetProps {
  stage: RoutineStage;
  onClose(): void;
}

export function StopSignsSheet({ stage, onClose }: StopSignsSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('exercise.stopSigns.title');
  return (
    <ModalSheet label={title} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <InlineNotice message={t('exercise.stopSigns.emergency')} tone="critical" icon="ambulance" />
      <AppText variant="subheading">{t(`exercise.stopSigns.${stage}.heading`)}</AppText>
      <BulletList
        items={t(`exercise.stopSigns.${stage}.signs`, { returnObjects: true })}
        markerColor="critical"
      />
      <CallButton />
      {stage === 'afterBirth' && (
        <InlineNotice message={t('exercise.stopSigns.afterBirth.easeOff')} tone="warning" />
      )}
    </ModalSheet>
  );
}
