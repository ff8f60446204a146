import { buildContraction } from '../../../test/trackBuilders';
import { endPregnancy } from '../pregnanciesSlice';
import { contractionRestored, contractionsSlice } from './contractionsSlice';

const ENDED_CONTRACTION = buildContraction(9);
const CONTRACTIONS = [ENDED_CONTRACTION, buildContraction(1, null)];

it('restores a discarded timer in place of one started since', () => {
  const discardedContraction = buildContraction(2, null);
  expect(
    contractionsSlice.reducer(CONTRACTIONS, contractionRestored(discardedContraction)),
  ).toEqual([ENDED_CONTRACTION, discardedContraction]);
});

it('keeps the timer running when a deleted contraction is restored', () => {
  const deletedContraction = buildContraction(20);
  expect(contractionsSlice.reducer(CONTRACTIONS, contractionRestored(deletedContraction))).toEqual([
    ...CONTRACTIONS,
    deletedContraction,
  ]);
});

it('discards only the running contraction when the pregnancy ends', () => {
  expect(contractionsSlice.reducer(CONTRACTIONS, endPregnancy('birth'))).toEqual([
    ENDED_CONTRACTION,
  ]);
});
