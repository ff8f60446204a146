import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GestationPhase } from '../../domain/gestation';
import { useEndPregnancy } from '../../hooks/useEndPregnancy';
import { spacing } from '../../theme';
import { CallButton } from '../help/CallButton';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';

interface ArrivalPanelProps {
  phase: Exclude<GestationPhase, 'beforeDueDate'>;
}

/** Home's first panel from the due date on. */
export function ArrivalPanel({ phase }: ArrivalPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const endPregnancy = useEndPregnancy();
  return (
    <View style={styles.panel}>
      <View>
        <AppText role="heading" variant="heading" align="center">
          {t(`today.arrival.${phase}.title`)}
        </AppText>
        <AppText color="textMuted" align="center">
          {t(`today.arrival.${phase}.message`)}
        </AppText>
      </View>
      {phase === 'postTerm' && <CallButton isCompact />}
      <View style={styles.actions}>
        <ActionButton
          label={t('today.arrival.contractions')}
          icon="timer-outline"
          variant="tonal"
          isCompact
          style={styles.action}
          onPress={() => navigation.navigate('Contractions')}
        />
        <ActionButton
          label={t('today.arrival.babyIsHere')}
          icon="heart"
          isCompact
          style={styles.action}
          onPress={() => endPregnancy('birth')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, marginBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
