import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import herbImage from '../../assets/images/topics/herb.webp';
import heartImage from '../../assets/images/topics/sparkling-heart.webp';
import { getWeekContent, getWeekImages } from '../../content/weeks';
import { useIsLayoutNarrow } from '../../hooks/useIsLayoutNarrow';
import { useOpenWeek } from '../../hooks/useOpenWeek';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  radii,
  spacing,
  type Tone,
} from '../../theme';
import { AppText } from '../ui/AppText';
import { BulletList } from '../ui/BulletList';
import { Icon } from '../ui/Icon';
import { Illustration } from '../ui/Illustration';
import { TonalCard } from '../ui/TonalCard';

/** "Recommendations" must fit on one line of the smallest phone. */
const HEADLINE_FONT_SCALE_LIMIT = 1.25;

/** Home's three summaries of `week`. Each opens its section of Week Detail. */
export function WeekCards({ week }: { week: number }): ReactElement {
  const { t } = useTranslation();
  const openWeek = useOpenWeek();
  const content = getWeekContent(week);
  return (
    <>
      <WeekCard
        tone="secondary"
        picture={<Illustration source={heartImage} width={30} />}
        label={t('today.sections.babyLabel')}
        headline={content.babyHeadline}
        onPress={() => openWeek(week)}
      >
        <AppText>{content.babySummary}</AppText>
      </WeekCard>
      <WeekCard
        tone="accent"
        picture={<Illustration source={getWeekImages(week).body} width={46} borderRadius={23} />}
        label={t('today.sections.body')}
        headline={content.bodyHeadline}
        onPress={() => openWeek(week, 'body')}
      >
        <AppText>{content.bodySummary}</AppText>
      </WeekCard>
      <WeekCard
        tone="success"
        picture={<Illustration source={herbImage} width={30} />}
        label={t('today.sections.recommendationsLabel')}
        headline={t('today.sections.recommendations')}
        onPress={() => openWeek(week, 'recommendations')}
      >
        <BulletList items={content.recommendations} marker="check" markerColor="success" />
      </WeekCard>
    </>
  );
}

interface WeekCardProps {
  tone: Tone;
  picture: ReactNode;
  label: string;
  headline: string;
  onPress(): void;
  children: ReactNode;
}

function WeekCard({
  tone,
  picture,
  label,
  headline,
  onPress,
  children,
}: WeekCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsLayoutNarrow();
  return (
    <TonalCard tone={tone} onPress={onPress}>
      <View style={styles.header}>
        {!isNarrow && <View style={styles.picture}>{picture}</View>}
        <View style={styles.titles}>
          <View style={styles.labelRow}>
            <AppText
              variant="overline"
              color={tone}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {label}
            </AppText>
            <Icon name="chevron-right" color={tone} size={22} />
          </View>
          <AppText variant="heading" maxFontSizeMultiplier={HEADLINE_FONT_SCALE_LIMIT}>
            {headline}
          </AppText>
        </View>
      </View>
      {children}
    </TonalCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.xs,
    marginRight: -spacing.xs,
  },
  picture: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  titles: { flex: 1 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.xs,
  },
}));
