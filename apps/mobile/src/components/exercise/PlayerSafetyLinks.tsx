import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

export function PlayerSafetyLinks({ onOpenStopSigns }: { onOpenStopSigns(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = [
    {
      icon: 'hand-back-right-outline',
      label: t('exercise.stopSigns.title'),
      open: onOpenStopSigns,
    },
    {
      icon: 'phone-in-talk',
      label: t('help.title'),
      open: () => navigation.navigate('UrgentHelp'),
    },
  ] as const;
  return (
    <View style={styles.links}>
      {links.map(({ icon, label, open }) => (
        <PressableScale key={icon} style={styles.link} onPress={() => open()}>
          <Icon name={icon} color="critical" size={18} />
          <AppText
            variant="caption"
            color="critical"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.label}
          >
            {label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'space-evenly', gap: spacing.sm },
  link: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1, paddingBottom: 1 },
});
