import type { MeasurementError } from '../domain/measurementInput';
import { getDisplayRange, type Scale, toScaleParts, type Unit } from '../domain/measurements';
import { i18n } from './index';

/** "68.5 kg", "151 lb", "10 st 11 lb" or "5 ft 5 in". */
export function formatMeasurement(metricValue: number, scale: Scale): string {
  const { major, value } = toScaleParts(metricValue, scale);
  const valueText = formatWithUnit(value, scale.unit);
  return scale.major ? `${formatWithUnit(major, scale.major.unit)} ${valueText}` : valueText;
}

export function formatMeasurementError(error: MeasurementError, scale: Scale): string {
  const [minimum, maximum] = getDisplayRange(scale).map((limit) => formatMeasurement(limit, scale));
  if (error === 'invalidParts' && scale.major) {
    return i18n.t('common.measurement.invalidParts', {
      majorUnit: i18n.t(`common.unitNames.${scale.major.unit}`),
      unit: i18n.t(`common.unitNames.${scale.unit}`),
      size: scale.major.size,
      minimum,
      maximum,
    });
  }
  return i18n.t('common.measurement.outOfRange', { minimum, maximum });
}

export function formatWithUnit(value: number, unit: Unit): string {
  return `${value} ${i18n.t(`common.units.${unit}`)}`;
}
