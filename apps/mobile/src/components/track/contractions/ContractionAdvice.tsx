import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type CallReason,
  type Contraction,
  findCallReason,
  TERM_START_DAY,
} from '../../../domain/contraction';
import { SECOND_MS } from '../../../domain/timeSpan';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useWarningAnnouncement } from '../../../hooks/useWarningAnnouncement';
import { spacing } from '../../../theme';
import { CallButton } from '../../help/CallButton';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { InlineNotice } from '../../ui/InlineNotice';
import { TonalCard } from '../../ui/TonalCard';

interface ContractionAdviceProps {
  contractions: Contraction[];
  gestationalDays: number;
}

/** Always lists the reasons to call at once, and says "call now" above them when a rule matches. */
export function ContractionAdvice({
  contractions,
  gestationalDays,
}: ContractionAdviceProps): ReactElement {
  const { t } = useTranslation();
  const callReason = findCallReason(contractions, gestationalDays, useCurrentTime(SECOND_MS));
  const stageAdvice =
    gestationalDays < TERM_START_DAY
      ? t('track.contractions.pretermAdvice')
      : t('track.contractions.termAdvice');
  return (
    <>
      {callReason && <CallNowCard reason={callReason} />}
      <InlineNotice
        tone="warning"
        icon="phone-in-talk"
        message={`${t('track.contractions.urgentSigns')}\n${stageAdvice}`}
      >
        {!callReason && <CallButton isCompact />}
      </InlineNotice>
    </>
  );
}

function CallNowCard({ reason }: { reason: CallReason }): ReactElement {
  const { t } = useTranslation();
  const title = t('track.contractions.callTitle');
  const message = t(`track.contractions.callReasons.${reason}`);
  useWarningAnnouncement(`${title}. ${message}`);
  return (
    <TonalCard tone="critical">
      <View style={styles.titleRow}>
        <Icon name="alert-circle" color="critical" />
        <AppText role="heading" variant="heading" color="critical" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textStrong">{message}</AppText>
      <CallButton isCompact />
    </TonalCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingBottom: 2 },
});
