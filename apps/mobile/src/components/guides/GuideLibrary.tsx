import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ARTICLE_SECTIONS, getWeekArticles, lossArticles } from '../../content/articles';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectCurrentPregnancy,
  selectGestation,
  selectIsAfterLoss,
} from '../../store/pregnanciesSlice';
import { spacing } from '../../theme';
import { UrgentHelpLink } from '../help/UrgentHelpLink';
import { ArticleList } from './ArticleList';
import { ShelfTile } from './ShelfTile';

/** What the Guides tab shows without a query. */
export function GuideLibrary(): ReactElement {
  const { t } = useTranslation();
  const week = useAppSelector((state) => selectGestation(state)?.week);
  const isAfterLoss = useAppSelector(selectIsAfterLoss);
  const isAfterBirth = useAppSelector(
    (state) => selectCurrentPregnancy(state)?.endReason === 'birth',
  );
  return (
    <>
      {isAfterLoss && (
        <ArticleList title={t('guides.lossGuides')} articles={lossArticles} hasSummaries />
      )}
      <UrgentHelpLink />
      <View style={styles.tiles}>
        {isAfterBirth && <ShelfTile shelf="newParents" isWide />}
        {ARTICLE_SECTIONS.map((section) => (
          <ShelfTile key={section} shelf={section} />
        ))}
        {!isAfterBirth && !isAfterLoss && <ShelfTile shelf="newParents" isWide />}
      </View>
      {week !== undefined && (
        <ArticleList title={t('guides.forWeek', { week })} articles={getWeekArticles(week)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
