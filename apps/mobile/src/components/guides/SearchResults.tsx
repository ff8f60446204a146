import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type GuideIndex, searchGuides } from '../../content/guideSearch';
import { getQueryTerms } from '../../content/searchTerms';
import { useAppSelector } from '../../hooks/useStore';
import { selectGestation } from '../../store/pregnanciesSlice';
import { selectArticleAudience } from '../../store/selectArticleAudience';
import { useTheme } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { ArticleRow } from './ArticleRow';
import { ResultGroup } from './ResultGroup';
import { WeekResultRow } from './WeekResultRow';

interface SearchResultsProps {
  /** Null while the index is being built. */
  index: GuideIndex | null;
  query: string;
}

const COLLAPSED_ARTICLE_COUNT = 4;
const COLLAPSED_WEEK_COUNT = 2;

export function SearchResults({ index, query }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const audience = useAppSelector(selectArticleAudience);
  const week = useAppSelector((state) => selectGestation(state)?.week);
  if (!index) {
    return (
      <ActivityIndicator
        aria-label={t('guides.search.loading')}
        size="large"
        color={colors.accent}
      />
    );
  }

  const { articles, weeks, isBestMatchWeek } = searchGuides(index, query, { audience, week });
  if (articles.length === 0 && weeks.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('guides.search.emptyTitle')}
        message={t('guides.search.emptyMessage')}
      />
    );
  }

  const queryTerms = getQueryTerms(query);
  const articleGroup = (
    <ResultGroup
      key="articles"
      title={t('guides.articleCount', { count: articles.length })}
      query={query}
      rows={articles.map((article) => (
        <ArticleRow key={article.id} article={article} queryTerms={queryTerms} />
      ))}
      collapsedRowCount={COLLAPSED_ARTICLE_COUNT}
      getExpandLabel={(count) => t('guides.search.moreArticles', { count })}
    />
  );
  const weekGroup = (
    <ResultGroup
      key="weeks"
      title={t('common.weekCount', { count: weeks.length })}
      query={query}
      rows={weeks.map((content) => (
        <WeekResultRow key={content.week} content={content} />
      ))}
      collapsedRowCount={COLLAPSED_WEEK_COUNT}
      getExpandLabel={(count) => t('guides.search.moreWeeks', { count })}
    />
  );
  return <>{isBestMatchWeek ? [weekGroup, articleGroup] : [articleGroup, weekGroup]}</>;
}
