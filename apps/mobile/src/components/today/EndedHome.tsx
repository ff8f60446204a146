import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/calendarDate';
import { MOON_COUNT } from '../../domain/gestation';
import type { EndReason } from '../../domain/pregnancy';
import { formatDate } from '../../i18n/dateText';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { UrgentHelpLink } from '../help/UrgentHelpLink';
import { AppText } from '../ui/AppText';
import { FullMoon } from '../ui/FullMoon';
import { HeroGlow } from '../ui/HeroGlow';
import { StarField } from '../ui/StarField';
import { EndedLinks } from './EndedLinks';
import { HomeLayout } from './HomeLayout';
import { HomeTitleBar } from './HomeTitleBar';
import { MoonPhaseRing } from './MoonPhaseRing';

interface EndedHomeProps {
  pregnancyId: string;
  endReason: EndReason;
  currentDate: CalendarDate;
}

export function EndedHome({ pregnancyId, endReason, currentDate }: EndedHomeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HomeLayout
      headerHeight={MIN_TOUCH_TARGET}
      renderHeader={() => <HomeTitleBar title={formatDate(currentDate, 'weekdayDayMonth')} />}
      hero={
        <>
          {/* Ten lit moons say "complete", which is only known to be true of a birth. */}
          {endReason === 'birth' ? (
            <MoonPhaseRing centerSize={216} litCount={MOON_COUNT}>
              <FullMoon diameter={188} />
            </MoonPhaseRing>
          ) : (
            <View style={styles.sky}>
              <HeroGlow diameter={240} />
              <StarField height={190} />
              <View>
                <FullMoon diameter={128} />
              </View>
            </View>
          )}
          <View style={styles.text}>
            <AppText role="heading" variant="title" color="onHero" align="center">
              {t(`today.ended.titles.${endReason}`)}
            </AppText>
            <AppText color="onHeroMuted" align="center">
              {t(`today.ended.messages.${endReason}`)}
            </AppText>
          </View>
        </>
      }
    >
      <UrgentHelpLink />
      <EndedLinks pregnancyId={pregnancyId} endReason={endReason} />
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  sky: { height: 200, alignItems: 'center', justifyContent: 'center' },
  text: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
