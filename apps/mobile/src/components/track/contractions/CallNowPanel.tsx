import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Contraction, findCallReason } from '../../../domain/contraction';
import type { Gestation } from '../../../domain/gestation';
import { SECOND_MS } from '../../../domain/timeSpan';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useWarningAnnouncement } from '../../../hooks/useWarningAnnouncement';
import { formatClinicalAge } from '../../../i18n/gestationText';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, radii, spacing } from '../../../theme';
import { CallButton } from '../../help/CallButton';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

interface CallNowPanelProps {
  contractions: Contraction[];
  gestation: Gestation;
}

/**
 * Says "call now" while a rule matches. Place it after the list: it then shows at every scroll
 * position and text size, and its arrival does not move the timer button.
 */
export function CallNowPanel({ contractions, gestation }: CallNowPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const reason = findCallReason(contractions, gestation.gestationalDays, useCurrentTime(SECOND_MS));
  // The header's "Week 37" is 36 completed weeks, so the preterm message gives the clinical age.
  const clinicalAge = formatClinicalAge(gestation);
  return (
    reason && (
      <PanelContent message={t(`track.contractions.callReasons.${reason}`, { clinicalAge })} />
    )
  );
}

function PanelContent({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const title = t('track.contractions.callTitle');
  useWarningAnnouncement(`${title}. ${message}`);
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
      <ScrollView tabIndex={0} style={styles.scrollView} contentContainerStyle={styles.text}>
        <View style={styles.titleRow}>
          <Icon name="alert-circle" color="critical" />
          <AppText
            role="heading"
            variant="heading"
            color="critical"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        <AppText color="textStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {message}
        </AppText>
      </ScrollView>
      <CallButton isCompact />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    // Leaves the timer button in reach. With large text the message scrolls.
    maxHeight: '45%',
    // The list shows in the rounded corners.
    marginTop: -radii.card,
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.criticalSoft,
    boxShadow: `0 0 0 1px ${colors.criticalOutline}`,
  },
  // On a phone, the default of 1 would stretch the panel to its `maxHeight`.
  scrollView: { flexGrow: 0 },
  text: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingBottom: 2 },
}));
