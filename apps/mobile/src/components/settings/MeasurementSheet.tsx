import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quantity } from '../../domain/measurements';
import { MEASUREMENT_FIELDS, type Pregnancy } from '../../domain/pregnancy';
import { useMeasurementForm } from '../../hooks/useMeasurementForm';
import { useSaveSetting } from '../../hooks/useSaveSetting';
import { pregnancyUpdated } from '../../store/pregnanciesSlice';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { MeasurementField } from '../ui/MeasurementField';
import { SettingSheet } from './SettingSheet';

interface MeasurementSheetProps {
  quantity: Quantity;
  pregnancy: Pregnancy;
  onClose(): void;
}

export function MeasurementSheet(props: MeasurementSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingSheet title={t(`common.measurement.${props.quantity}`)} onClose={props.onClose}>
      <MeasurementSheetForm {...props} />
    </SettingSheet>
  );
}

function MeasurementSheetForm({
  quantity,
  pregnancy,
  onClose,
}: MeasurementSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveSetting = useSaveSetting(onClose);
  const field = MEASUREMENT_FIELDS[quantity];
  const form = useMeasurementForm(quantity, pregnancy[field]);

  const saveMeasurement = (): void => {
    const { metricValue, error } = form.validate();
    if (!error) {
      saveSetting(pregnancyUpdated({ [field]: metricValue }));
    }
  };

  return (
    <>
      <AppText>{t('settings.measurementHint')}</AppText>
      <MeasurementField label={t(`settings.measurements.${quantity}`)} {...form.fieldProps} />
      <ActionButton label={t('common.save')} onPress={saveMeasurement} />
    </>
  );
}
