import { useState } from 'react';

import {
  type MeasurementError,
  type MeasurementInput,
  type MeasurementResult,
  parseMeasurement,
  toMeasurementInput,
} from '../domain/measurementInput';
import { getScale, type Quantity, type Scale } from '../domain/measurements';
import { selectUnitSystem } from '../store/preferencesSlice';
import { useAppSelector } from './useStore';

export interface MeasurementForm {
  /** The props of a `MeasurementField`. */
  fieldProps: {
    scale: Scale;
    input: MeasurementInput;
    onChange(input: MeasurementInput): void;
    error: MeasurementError | null;
  };
  /** Parses the input, and shows its error until the next edit. */
  validate(): MeasurementResult;
  /** Call it as the unit preference changes: valid input converts, and invalid input stays. */
  prepareUnitChange(): void;
}

/** The state of one optional weight or height field. */
export function useMeasurementForm(
  quantity: Quantity,
  initialMetricValue: number | null,
): MeasurementForm {
  const scale = getScale(quantity, useAppSelector(selectUnitSystem));
  /** A metric value is kept exact until it is edited, so that a change of units rounds nothing. */
  const [value, setValue] = useState<MeasurementInput | number | null>(initialMetricValue);
  const [error, setError] = useState<MeasurementError | null>(null);
  const isTyped = value !== null && typeof value !== 'number';
  const result = isTyped ? parseMeasurement(value, scale) : { metricValue: value, error: null };

  const changeValue = (newValue: typeof value): void => {
    setValue(newValue);
    setError(null);
  };

  return {
    fieldProps: {
      scale,
      input: isTyped ? value : toMeasurementInput(value, scale),
      onChange: changeValue,
      error,
    },
    validate() {
      setError(result.error);
      return result;
    },
    prepareUnitChange: () => changeValue(result.metricValue ?? value),
  };
}
