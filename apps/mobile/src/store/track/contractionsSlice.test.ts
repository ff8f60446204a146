import { buildContraction } from '../../../test/trackBuilders';
import { endPregnancy } from '../pregnanciesSlice';
import { contractionRestored, contractionsSlice, contractionStarted } from './contractionsSlice';

const ENDED_CONTRACTION = buildContraction(9);
const CONTRACTIONS = [ENDED_CONTRACTION, buildContraction(1, null)];

it.each([contractionStarted(), contractionRestored(buildContraction(3, null))])(
  'adds no second running contraction on $type',
  (action) => {
    expect(contractionsSlice.reducer(CONTRACTIONS, action)).toEqual(CONTRACTIONS);
  },
);

it('discards only the running contraction when the pregnancy ends', () => {
  expect(contractionsSlice.reducer(CONTRACTIONS, endPregnancy('birth'))).toEqual([
    ENDED_CONTRACTION,
  ]);
});
