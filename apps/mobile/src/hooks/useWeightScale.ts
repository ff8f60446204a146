import { getScale, type Scale } from '../domain/measurements';
import { selectUnitSystem } from '../store/preferencesSlice';
import { useAppSelector } from './useStore';

export function useWeightScale(): Scale {
  return getScale('weight', useAppSelector(selectUnitSystem));
}
