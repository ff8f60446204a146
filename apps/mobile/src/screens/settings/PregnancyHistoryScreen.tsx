import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PregnancyDetails } from '../../components/settings/PregnancyDetails';
import { GroupedList } from '../../components/ui/GroupedList';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useAppSelector } from '../../hooks/useStore';
import { formatPregnancyPeriod } from '../../i18n/pregnancyText';
import type { RootStackParamList } from '../../navigators/routes';
import { selectPregnancy } from '../../store/pregnanciesSlice';

export function PregnancyHistoryScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'PregnancyHistory'>): ReactElement | null {
  const { pregnancyId } = route.params;
  const { t } = useTranslation();
  const pregnancy = useAppSelector((state) => selectPregnancy(state, pregnancyId));
  if (!pregnancy) {
    return null;
  }
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('settings.history.title')}
          subtitle={formatPregnancyPeriod(pregnancy)}
        />
      }
    >
      <GroupedList title={t('settings.history.records')}>
        <ListRow
          title={t('settings.history.kicks')}
          leading={<IconTile icon="history" />}
          onPress={() => navigation.navigate('KickCounter', { pregnancyId })}
        />
        <ListRow
          title={t('settings.history.weight')}
          leading={<IconTile icon="scale-bathroom" tone="success" />}
          onPress={() => navigation.navigate('Weight', { pregnancyId })}
        />
        <ListRow
          title={t('settings.history.contractions')}
          leading={<IconTile icon="timer-outline" tone="secondary" />}
          onPress={() => navigation.navigate('Contractions', { pregnancyId })}
        />
        <ListRow
          title={t('settings.history.photos')}
          leading={<IconTile icon="image-multiple" tone="warning" />}
          onPress={() => navigation.popTo('Tabs', { screen: 'Photos' })}
        />
      </GroupedList>
      <PregnancyDetails title={t('settings.history.details')} pregnancy={pregnancy} />
    </ScrollScreen>
  );
}
