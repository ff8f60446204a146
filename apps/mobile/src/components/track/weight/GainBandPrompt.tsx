import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Pregnancy } from '../../../domain/pregnancy';
import { useIsLayoutNarrow } from '../../../hooks/useIsLayoutNarrow';
import { radii, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TonalCard } from '../../ui/TonalCard';

/** Asks for whichever of height and starting weight `pregnancy` lacks, and opens Settings. */
export function GainBandPrompt({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsLayoutNarrow();
  return (
    <TonalCard tone="accent" style={styles.prompt} onPress={() => navigation.navigate('Settings')}>
      <View style={styles.text}>
        <AppText variant="label" color="accent">
          {t('track.weight.promptTitle')}
        </AppText>
        <AppText variant="caption" color="textDefault">
          {t(`track.weight.${getPromptKey(pregnancy)}`)}
        </AppText>
      </View>
      {!isNarrow && <Icon name="chevron-right" color="accent" />}
    </TonalCard>
  );
}

function getPromptKey(pregnancy: Pregnancy): 'promptBoth' | 'promptHeight' | 'promptWeight' {
  if (pregnancy.heightCm !== null) {
    return 'promptWeight';
  }
  return pregnancy.prePregnancyWeightKg === null ? 'promptBoth' : 'promptHeight';
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
});
