import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getWeekImages, type WeekContent } from '../../content/weeks';
import { ListRow } from '../ui/ListRow';
import { Thumbnail } from './Thumbnail';

export const WeekResultRow = memo(function WeekResultRow({
  content,
}: {
  content: WeekContent;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { week, babyHeadline, bodyHeadline } = content;
  const { size, baby } = getWeekImages(week);
  return (
    <ListRow
      title={t('common.week', { week })}
      subtitle={`${babyHeadline} · ${bodyHeadline}`}
      leading={<Thumbnail source={size ?? baby} tone="accent" />}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Today',
          // `initial: false` keeps Home under the week, and `pop` reuses a week that is open.
          params: { screen: 'WeekDetail', params: { week }, initial: false, pop: true },
        })
      }
    />
  );
});
