import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MeasurementForm } from '../../hooks/useMeasurementForm';
import { spacing } from '../../theme';
import { UnitSystemControl } from '../settings/UnitSystemControl';
import { AppText } from '../ui/AppText';
import { MeasurementField } from '../ui/MeasurementField';
import { StatusBadge } from '../ui/StatusBadge';

interface BodyMeasurementFieldsProps {
  weightForm: MeasurementForm;
  heightForm: MeasurementForm;
}

export function BodyMeasurementFields({
  weightForm,
  heightForm,
}: BodyMeasurementFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isSideBySide = heightForm.fieldProps.scale.major === null;
  return (
    <View style={styles.section}>
      <View>
        <View style={styles.heading}>
          <AppText role="heading" variant="subheading">
            {t('onboarding.beforePregnancy')}
          </AppText>
          <StatusBadge label={t('onboarding.optional')} />
        </View>
        <AppText variant="caption">{t('onboarding.beforePregnancyHint')}</AppText>
      </View>
      <UnitSystemControl
        onChange={() => {
          weightForm.prepareUnitChange();
          heightForm.prepareUnitChange();
        }}
      />
      <View style={isSideBySide ? styles.row : styles.section}>
        <MeasurementField
          label={t('common.measurement.weight')}
          style={isSideBySide && styles.half}
          {...weightForm.fieldProps}
        />
        <MeasurementField
          label={t('common.measurement.height')}
          style={isSideBySide && styles.half}
          {...heightForm.fieldProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
