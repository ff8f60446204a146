import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { ArticleBody } from '../../components/guides/ArticleBody';
import { ArticleHero } from '../../components/guides/ArticleHero';
import { ArticleTopBar } from '../../components/guides/ArticleTopBar';
import { SourceList } from '../../components/guides/SourceList';
import { UrgentHelpLink } from '../../components/help/UrgentHelpLink';
import { AppText } from '../../components/ui/AppText';
import { MedicalDisclaimer } from '../../components/ui/MedicalDisclaimer';
import { StatusBadge } from '../../components/ui/StatusBadge';
import { getArticle, getReadingMinutes } from '../../content/articles';
import { SHELVES } from '../../content/shelves';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { RootStackParamList } from '../../navigators/routes';
import { spacing } from '../../theme';

type ArticleScreenProps = NativeStackScreenProps<RootStackParamList, 'Article'>;

export function ArticleScreen({ route }: ArticleScreenProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const article = getArticle(route.params.articleId);
  return (
    <View style={styles.screen}>
      <ArticleTopBar title={article.title} scrollOffset={scrollOffset} />
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <ArticleHero article={article} />
        <View style={[styles.page, { paddingBottom }]}>
          <View style={styles.details}>
            <StatusBadge
              label={t(`guides.shelves.${article.section}`)}
              tone={SHELVES[article.section].tone}
            />
            <AppText variant="caption">
              {t('guides.readingTime', { count: getReadingMinutes(article) })}
            </AppText>
          </View>
          <AppText role="heading" variant="title">
            {article.title}
          </AppText>
          <ArticleBody body={article.body} />
          <UrgentHelpLink />
          <SourceList sources={article.sources} />
          <MedicalDisclaimer />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
