import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showSnackbar } from '../components/ui/Snackbar';
import type { EndReason } from '../domain/pregnancy';
import { endPregnancy, resumePregnancy } from '../store/pregnanciesSlice';
import { useAppDispatch } from './useStore';

/** Returns a function that ends the current pregnancy, opens Home and offers Undo. */
export function useEndPregnancy(): (reason: EndReason) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (reason) => {
    dispatch(endPregnancy(reason));
    navigation.navigate(
      'Tabs',
      { screen: 'Today', params: { screen: 'Home', pop: true } },
      { pop: true },
    );
    showSnackbar({
      message: t('settings.end.confirmation'),
      icon: 'weather-night',
      action: { label: t('common.undo'), onPress: () => dispatch(resumePregnancy()) },
    });
  };
}
