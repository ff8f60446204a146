import { type Scale, toScaleParts } from './measurements';

/** The typed text of a weight or height. `major` holds stones or feet, and is otherwise empty. */
export interface MeasurementInput {
  major: string;
  value: string;
}

/** `invalidParts`: a fractional major unit, or a remainder of a whole major unit or more. */
export type MeasurementError = 'outOfRange' | 'invalidParts';

export type MeasurementResult =
  { metricValue: number | null; error: null } | { metricValue: null; error: MeasurementError };

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** Blank input gives a null `metricValue` and no error. */
export function parseMeasurement(input: MeasurementInput, scale: Scale): MeasurementResult {
  const majorText = scale.major ? input.major.trim() : '';
  const valueText = input.value.trim();
  if (majorText === '' && valueText === '') {
    return { metricValue: null, error: null };
  }
  const major = parseDecimal(majorText || '0');
  const value = parseDecimal(valueText || '0');
  if (major === null || value === null) {
    return { metricValue: null, error: 'outOfRange' };
  }
  if (scale.major && (!Number.isInteger(major) || value >= scale.major.size)) {
    return { metricValue: null, error: 'invalidParts' };
  }
  const metricValue = (major * (scale.major?.size ?? 0) + value) * scale.metricFactor;
  return metricValue >= scale.minimum && metricValue <= scale.maximum
    ? { metricValue, error: null }
    : { metricValue: null, error: 'outOfRange' };
}

export function toMeasurementInput(metricValue: number | null, scale: Scale): MeasurementInput {
  if (metricValue === null) {
    return { major: '', value: '' };
  }
  const { major, value } = toScaleParts(metricValue, scale);
  return { major: scale.major ? String(major) : '', value: String(value) };
}

function parseDecimal(text: string): number | null {
  const normalizedText = text.replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
