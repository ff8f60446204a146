import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parsePhoneNumber } from '../../domain/phoneNumber';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectMaternityUnitPhone } from '../../store/preferencesSlice';
import { ActionButton } from '../ui/ActionButton';
import { showSnackbar } from '../ui/Snackbar';

interface CallButtonProps {
  isCompact?: boolean;
  /** For advice on when to call, as opposed to an instruction to call now. */
  isQuiet?: boolean;
}

/** Dials the saved maternity unit number. Renders nothing when none is saved. */
export function CallButton({
  isCompact = false,
  isQuiet = false,
}: CallButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useServices();
  const phoneNumber = useAppSelector(selectMaternityUnitPhone);
  if (phoneNumber === null) {
    return null;
  }

  const startCall = async (): Promise<void> => {
    try {
      await links.openUrl(`tel:${parsePhoneNumber(phoneNumber)}`);
    } catch {
      showSnackbar({ message: t('help.callFailed', { phoneNumber }), icon: 'phone-alert' });
    }
  };

  return (
    <ActionButton
      label={t('help.call')}
      icon="phone"
      variant={isQuiet ? 'destructiveTonal' : 'destructive'}
      isCompact={isCompact}
      onPress={startCall}
    />
  );
}
