import { buildPregnancy } from '../../test/builders';
import { groupPhotos } from './photoGroups';
import type { Pregnancy } from './pregnancy';

/** Week 21 runs from 7 to 13 January 2027. */
const PREGNANCY = buildPregnancy(143, { id: 'current' });

function groupDates(dates: string[], pregnancies: Pregnancy[] = [PREGNANCY]) {
  const photos = dates.map((takenAt, index) => ({ id: String(index), takenAt }));
  return groupPhotos(photos, pregnancies).map(({ period, photoIds }) => [period.key, photoIds]);
}

it('groups by week, newest first', () => {
  expect(groupDates(['2027-01-07', '2027-01-06', '2027-01-10', '2027-01-07'])).toEqual([
    ['current/21', ['2', '3', '0']],
    ['current/20', ['1']],
  ]);
});

it('groups dates outside every pregnancy by month', () => {
  expect(groupDates(['2026-06-01', '2026-06-30', '2026-05-31'])).toEqual([
    ['2026-06', ['1', '0']],
    ['2026-05', ['2']],
  ]);
});

it('separates the same week of two pregnancies', () => {
  const earlierPregnancy = buildPregnancy(143 + 730, { id: 'earlier' });

  expect(groupDates(['2025-01-10', '2027-01-10'], [earlierPregnancy, PREGNANCY])).toEqual([
    ['current/21', ['1']],
    ['earlier/21', ['0']],
  ]);
});
