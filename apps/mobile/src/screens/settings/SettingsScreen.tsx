import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import packageJson from '../../../package.json';
import { DeleteAllDataRow } from '../../components/photos/DeleteAllDataRow';
import { PhotoBackupSection } from '../../components/photos/PhotoBackupSection';
import { AboutSheet } from '../../components/settings/AboutSheet';
import { EndedPregnancyList } from '../../components/settings/EndedPregnancyList';
import { EndedPregnancySection } from '../../components/settings/EndedPregnancySection';
import { EndPregnancySheet } from '../../components/settings/EndPregnancySheet';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import { PregnancyDetails } from '../../components/settings/PregnancyDetails';
import { AppText } from '../../components/ui/AppText';
import { BrandMark } from '../../components/ui/BrandMark';
import { GroupedList } from '../../components/ui/GroupedList';
import { ListRow } from '../../components/ui/ListRow';
import { MedicalDisclaimer } from '../../components/ui/MedicalDisclaimer';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { WidgetSettingsSection } from '../../components/widget/WidgetSettingsSection';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrentPregnancy } from '../../store/pregnanciesSlice';
import { spacing, useTheme } from '../../theme';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pregnancy = useAppSelector(selectCurrentPregnancy);
  const [openSheet, setOpenSheet] = useState<'endPregnancy' | 'about' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isActive = pregnancy?.pregnancyStatus === 'active';

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.title')} />}>
      {isActive ? (
        <PregnancyDetails title={t('settings.pregnancy')} pregnancy={pregnancy} />
      ) : (
        <EndedPregnancySection />
      )}
      <PreferencesSection />
      <EndedPregnancyList />
      <WidgetSettingsSection />
      <PhotoBackupSection />
      <GroupedList title={t('settings.data')}>
        <ListRow title={t('settings.about.action')} onPress={() => setOpenSheet('about')} />
        {isActive && (
          <ListRow title={t('settings.end.action')} onPress={() => setOpenSheet('endPregnancy')} />
        )}
        <DeleteAllDataRow />
      </GroupedList>
      <View style={styles.footer}>
        {isActive && <BrandMark height={40} color={colors.accent} heartColor={colors.background} />}
        <AppText variant="caption">
          {t('settings.about.version', { version: packageJson.version })}
        </AppText>
        <MedicalDisclaimer />
      </View>
      {openSheet === 'endPregnancy' && <EndPregnancySheet onClose={closeSheet} />}
      {openSheet === 'about' && <AboutSheet onClose={closeSheet} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
});
