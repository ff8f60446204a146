import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeightEntry } from '../../../domain/weightEntry';
import { useServices } from '../../../hooks/useServices';
import { useWarningAnnouncement } from '../../../hooks/useWarningAnnouncement';
import { useWeightScale } from '../../../hooks/useWeightScale';
import { formatDate } from '../../../i18n/dateText';
import { formatMeasurement } from '../../../i18n/measurementText';
import { ActionButton } from '../../ui/ActionButton';
import { SheetMessage } from '../../ui/SheetMessage';

interface ReplaceEntryQuestionProps {
  savedEntry: WeightEntry;
  newEntry: WeightEntry;
  onReplace(): void;
  /** Also called on Android's back press, which would otherwise close the sheet with its input. */
  onCancel(): void;
}

export function ReplaceEntryQuestion({
  savedEntry,
  newEntry,
  onReplace,
  onCancel,
}: ReplaceEntryQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const scale = useWeightScale();
  const handleBackPress = useEffectEvent(onCancel);
  const title = t('track.weight.replaceTitle');
  const message = t('track.weight.replaceMessage', {
    date: formatDate(savedEntry.date, 'dayMonth'),
    oldWeight: formatMeasurement(savedEntry.weightKg, scale),
    newWeight: formatMeasurement(newEntry.weightKg, scale),
  });

  useWarningAnnouncement(`${title} ${message}`);
  useEffect(() => backButton.subscribe(() => handleBackPress()), [backButton]);

  return (
    <>
      <SheetMessage icon="swap-horizontal" tone="warning" title={title} message={message} />
      <ActionButton label={t('track.weight.replace')} onPress={onReplace} />
      <ActionButton label={t('common.cancel')} variant="plain" isCompact onPress={onCancel} />
    </>
  );
}
