import { useTranslation } from 'react-i18next';

import type { WeekContent } from '../content/weeks';
import { formatBabyLength, formatBabyWeight } from '../i18n/babySizeText';
import { selectUnitSystem } from '../store/preferencesSlice';
import { useAppSelector } from './useStore';

interface BabyFigure {
  value: string;
  label: string;
}

/** Returns the week's length and weight in the user's units, leaving out those it lacks. */
export function useBabyFigures(content: WeekContent): BabyFigure[] {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const figures: BabyFigure[] = [];
  if (content.babyLengthCm !== null && content.lengthMeasure !== null) {
    figures.push({
      value: formatBabyLength(content.babyLengthCm, unitSystem),
      label: t(`today.size.${content.lengthMeasure}`),
    });
  }
  if (content.babyWeightG !== null) {
    figures.push({
      value: formatBabyWeight(content.babyWeightG, unitSystem),
      label: t('today.size.weight'),
    });
  }
  return figures;
}
