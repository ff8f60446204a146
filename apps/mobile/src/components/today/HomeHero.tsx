import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CalendarDate } from '../../domain/calendarDate';
import { clamp } from '../../domain/clamp';
import type { Gestation } from '../../domain/gestation';
import { formatDate } from '../../i18n/dateText';
import { formatCountdown, formatWeekAndDay } from '../../i18n/gestationText';
import { fonts, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { ClinicalAgeButton } from './ClinicalAgeButton';
import { FloatingWeekImage } from './FloatingWeekImage';
import { MoonPhaseRing } from './MoonPhaseRing';
import { TrimesterProgress } from './TrimesterProgress';

interface HomeHeroProps {
  gestation: Gestation;
  dueDate: CalendarDate;
}

/** The height of the header, the hero's text and the bottom bar, which share the first screenful. */
const SURROUNDING_HEIGHT = 500;

export function HomeHero({ gestation, dueDate }: HomeHeroProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const imageSize = clamp(height - SURROUNDING_HEIGHT, 150, 230);
  const isOverdue = gestation.daysRemaining < 0;
  return (
    <View>
      <MoonPhaseRing centerSize={imageSize} litCount={gestation.moon} isInProgress>
        <FloatingWeekImage week={gestation.week} size={imageSize} />
      </MoonPhaseRing>
      <View style={styles.text}>
        <AppText role="heading" variant="display" color="onHero" align="center">
          {formatWeekAndDay(gestation)}
        </AppText>
        <ClinicalAgeButton gestation={gestation} variant="body" style={styles.clinicalAge} />
        <View style={styles.dates}>
          <AppText color="onHero">
            {t(isOverdue ? 'today.wasDue' : 'today.due')}{' '}
            <AppText color="onHero" style={styles.strong}>
              {formatDate(dueDate, isOverdue ? 'dayMonth' : 'long')}
            </AppText>
          </AppText>
          <AppText
            color={gestation.phase === 'beforeDueDate' ? 'onHero' : 'highlight'}
            style={styles.strong}
          >
            {formatCountdown(gestation)}
          </AppText>
        </View>
        <TrimesterProgress gestation={gestation} width={width - 2 * spacing.gutter} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.gutter },
  clinicalAge: { alignSelf: 'center', marginTop: -spacing.sm },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  strong: { fontFamily: fonts.bold },
});
