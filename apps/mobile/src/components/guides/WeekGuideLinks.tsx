import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getWeekArticles } from '../../content/articles';
import { ArticleList } from './ArticleList';

export function WeekGuideLinks({ week }: { week: number }): ReactElement {
  const { t } = useTranslation();
  return <ArticleList title={t('guides.weekGuides', { week })} articles={getWeekArticles(week)} />;
}
