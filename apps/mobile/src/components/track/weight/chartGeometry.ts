import { DAYS_PER_WEEK, PREGNANCY_LENGTH_DAYS } from '../../../domain/gestation';
import type { WeightPoint } from '../../../domain/weightEntry';
import { EARLY_GAIN_END_DAY, type GainBand, getBandRange } from '../../../domain/weightGain';

export interface Position {
  x: number;
  y: number;
}

export interface PlottedPoint extends Position {
  point: WeightPoint;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface ChartInput {
  points: readonly WeightPoint[];
  band: GainBand | null;
  area: PlotArea;
  /** The gestational day at the right edge. */
  lastDay: number;
}

export interface ChartGeometry {
  plottedPoints: PlottedPoint[];
  linePath: string;
  /** Null without a band. */
  bandPaths: { area: string; edges: string } | null;
  minimumKg: number;
  maximumKg: number;
  getX(gestationalDay: number): number;
  getY(weightKg: number): number;
}

/** Keeps day-to-day variation from filling the chart's height. */
const MIN_WEIGHT_SPAN_KG = 6;
const MAX_TICK_COUNT = 6;
const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100];
const LARGEST_TICK_STEP = 200;
const TICK_WEEKS = [1, 10, 20, 30, 40];
const MIN_MARKER_SPACING = 9;

/** `points` is not empty, or `band` is not null. */
export function buildChartGeometry({ points, band, area, lastDay }: ChartInput): ChartGeometry {
  const cornerDays = [0, EARLY_GAIN_END_DAY, PREGNANCY_LENGTH_DAYS].filter((day) => day < lastDay);
  const bandCorners = band
    ? [...cornerDays, lastDay].map((day) => ({ day, ...getBandRange(band, day) }))
    : [];
  const weights = [
    ...points.map(({ weightKg }) => weightKg),
    ...bandCorners.flatMap((corner) => [corner.minimumKg, corner.maximumKg]),
  ];
  const [lightestKg, heaviestKg] = [Math.min(...weights), Math.max(...weights)];
  const paddingKg = Math.max(0, MIN_WEIGHT_SPAN_KG - (heaviestKg - lightestKg)) / 2;
  const [minimumKg, maximumKg] = [lightestKg - paddingKg, heaviestKg + paddingKg];

  const getX = (day: number): number => area.left + (day / lastDay) * (area.right - area.left);
  const getY = (weightKg: number): number =>
    area.bottom - ((weightKg - minimumKg) / (maximumKg - minimumKg)) * (area.bottom - area.top);

  const plottedPoints = points.map((point) => ({
    point,
    x: getX(point.gestationalDays),
    y: getY(point.weightKg),
  }));
  const upperEdge = bandCorners.map((corner) => ({
    x: getX(corner.day),
    y: getY(corner.maximumKg),
  }));
  const lowerEdge = bandCorners.map((corner) => ({
    x: getX(corner.day),
    y: getY(corner.minimumKg),
  }));
  const bandPaths = band && {
    area: `${toPath([...upperEdge, ...[...lowerEdge].reverse()])}Z`,
    edges: toPath(upperEdge) + toPath(lowerEdge),
  };
  const linePath = toPath(plottedPoints);
  return { plottedPoints, linePath, bandPaths, minimumKg, maximumKg, getX, getY };
}

/** Returns round values in a unit of `unitKg` kilograms, from the top of the chart down. */
export function getWeightTicks(
  { minimumKg, maximumKg, getY }: ChartGeometry,
  unitKg: number,
): { value: number; y: number }[] {
  const [minimum, maximum] = [minimumKg / unitKg, maximumKg / unitKg];
  const step =
    TICK_STEPS.find((size) => (maximum - minimum) / size < MAX_TICK_COUNT) ?? LARGEST_TICK_STEP;
  const topIndex = Math.floor(maximum / step);
  return Array.from({ length: topIndex - Math.ceil(minimum / step) + 1 }, (_, index) => {
    const value = (topIndex - index) * step;
    return { value, y: getY(value * unitKg) };
  });
}

/** Each tick marks the first day of its week. */
export function getWeekTicks({ getX }: ChartGeometry): { week: number; x: number }[] {
  return TICK_WEEKS.map((week) => ({ week, x: getX((week - 1) * DAYS_PER_WEEK) }));
}

/** Returns the points whose markers would not overlap a neighbour's. The line shows the rest. */
export function filterSpacedPoints(points: readonly PlottedPoint[]): PlottedPoint[] {
  return points.filter(({ x, y }, index) =>
    [points[index - 1], points[index + 1]].every(
      (neighbor) => !neighbor || Math.hypot(neighbor.x - x, neighbor.y - y) >= MIN_MARKER_SPACING,
    ),
  );
}

export function findNearestPoint(
  points: readonly PlottedPoint[],
  x: number,
): PlottedPoint | undefined {
  const distances = points.map((point) => Math.abs(point.x - x));
  return points[distances.indexOf(Math.min(...distances))];
}

function toPath(positions: readonly Position[]): string {
  return positions
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
