import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import heartImage from '../../assets/images/topics/sparkling-heart.webp';
import { radii, spacing, useTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { Illustration } from '../ui/Illustration';

export function ReassuranceCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.card}>
      <GradientFill
        colors={[colors.heroStart, colors.heroEnd]}
        angle={135}
        borderRadius={radii.card}
      />
      <View style={styles.text}>
        <AppText variant="heading" color="onHero">
          {t('help.reassuranceTitle')}
        </AppText>
        <AppText color="onHeroMuted">{t('help.reassurance')}</AppText>
      </View>
      <Illustration source={heartImage} width={56} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.gutter },
  text: { flex: 1, gap: 2 },
});
