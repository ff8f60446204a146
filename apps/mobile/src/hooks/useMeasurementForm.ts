import { useState } from 'react';

import {
  convertMeasurementInput,
  type MeasurementError,
  type MeasurementInput,
  type MeasurementResult,
  parseMeasurement,
  toMeasurementInput,
} from '../domain/measurementInput';
import { getScale, type Quantity, type Scale, type UnitSystem } from '../domain/measurements';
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
  /** Rewrites the input for a change of the unit preference to `unitSystem`. */
  convertInput(unitSystem: UnitSystem): void;
}

/** The state of one optional weight or height field. */
export function useMeasurementForm(
  quantity: Quantity,
  initialMetricValue: number | null,
): MeasurementForm {
  const scale = getScale(quantity, useAppSelector(selectUnitSystem));
  const [input, setInput] = useState(() => toMeasurementInput(initialMetricValue, scale));
  const [error, setError] = useState<MeasurementError | null>(null);

  const changeInput = (newInput: MeasurementInput): void => {
    setInput(newInput);
    setError(null);
  };

  return {
    fieldProps: { scale, input, onChange: changeInput, error },
    validate() {
      const result = parseMeasurement(input, scale);
      setError(result.error);
      return result;
    },
    convertInput: (unitSystem) =>
      changeInput(convertMeasurementInput(input, scale, getScale(quantity, unitSystem))),
  };
}
