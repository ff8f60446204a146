import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getScale, QUANTITIES, type Quantity } from '../../domain/measurements';
import { MEASUREMENT_FIELDS, type Pregnancy } from '../../domain/pregnancy';
import { DATE_FIELDS, DATE_KINDS, type DateKind } from '../../domain/pregnancyDates';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../i18n/dateText';
import { formatMeasurement } from '../../i18n/measurementText';
import { selectUnitSystem } from '../../store/preferencesSlice';
import { GroupedList } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { MeasurementSheet } from './MeasurementSheet';
import { PregnancyDateSheet } from './PregnancyDateSheet';

interface PregnancyDetailsProps {
  title: string;
  pregnancy: Pregnancy;
}

/** The dates, starting weight and height. They can be edited while the pregnancy is active. */
export function PregnancyDetails({ title, pregnancy }: PregnancyDetailsProps): ReactElement {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const [editedDate, setEditedDate] = useState<DateKind | null>(null);
  const [editedQuantity, setEditedQuantity] = useState<Quantity | null>(null);
  const isEditable = pregnancy.pregnancyStatus === 'active';

  return (
    <>
      <GroupedList title={title}>
        {DATE_KINDS.map((kind) => {
          const date = pregnancy[DATE_FIELDS[kind]];
          return (
            <ListRow
              key={kind}
              title={t(`common.dateKinds.${kind}`)}
              value={date === null ? t('settings.notSet') : formatDate(date, 'short')}
              onPress={isEditable ? () => setEditedDate(kind) : undefined}
            />
          );
        })}
        {QUANTITIES.map((quantity) => {
          const value = pregnancy[MEASUREMENT_FIELDS[quantity]];
          const scale = getScale(quantity, unitSystem);
          return (
            <ListRow
              key={quantity}
              title={t(`settings.measurements.${quantity}`)}
              value={value === null ? t('settings.notSet') : formatMeasurement(value, scale)}
              onPress={isEditable ? () => setEditedQuantity(quantity) : undefined}
            />
          );
        })}
      </GroupedList>
      {editedDate && (
        <PregnancyDateSheet
          kind={editedDate}
          savedDates={pregnancy}
          onClose={() => setEditedDate(null)}
        />
      )}
      {editedQuantity && (
        <MeasurementSheet
          quantity={editedQuantity}
          pregnancy={pregnancy}
          onClose={() => setEditedQuantity(null)}
        />
      )}
    </>
  );
}
