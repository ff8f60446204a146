import type { ReactElement } from 'react';

import type { Article } from '../../content/articles';
import { GroupedList } from '../ui/GroupedList';
import { ArticleRow } from './ArticleRow';

interface ArticleListProps {
  title?: string;
  articles: readonly Article[];
  hasSummaries?: boolean;
}

export function ArticleList({ title, articles, hasSummaries }: ArticleListProps): ReactElement {
  return (
    <GroupedList title={title}>
      {articles.map((article) => (
        <ArticleRow key={article.id} article={article} hasSummary={hasSummaries} />
      ))}
    </GroupedList>
  );
}
