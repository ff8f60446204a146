import { useTranslation } from 'react-i18next';

import type { Gestation } from '../domain/gestation';
import type { Pregnancy } from '../domain/pregnancy';
import { formatWeekAndDay } from '../i18n/gestationText';
import {
  selectCurrentPregnancy,
  selectGestation,
  selectPregnancy,
} from '../store/pregnanciesSlice';
import { useAppSelector } from './useStore';

interface TrackedPregnancy {
  pregnancy: Pregnancy | null;
  /** Null for an ended or earlier pregnancy, to which no record can be added. */
  gestation: Gestation | null;
  subtitle: string;
}

/** `pregnancyId` defaults to the current pregnancy. */
export function useTrackedPregnancy(pregnancyId?: string): TrackedPregnancy {
  const { t } = useTranslation();
  const pregnancy = useAppSelector((state) => selectPregnancy(state, pregnancyId));
  const gestation = useAppSelector((state) =>
    pregnancy === selectCurrentPregnancy(state) ? selectGestation(state) : null,
  );
  const subtitle = gestation ? formatWeekAndDay(gestation) : t('track.savedHistory');
  return { pregnancy, gestation, subtitle };
}
