import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { UrgentHelpLink } from '../../components/help/UrgentHelpLink';
import { Paragraphs } from '../../components/today/Paragraphs';
import { WeekAdvice } from '../../components/today/WeekAdvice';
import { WeekSectionBlock } from '../../components/today/WeekSectionBlock';
import { WeekSizeCard } from '../../components/today/WeekSizeCard';
import { WeekStrip } from '../../components/today/WeekStrip';
import { WeekTransition } from '../../components/today/WeekTransition';
import { MedicalDisclaimer } from '../../components/ui/MedicalDisclaimer';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { getWeekContent } from '../../content/weeks';
import { useOpenWeek } from '../../hooks/useOpenWeek';
import { useAppSelector } from '../../hooks/useStore';
import { formatWeekTiming } from '../../i18n/weekText';
import type { TodayStackParamList, WeekSection } from '../../navigators/routes';
import { selectCurrentPregnancy, selectGestation } from '../../store/pregnanciesSlice';
import { spacing } from '../../theme';

export function WeekDetailScreen({
  route,
}: NativeStackScreenProps<TodayStackParamList, 'WeekDetail'>): ReactElement {
  const { week, section } = route.params;
  const { t } = useTranslation();
  const openWeek = useOpenWeek();
  const dueDate = useAppSelector((state) => selectCurrentPregnancy(state)?.dueDate);
  const currentWeek = useAppSelector((state) => selectGestation(state)?.week);
  const scrollViewRef = useRef<ScrollView>(null);
  // The advice starts below the screen's edge, so a new week paints before it renders.
  const adviceWeek = useDeferredValue(week);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [week]);

  const scrollToRequestedSection = useCallback(
    (laidOutSection: WeekSection, y: number) => {
      if (laidOutSection === section) {
        scrollViewRef.current?.scrollTo({ y, animated: false });
      }
    },
    [section],
  );

  return (
    <ScrollScreen
      scrollViewRef={scrollViewRef}
      header={
        <View style={styles.header}>
          <ScreenHeader
            title={t('common.week', { week })}
            subtitle={dueDate && formatWeekTiming(dueDate, week, currentWeek)}
          />
          <WeekStrip selectedWeek={week} currentWeek={currentWeek} onSelectWeek={openWeek} />
        </View>
      }
    >
      <WeekTransition week={week}>
        <WeekSizeCard week={week} />
        <WeekSectionBlock
          icon="baby-face-outline"
          tone="secondary"
          title={t('today.sections.baby')}
        >
          <Paragraphs text={getWeekContent(week).babyText} />
        </WeekSectionBlock>
        <WeekAdvice week={adviceWeek} onSectionLayout={scrollToRequestedSection} />
        <UrgentHelpLink />
        <MedicalDisclaimer />
      </WeekTransition>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
