import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { preferencesChanged, selectPostTermPromptDismissedOn } from '../../store/preferencesSlice';
import { CallButton } from '../help/CallButton';
import { EndPregnancySheet } from '../settings/EndPregnancySheet';
import { ActionButton } from '../ui/ActionButton';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetMessage } from '../ui/SheetMessage';

/** Asks once a day whether the pregnancy has ended. Mount it from day 294. */
export function PostTermPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const currentDate = useAppSelector(selectCurrentDate);
  const dismissedOn = useAppSelector(selectPostTermPromptDismissedOn);
  const [isChoosingReason, setIsChoosingReason] = useState(false);

  if (isChoosingReason) {
    return <EndPregnancySheet onClose={() => setIsChoosingReason(false)} />;
  }
  if (!isFocused || dismissedOn === currentDate) {
    return null;
  }

  const dismissForToday = (): void => {
    dispatch(preferencesChanged({ postTermPromptDismissedOn: currentDate }));
  };
  return (
    <ModalSheet label={t('today.postTermPrompt.title')} onClose={dismissForToday}>
      <SheetMessage
        icon="calendar-heart"
        title={t('today.postTermPrompt.title')}
        message={t('today.postTermPrompt.message')}
      />
      <CallButton />
      <ActionButton
        label={t('today.postTermPrompt.end')}
        onPress={() => setIsChoosingReason(true)}
      />
      <ActionButton
        label={t('today.postTermPrompt.dismiss')}
        variant="plain"
        isCompact
        onPress={dismissForToday}
      />
    </ModalSheet>
  );
}
