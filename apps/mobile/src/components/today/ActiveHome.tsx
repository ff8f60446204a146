import type { ReactElement } from 'react';

import type { CalendarDate } from '../../domain/calendarDate';
import type { Gestation } from '../../domain/gestation';
import { useOpenWeek } from '../../hooks/useOpenWeek';
import { formatDate } from '../../i18n/dateText';
import { formatCountdown, formatWeekAndDay } from '../../i18n/gestationText';
import { MIN_TOUCH_TARGET } from '../../theme';
import { CallButton } from '../help/CallButton';
import { UrgentHelpLink } from '../help/UrgentHelpLink';
import { ArrivalPanel } from './ArrivalPanel';
import { BabySizeRow } from './BabySizeRow';
import { HomeHero } from './HomeHero';
import { HomeLayout } from './HomeLayout';
import { HomeTitleBar } from './HomeTitleBar';
import { PostTermPrompt } from './PostTermPrompt';
import { WeekCards } from './WeekCards';
import { WEEK_STRIP_HEIGHT, WeekStrip } from './WeekStrip';

interface ActiveHomeProps {
  gestation: Gestation;
  dueDate: CalendarDate;
  currentDate: CalendarDate;
}

export function ActiveHome({ gestation, dueDate, currentDate }: ActiveHomeProps): ReactElement {
  const openWeek = useOpenWeek();
  const { week, phase } = gestation;
  return (
    <HomeLayout
      headerHeight={MIN_TOUCH_TARGET + WEEK_STRIP_HEIGHT}
      renderHeader={(isCollapsed) => (
        <>
          <HomeTitleBar
            hasLogo
            title={
              isCollapsed ? formatWeekAndDay(gestation) : formatDate(currentDate, 'weekdayDayMonth')
            }
            detail={isCollapsed ? formatCountdown(gestation) : undefined}
          />
          <WeekStrip isOnHero selectedWeek={week} currentWeek={week} onSelectWeek={openWeek} />
        </>
      )}
      hero={<HomeHero gestation={gestation} dueDate={dueDate} />}
    >
      {phase !== 'beforeDueDate' && <ArrivalPanel phase={phase} />}
      <BabySizeRow week={week} />
      <WeekCards week={week} />
      {phase !== 'postTerm' && <CallButton isCompact isQuiet />}
      <UrgentHelpLink />
      {phase === 'postTerm' && <PostTermPrompt />}
    </HomeLayout>
  );
}
