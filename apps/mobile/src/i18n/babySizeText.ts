import { CM_PER_INCH, KG_PER_POUND, type UnitSystem } from '../domain/measurements';
import { i18n } from './index';
import { formatWithUnit } from './measurementText';

const OUNCES_PER_POUND = 16;
const GRAMS_PER_OUNCE = (KG_PER_POUND * 1000) / OUNCES_PER_POUND;

/** "26 cm" or "10.2 in". */
export function formatBabyLength(lengthCm: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? formatWithUnit(lengthCm, 'cm')
    : formatWithUnit(Number((lengthCm / CM_PER_INCH).toFixed(1)), 'in');
}

/** "360 g", "1.45 kg", "13 oz" or "3 lb 3 oz". */
export function formatBabyWeight(weightG: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') {
    return weightG < 1000
      ? i18n.t('today.size.grams', { value: weightG })
      : formatWithUnit(weightG / 1000, 'kg');
  }
  const totalOunces = Math.round(weightG / GRAMS_PER_OUNCE);
  const pounds = Math.floor(totalOunces / OUNCES_PER_POUND);
  const ounces = totalOunces % OUNCES_PER_POUND;
  return [
    pounds > 0 && formatWithUnit(pounds, 'lb'),
    ounces > 0 && i18n.t('today.size.ounces', { value: ounces }),
  ]
    .filter(Boolean)
    .join(' ');
}
