import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import { resumePregnancy } from '../../store/pregnanciesSlice';
import { GroupedList } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { showSnackbar } from '../ui/Snackbar';

export function EndedPregnancySection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <GroupedList title={t('settings.end.confirmation')}>
      <ListRow
        title={t('settings.end.resume')}
        onPress={() => {
          dispatch(resumePregnancy());
          showSnackbar({ message: t('settings.end.resumed') });
        }}
      />
      <ListRow title={t('settings.end.startNew')} onPress={() => navigation.navigate('Dates')} />
    </GroupedList>
  );
}
