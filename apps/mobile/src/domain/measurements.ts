export const UNIT_SYSTEMS = ['metric', 'pounds', 'stones'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export const QUANTITIES = ['weight', 'height'] as const;
export type Quantity = (typeof QUANTITIES)[number];
export type Unit = 'kg' | 'lb' | 'st' | 'cm' | 'ft' | 'in';

export const KG_PER_POUND = 0.45359237;
export const CM_PER_INCH = 2.54;

/** How one quantity is written in one unit system. */
export interface Scale {
  unit: Unit;
  /** Kilograms or centimetres in one `unit`. */
  metricFactor: number;
  /** The larger unit of a two-part value, such as stones, and how many `unit` it holds. */
  major: { unit: Unit; size: number } | null;
  /** The accepted range, in kilograms or centimetres. */
  minimum: number;
  maximum: number;
}

const WEIGHT_RANGE = { minimum: 30, maximum: 250 };
const HEIGHT_RANGE = { minimum: 100, maximum: 230 };

const POUNDS: Scale = { unit: 'lb', metricFactor: KG_PER_POUND, major: null, ...WEIGHT_RANGE };
const FEET_AND_INCHES: Scale = {
  unit: 'in',
  metricFactor: CM_PER_INCH,
  major: { unit: 'ft', size: 12 },
  ...HEIGHT_RANGE,
};

const SCALES: Record<Quantity, Record<UnitSystem, Scale>> = {
  weight: {
    metric: { unit: 'kg', metricFactor: 1, major: null, ...WEIGHT_RANGE },
    pounds: POUNDS,
    stones: { ...POUNDS, major: { unit: 'st', size: 14 } },
  },
  height: {
    metric: { unit: 'cm', metricFactor: 1, major: null, ...HEIGHT_RANGE },
    pounds: FEET_AND_INCHES,
    stones: FEET_AND_INCHES,
  },
};

export function getScale(quantity: Quantity, unitSystem: UnitSystem): Scale {
  return SCALES[quantity][unitSystem];
}

/** Splits `metricValue` into whole major units (0 when the scale has none) and the remainder. */
export function toScaleParts(metricValue: number, scale: Scale): { major: number; value: number } {
  const total = roundForDisplay(metricValue / scale.metricFactor);
  if (!scale.major) {
    return { major: 0, value: total };
  }
  return {
    major: Math.floor(total / scale.major.size),
    value: roundForDisplay(total % scale.major.size),
  };
}

/** Returns the accepted range in metric, narrowed to the nearest tenths of `scale.unit`. */
export function getDisplayRange({ minimum, maximum, metricFactor }: Scale): [number, number] {
  const step = metricFactor / 10;
  return [Math.ceil(minimum / step) * step, Math.floor(maximum / step) * step];
}

/** Keeps a value that was typed with two decimals, and rounds a converted value to one. */
function roundForDisplay(value: number): number {
  const twoDecimals = Number(value.toFixed(2));
  return Math.abs(twoDecimals - value) < 1e-9 ? twoDecimals : Number(value.toFixed(1));
}
