import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectMaternityUnitPhone } from '../../store/preferencesSlice';
import { fonts, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { GroupedList } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { PhoneNumberSheet } from './PhoneNumberSheet';
import { UnitSystemControl } from './UnitSystemControl';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const phoneNumber = useAppSelector(selectMaternityUnitPhone);
  const [isEditingNumber, setIsEditingNumber] = useState(false);
  return (
    <>
      <GroupedList title={t('settings.preferences')}>
        <View style={styles.unitsRow}>
          <AppText variant="label" style={styles.unitsLabel}>
            {t('common.unitSystems.label')}
          </AppText>
          <View style={styles.unitsControl}>
            <UnitSystemControl />
          </View>
        </View>
        <ListRow
          title={t('settings.phone.title')}
          value={phoneNumber ?? t('settings.phone.add')}
          onPress={() => setIsEditingNumber(true)}
        />
      </GroupedList>
      {isEditingNumber && <PhoneNumberSheet onClose={() => setIsEditingNumber(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  unitsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  unitsLabel: { paddingHorizontal: spacing.sm, fontFamily: fonts.semiBold },
  unitsControl: { flexGrow: 1, flexBasis: 230 },
});
