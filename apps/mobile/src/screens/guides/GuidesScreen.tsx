import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { GuidesContent } from '../../components/guides/GuidesContent';
import { SearchField } from '../../components/guides/SearchField';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsAfterLoss } from '../../store/pregnanciesSlice';

export function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  const isAfterLoss = useAppSelector(selectIsAfterLoss);
  const scrollViewRef = useRef<ScrollView>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  const header = (
    <>
      <ScreenHeader variant="tab" title={t('guides.title')} subtitle={t('guides.subtitle')} />
      <SearchField
        value={query}
        placeholder={t(isAfterLoss ? 'guides.search.label' : 'guides.search.placeholder')}
        onChange={changeQuery}
      />
    </>
  );
  return (
    <ScrollScreen header={header} scrollViewRef={scrollViewRef}>
      <GuidesContent query={deferredQuery} />
    </ScrollScreen>
  );
}
