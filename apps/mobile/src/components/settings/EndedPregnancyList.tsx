import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { formatPregnancyPeriod } from '../../i18n/pregnancyText';
import { selectPregnancies } from '../../store/pregnanciesSlice';
import { GroupedList } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';

/** Links to each ended pregnancy, latest first. Renders nothing when there is none. */
export function EndedPregnancyList(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const endedPregnancies = useAppSelector(selectPregnancies)
    .filter(({ pregnancyStatus }) => pregnancyStatus === 'ended')
    .reverse();
  if (endedPregnancies.length === 0) {
    return null;
  }
  return (
    <GroupedList title={t('settings.history.listTitle')}>
      {endedPregnancies.map((pregnancy) => (
        <ListRow
          key={pregnancy.id}
          title={formatPregnancyPeriod(pregnancy)}
          onPress={() => navigation.navigate('PregnancyHistory', { pregnancyId: pregnancy.id })}
        />
      ))}
    </GroupedList>
  );
}
