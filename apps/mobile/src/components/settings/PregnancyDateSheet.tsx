import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DATE_FIELDS,
  type DateKind,
  type PregnancyDates,
  toPregnancyDates,
  validatePregnancyDate,
} from '../../domain/pregnancyDates';
import { useSaveSetting } from '../../hooks/useSaveSetting';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { pregnancyUpdated } from '../../store/pregnanciesSlice';
import { WeekPreviewCard } from '../onboarding/WeekPreviewCard';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { DateField } from '../ui/DateField';
import { SettingSheet } from './SettingSheet';

interface PregnancyDateSheetProps {
  kind: DateKind;
  savedDates: PregnancyDates;
  onClose(): void;
}

export function PregnancyDateSheet({
  kind,
  savedDates,
  onClose,
}: PregnancyDateSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveSetting = useSaveSetting(onClose);
  const currentDate = useAppSelector(selectCurrentDate);
  const savedDate = savedDates[DATE_FIELDS[kind]];
  const [date, setDate] = useState(savedDate);

  // An unchanged date is not validated, because a saved due date may have passed since.
  const isChanged = date !== null && date !== savedDate;
  const error = isChanged ? validatePregnancyDate(kind, date, currentDate) : null;
  const changedDates = isChanged ? toPregnancyDates(kind, date) : null;

  return (
    <SettingSheet title={t(`common.dateKinds.${kind}`)} onClose={onClose}>
      <AppText>{t(`settings.dateHints.${kind}`)}</AppText>
      <DateField
        label={t(`common.dateLabels.${kind}`)}
        value={date}
        onChange={setDate}
        error={error && t(`common.dateErrors.${error}`)}
      />
      <WeekPreviewCard dueDate={error ? null : (changedDates ?? savedDates).dueDate} />
      <ActionButton
        label={t('common.save')}
        isDisabled={error !== null}
        onPress={() => (changedDates ? saveSetting(pregnancyUpdated(changedDates)) : onClose())}
      />
    </SettingSheet>
  );
}
