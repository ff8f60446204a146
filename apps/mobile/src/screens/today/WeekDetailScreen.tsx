import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { WeekGuideLinks } from '../../components/guides/WeekGuideLinks';
import { UrgentHelpLink } from '../../components/help/UrgentHelpLink';
import { WeekSections } from '../../components/today/WeekSections';
import { WeekSizeCard } from '../../components/today/WeekSizeCard';
import { WeekStrip } from '../../components/today/WeekStrip';
import { WeekTransition } from '../../components/today/WeekTransition';
import { MedicalDisclaimer } from '../../components/ui/MedicalDisclaimer';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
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

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [week]);

  const scrollToRequestedSection = (laidOutSection: WeekSection, y: number): void => {
    if (laidOutSection === section) {
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
  };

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
        <WeekSections week={week} onSectionLayout={scrollToRequestedSection} />
        <WeekGuideLinks week={week} />
        <UrgentHelpLink />
        <MedicalDisclaimer />
      </WeekTransition>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
