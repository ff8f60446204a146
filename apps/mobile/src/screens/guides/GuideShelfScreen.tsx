import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleList } from '../../components/guides/ArticleList';
import { ShelfBanner } from '../../components/guides/ShelfBanner';
import { UrgentHelpLink } from '../../components/help/UrgentHelpLink';
import { MedicalDisclaimer } from '../../components/ui/MedicalDisclaimer';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { getShelfArticles, sortLossArticlesFirst } from '../../content/articles';
import { useAppSelector } from '../../hooks/useStore';
import type { GuidesStackParamList } from '../../navigators/routes';
import { selectIsAfterLoss } from '../../store/pregnanciesSlice';

type GuideShelfScreenProps = NativeStackScreenProps<GuidesStackParamList, 'GuideShelf'>;

export function GuideShelfScreen({ route }: GuideShelfScreenProps): ReactElement {
  const { t } = useTranslation();
  const isAfterLoss = useAppSelector(selectIsAfterLoss);
  const { shelf } = route.params;
  const articles = getShelfArticles(shelf);
  return (
    <ScrollScreen
      key={shelf}
      header={
        <ScreenHeader
          title={t(`guides.shelves.${shelf}`)}
          subtitle={t('guides.articleCount', { count: articles.length })}
        />
      }
    >
      {!isAfterLoss && <ShelfBanner shelf={shelf} />}
      <ArticleList
        articles={isAfterLoss ? sortLossArticlesFirst(articles) : articles}
        hasSummaries
      />
      <UrgentHelpLink />
      <MedicalDisclaimer />
    </ScrollScreen>
  );
}
