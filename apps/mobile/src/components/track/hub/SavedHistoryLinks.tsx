import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../hooks/useStore';
import {
  selectContractions,
  selectKickHistory,
  selectWeightPoints,
} from '../../../store/track/historySelectors';
import { GroupedList } from '../../ui/GroupedList';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

/** The hub of an ended pregnancy. It shows no result, week or baby icon, to suit a loss too. */
export function SavedHistoryLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = [
    {
      route: 'KickCounter',
      title: t('track.hub.kicksTitle'),
      tile: { icon: 'history', tone: 'accent' },
      count: useAppSelector(selectKickHistory).length,
    },
    {
      route: 'Weight',
      title: t('track.weight.title'),
      tile: { icon: 'scale-bathroom', tone: 'success' },
      count: useAppSelector(selectWeightPoints).length,
    },
    {
      route: 'Contractions',
      title: t('track.contractions.title'),
      tile: { icon: 'timer-outline', tone: 'secondary' },
      count: useAppSelector(selectContractions).length,
    },
  ] as const;
  return (
    <GroupedList>
      {links.map(({ route, title, tile, count }) => (
        <ListRow
          key={route}
          title={title}
          subtitle={t('track.hub.recordCount', { count })}
          leading={<IconTile {...tile} />}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </GroupedList>
  );
}
