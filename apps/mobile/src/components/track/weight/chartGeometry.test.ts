import { buildPregnancy } from '../../../../test/builders';
import { buildWeightEntry } from '../../../../test/trackBuilders';
import { KG_PER_POUND } from '../../../domain/measurements';
import { toWeightPoints, type WeightEntry } from '../../../domain/weightEntry';
import { getGainBand } from '../../../domain/weightGain';
import {
  buildChartGeometry,
  filterSpacedPoints,
  findNearestPoint,
  getWeightTicks,
} from './chartGeometry';

const PREGNANCY = buildPregnancy(300);
const AREA = { left: 0, right: 300, top: 0, bottom: 160 };

function buildGeometry(entries: WeightEntry[], band = getGainBand(PREGNANCY)) {
  const points = toWeightPoints(entries, PREGNANCY.dueDate);
  return buildChartGeometry({ points, band, area: AREA, lastDay: 300 });
}

it('centres a single entry vertically when there is no band', () => {
  const { plottedPoints } = buildGeometry([buildWeightEntry(100, 68)], null);
  expect(plottedPoints).toMatchObject([{ x: 200, y: 80 }]);
});

it('keeps weights far outside the band inside the plot area', () => {
  const { plottedPoints } = buildGeometry([buildWeightEntry(0, 250), buildWeightEntry(9, 30)]);
  expect(plottedPoints.map(({ y }) => y)).toEqual([AREA.top, AREA.bottom]);
});

it.each([
  ['kilograms', 1, [75, 70, 65, 60]],
  ['pounds', KG_PER_POUND, [160, 150, 140]],
  ['stones', 14 * KG_PER_POUND, [11.5, 11, 10.5, 10, 9.5]],
])('labels the weight axis with round %s', (_unit, unitKg, expectedValues) => {
  expect(getWeightTicks(buildGeometry([]), unitKg).map(({ value }) => value)).toEqual(
    expectedValues,
  );
});

it('marks every fortnightly entry', () => {
  const entries = [0, 14, 28].map((daysAgo) => buildWeightEntry(daysAgo, 70));
  expect(filterSpacedPoints(buildGeometry(entries).plottedPoints)).toHaveLength(3);
});

it('marks none of 300 daily entries, whose markers would hide the line', () => {
  const entries = Array.from({ length: 300 }, (_, daysAgo) => buildWeightEntry(daysAgo, 70));
  expect(filterSpacedPoints(buildGeometry(entries).plottedPoints)).toHaveLength(0);
});

it('finds the entry nearest to a touch', () => {
  const entries = [0, 100, 200].map((daysAgo) => buildWeightEntry(daysAgo, 70));
  expect(findNearestPoint(buildGeometry(entries).plottedPoints, 160)?.point.id).toBe('weight-100');
});
