import type { ReactElement } from 'react';

import { ActiveHome } from '../../components/today/ActiveHome';
import { EndedHome } from '../../components/today/EndedHome';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { selectCurrentPregnancy, selectGestation } from '../../store/pregnanciesSlice';

export function HomeScreen(): ReactElement | null {
  const pregnancy = useAppSelector(selectCurrentPregnancy);
  const gestation = useAppSelector(selectGestation);
  const currentDate = useAppSelector(selectCurrentDate);
  if (!pregnancy) {
    return null;
  }
  return gestation ? (
    <ActiveHome gestation={gestation} dueDate={pregnancy.dueDate} currentDate={currentDate} />
  ) : (
    <EndedHome
      pregnancyId={pregnancy.id}
      endReason={pregnancy.endReason ?? 'unspecified'}
      currentDate={currentDate}
    />
  );
}
