import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Article, getReadingMinutes } from '../../content/articles';
import { getContentImage } from '../../content/images';
import { SHELVES } from '../../content/shelves';
import { ListRow } from '../ui/ListRow';
import { HighlightedText } from './HighlightedText';
import { Thumbnail } from './Thumbnail';

interface ArticleRowProps {
  article: Article;
  /** Shows the summary instead of the section and the reading time. */
  hasSummary?: boolean;
  /** The search terms to highlight in the title. */
  queryTerms?: string[];
}

export function ArticleRow({
  article,
  hasSummary = false,
  queryTerms,
}: ArticleRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, summary, section, icon } = article;
  const details = t('guides.articleDetails', {
    section: t(`guides.shelves.${section}`),
    readingTime: t('guides.readingTime', { count: getReadingMinutes(article) }),
  });
  return (
    <ListRow
      title={queryTerms ? <HighlightedText text={title} queryTerms={queryTerms} /> : title}
      subtitle={hasSummary ? summary : details}
      leading={<Thumbnail source={getContentImage(icon)} tone={SHELVES[section].tone} />}
      onPress={() => navigation.navigate('Article', { articleId: id })}
    />
  );
}
