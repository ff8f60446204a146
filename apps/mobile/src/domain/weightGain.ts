import { clamp } from './clamp';
import { PREGNANCY_LENGTH_DAYS } from './gestation';
import type { Pregnancy } from './pregnancy';

export interface WeightRange {
  minimumKg: number;
  maximumKg: number;
}

/** The guidance for one baby from the US Institute of Medicine (2009). */
export interface GainBand {
  startingWeightKg: number;
  /** The gain by day 280. */
  totalGain: WeightRange;
}

export type BandPosition = 'below' | 'within' | 'above';

/** Gestational day 13+0, where the band's slope changes. */
export const EARLY_GAIN_END_DAY = 91;

const EARLY_GAIN: WeightRange = { minimumKg: 0.5, maximumKg: 2 };
/** Half of the displayed precision, so that a weight shown on the band's edge is within it. */
const TOLERANCE_KG = 0.05;

/** Returns null when the height or the pre-pregnancy weight is missing. */
export function getGainBand({
  prePregnancyWeightKg,
  heightCm,
}: Pick<Pregnancy, 'prePregnancyWeightKg' | 'heightCm'>): GainBand | null {
  if (prePregnancyWeightKg === null || heightCm === null) {
    return null;
  }
  const bmi = (prePregnancyWeightKg * 100 ** 2) / heightCm ** 2;
  return { startingWeightKg: prePregnancyWeightKg, totalGain: getTotalGain(bmi) };
}

/** Returns the body weights at the edges of `band` on `gestationalDay`. */
export function getBandRange(band: GainBand, gestationalDay: number): WeightRange {
  const earlyProgress = clamp(gestationalDay / EARLY_GAIN_END_DAY, 0, 1);
  const laterProgress = clamp(
    (gestationalDay - EARLY_GAIN_END_DAY) / (PREGNANCY_LENGTH_DAYS - EARLY_GAIN_END_DAY),
    0,
    1,
  );
  const getEdgeKg = (edge: keyof WeightRange): number =>
    band.startingWeightKg +
    EARLY_GAIN[edge] * earlyProgress +
    (band.totalGain[edge] - EARLY_GAIN[edge]) * laterProgress;
  return { minimumKg: getEdgeKg('minimumKg'), maximumKg: getEdgeKg('maximumKg') };
}

export function getBandPosition(
  band: GainBand,
  { gestationalDays, weightKg }: { gestationalDays: number; weightKg: number },
): BandPosition {
  const { minimumKg, maximumKg } = getBandRange(band, gestationalDays);
  if (weightKg < minimumKg - TOLERANCE_KG) {
    return 'below';
  }
  return weightKg > maximumKg + TOLERANCE_KG ? 'above' : 'within';
}

function getTotalGain(bmi: number): WeightRange {
  if (bmi < 18.5) {
    return { minimumKg: 12.5, maximumKg: 18 };
  }
  if (bmi < 25) {
    return { minimumKg: 11.5, maximumKg: 16 };
  }
  return bmi < 30 ? { minimumKg: 7, maximumKg: 11.5 } : { minimumKg: 5, maximumKg: 9 };
}
