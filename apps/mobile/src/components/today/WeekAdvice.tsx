import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getWeekContent, getWeekImages } from '../../content/weeks';
import type { WeekSection } from '../../navigators/routes';
import { spacing } from '../../theme';
import { WeekGuideLinks } from '../guides/WeekGuideLinks';
import { CallButton } from '../help/CallButton';
import { AppText } from '../ui/AppText';
import { BulletList } from '../ui/BulletList';
import { Illustration } from '../ui/Illustration';
import { TonalCard } from '../ui/TonalCard';
import { Paragraphs } from './Paragraphs';
import { WeekSectionBlock } from './WeekSectionBlock';

interface WeekAdviceProps {
  week: number;
  /** Reports where a section starts, relative to the parent. */
  onSectionLayout(section: WeekSection, y: number): void;
}

/** The part of Week Detail that is for the mother: her body, recommendations and guides. */
export const WeekAdvice = memo(function WeekAdvice({
  week,
  onSectionLayout,
}: WeekAdviceProps): ReactElement {
  const { t } = useTranslation();
  const content = getWeekContent(week);
  return (
    <>
      <WeekSectionBlock
        icon="human-pregnant"
        tone="accent"
        title={t('today.sections.body')}
        onLayout={(event) => onSectionLayout('body', event.nativeEvent.layout.y)}
      >
        <TonalCard tone="accent" style={styles.bodyPicture}>
          <Illustration source={getWeekImages(week).body} width={190} />
        </TonalCard>
        <Paragraphs text={content.bodyText} />
      </WeekSectionBlock>
      <WeekSectionBlock
        icon="check-circle-outline"
        tone="success"
        title={t('today.sections.recommendations')}
        onLayout={(event) => onSectionLayout('recommendations', event.nativeEvent.layout.y)}
      >
        <TonalCard tone="success">
          <BulletList items={content.recommendations} marker="check-circle" markerColor="success" />
        </TonalCard>
        <CallButton isCompact isQuiet />
        <TonalCard tone="warning">
          <AppText role="heading" variant="overline" color="warning">
            {t('today.sections.partner')}
          </AppText>
          <AppText>{content.partnerTip}</AppText>
        </TonalCard>
      </WeekSectionBlock>
      <WeekGuideLinks week={week} />
    </>
  );
});

const styles = StyleSheet.create({ bodyPicture: { alignItems: 'center', padding: spacing.xs } });
