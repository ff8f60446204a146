import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Gestation } from '../../domain/gestation';
import { formatClinicalAge } from '../../i18n/gestationText';
import { MIN_TOUCH_TARGET, spacing, type TextVariant } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InlineNotice } from '../ui/InlineNotice';
import { ModalSheet } from '../ui/ModalSheet';
import { PressableScale } from '../ui/PressableScale';
import { SheetMessage } from '../ui/SheetMessage';

interface ClinicalAgeButtonProps {
  gestation: Gestation;
  variant: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** The clinical age, on the hero gradient. A tap explains how it differs from the app's week. */
export function ClinicalAgeButton({
  gestation,
  variant,
  style,
}: ClinicalAgeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const clinicalAge = formatClinicalAge(gestation);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <PressableScale
        accessibilityHint={t('today.clinicalAge.hint')}
        style={[styles.button, style]}
        onPress={() => setIsSheetOpen(true)}
      >
        <AppText variant={variant} color="onHeroMuted" style={styles.text}>
          {clinicalAge}
        </AppText>
        <Icon name="information-outline" color="onHeroMuted" size={16} />
      </PressableScale>
      {isSheetOpen && (
        <ModalSheet label={t('today.clinicalAge.title')} onClose={closeSheet}>
          <SheetMessage
            icon="calendar-heart"
            title={t('today.clinicalAge.title')}
            message={t('today.clinicalAge.message', { week: gestation.week })}
          />
          <InlineNotice
            icon="stethoscope"
            message={t('today.clinicalAge.advice', { clinicalAge })}
          />
          <ActionButton label={t('today.clinicalAge.confirm')} onPress={closeSheet} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The margins keep the full touch target while the text sits close to its neighbours.
  button: {
    zIndex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1, paddingBottom: 2 },
});
