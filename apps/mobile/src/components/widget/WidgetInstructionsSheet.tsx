import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, radii, spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { ModalSheet } from '../ui/ModalSheet';

export function WidgetInstructionsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const steps = [
    t('widget.instructions.hold'),
    t(`widget.instructions.${platform}.openList`),
    t(`widget.instructions.${platform}.find`),
    t(`widget.instructions.${platform}.add`),
  ];
  return (
    <ModalSheet label={t('widget.instructions.title')} onClose={onClose}>
      <AppText role="heading" variant="title">
        {t('widget.instructions.title')}
      </AppText>
      <View style={styles.steps}>
        {steps.map((text, index) => (
          <View key={text} style={styles.step}>
            <View style={styles.badge}>
              <AppText
                variant="subheading"
                color="accent"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{text}</AppText>
          </View>
        ))}
      </View>
      <ActionButton label={t('common.done')} onPress={onClose} />
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { gap: spacing.lg, marginVertical: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  text: { flex: 1 },
}));
