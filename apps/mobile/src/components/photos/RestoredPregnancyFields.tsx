import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canBeActive, type RestoredPregnancy } from '../../domain/restoredPregnancy';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { AppText } from '../ui/AppText';
import { DateField } from '../ui/DateField';
import { FormField } from '../ui/FormField';
import { SegmentedControl } from '../ui/SegmentedControl';

interface RestoredPregnancyFieldsProps {
  value: RestoredPregnancy | null;
  error: string | null;
  onChange(value: RestoredPregnancy): void;
}

export function RestoredPregnancyFields({
  value,
  error,
  onChange,
}: RestoredPregnancyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectCurrentDate);
  return (
    <>
      <DateField
        label={t('photos.restore.dueDate')}
        value={value?.dueDate ?? null}
        error={error}
        onChange={(dueDate) => onChange({ dueDate, status: dueDate < today ? 'ended' : 'active' })}
      />
      {value && canBeActive(value.dueDate, today) ? (
        <FormField label={t('photos.restore.statusLabel')}>
          <SegmentedControl
            label={t('photos.restore.statusLabel')}
            options={[
              { value: 'active', label: t('photos.restore.statusActive') },
              { value: 'ended', label: t('photos.restore.statusEnded') },
            ]}
            value={value.status}
            onChange={(status) => onChange({ ...value, status })}
          />
        </FormField>
      ) : (
        <AppText variant="caption">{t('photos.restore.dueDateHint')}</AppText>
      )}
    </>
  );
}
