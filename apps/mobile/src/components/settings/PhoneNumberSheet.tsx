import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parsePhoneNumber } from '../../domain/phoneNumber';
import { useSaveSetting } from '../../hooks/useSaveSetting';
import { useAppSelector } from '../../hooks/useStore';
import { preferencesChanged, selectMaternityUnitPhone } from '../../store/preferencesSlice';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FormField } from '../ui/FormField';
import { TextBox } from '../ui/TextBox';
import { SettingSheet } from './SettingSheet';

interface PhoneNumberSheetProps {
  onClose(): void;
}

export function PhoneNumberSheet({ onClose }: PhoneNumberSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingSheet title={t('settings.phone.title')} onClose={onClose}>
      <PhoneNumberForm onClose={onClose} />
    </SettingSheet>
  );
}

function PhoneNumberForm({ onClose }: PhoneNumberSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveSetting = useSaveSetting(onClose);
  const [text, setText] = useState(useAppSelector(selectMaternityUnitPhone) ?? '');
  const [isInvalid, setIsInvalid] = useState(false);

  const savePhoneNumber = (): void => {
    const phoneNumber = text.trim() || null;
    if (phoneNumber !== null && parsePhoneNumber(phoneNumber) === null) {
      setIsInvalid(true);
      return;
    }
    saveSetting(preferencesChanged({ maternityUnitPhone: phoneNumber }));
  };

  return (
    <>
      <AppText>{t('settings.phone.hint')}</AppText>
      <FormField
        label={t('settings.phone.label')}
        error={isInvalid ? t('settings.phone.error') : null}
      >
        <TextBox
          label={t('settings.phone.label')}
          inputMode="tel"
          returnKeyType="done"
          isInvalid={isInvalid}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            setIsInvalid(false);
          }}
          onSubmitEditing={savePhoneNumber}
        />
      </FormField>
      <ActionButton label={t('common.save')} onPress={savePhoneNumber} />
    </>
  );
}
