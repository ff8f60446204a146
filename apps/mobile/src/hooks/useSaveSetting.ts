import type { UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { showSnackbar } from '../components/ui/Snackbar';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Returns a function that dispatches a settings change, confirms it and calls `onSaved`. */
export function useSaveSetting(onSaved: () => void): (action: UnknownAction) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  return (action) => {
    dispatch(action);
    haptics.play('success');
    showSnackbar({ message: t('settings.saved') });
    onSaved();
  };
}
