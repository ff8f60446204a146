import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { CalendarDate } from '../../../domain/calendarDate';
import {
  type MeasurementInput,
  parseMeasurement,
  toMeasurementInput,
} from '../../../domain/measurementInput';
import { getPregnancyStartDate, type Pregnancy } from '../../../domain/pregnancy';
import { stepWeight, validateWeightDate, type WeightEntry } from '../../../domain/weightEntry';
import { useAppSelector } from '../../../hooks/useStore';
import { useWeightScale } from '../../../hooks/useWeightScale';
import { formatDate } from '../../../i18n/dateText';
import { formatMeasurement, formatMeasurementError } from '../../../i18n/measurementText';
import { selectCurrentDate } from '../../../store/currentDateSlice';
import { selectWeightPoints } from '../../../store/track/historySelectors';

interface WeightFormState {
  input: MeasurementInput;
  date: CalendarDate;
  weightError: string | null;
  dateError: string | null;
  /** Another entry on `date`, which saving would replace. */
  conflictingEntry: WeightEntry | undefined;
  setInput(input: MeasurementInput): void;
  setDate(date: CalendarDate): void;
  stepInput(direction: 1 | -1): void;
  /** Returns the entry to save, or null after showing the errors. */
  validateEntry(): WeightEntry | null;
}

/** Where − and + start when the field holds no valid weight and none has been saved. */
const DEFAULT_STEP_START_KG = 65;

/** `editedEntry` is null for a new entry, which starts at the last known weight. */
export function useWeightForm(
  pregnancy: Pregnancy,
  editedEntry: WeightEntry | null,
): WeightFormState {
  const { t } = useTranslation();
  const scale = useWeightScale();
  const currentDate = useAppSelector(selectCurrentDate);
  const points = useAppSelector(selectWeightPoints);
  const initialKg = (editedEntry ?? points[0])?.weightKg ?? pregnancy.prePregnancyWeightKg;
  const [changedInput, setInput] = useState<MeasurementInput | null>(null);
  const [date, setDate] = useState(editedEntry?.date ?? currentDate);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const input = changedInput ?? toMeasurementInput(initialKg, scale);
  const { metricValue, error } = parseMeasurement(input, scale);
  // An untouched field keeps the stored value, which its text may only approximate.
  const weightKg = changedInput ? metricValue : initialKg;
  const dateErrorCode =
    date === editedEntry?.date ? null : validateWeightDate(date, pregnancy, currentDate);
  const startDate = formatDate(getPregnancyStartDate(pregnancy), 'long');

  return {
    input,
    date,
    weightError:
      isSubmitted && weightKg === null
        ? formatMeasurementError(error ?? 'outOfRange', scale)
        : null,
    dateError: dateErrorCode && t(`track.weight.dateErrors.${dateErrorCode}`, { startDate }),
    conflictingEntry: points.find((point) => point.date === date && point.id !== editedEntry?.id),
    setInput,
    setDate,
    stepInput(direction) {
      const startKg = weightKg ?? initialKg ?? DEFAULT_STEP_START_KG;
      const steppedKg = stepWeight(startKg, direction, scale);
      setInput(toMeasurementInput(steppedKg, scale));
      AccessibilityInfo.announceForAccessibility(formatMeasurement(steppedKg, scale));
    },
    validateEntry() {
      setIsSubmitted(true);
      return weightKg === null || dateErrorCode
        ? null
        : { id: editedEntry?.id ?? nanoid(), date, weightKg };
    },
  };
}
