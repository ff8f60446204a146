import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { parseRecoveryCode } from '../../domain/deviceIdentity';
import { validatePregnancyDate } from '../../domain/pregnancyDates';
import type { RestoredPregnancy } from '../../domain/restoredPregnancy';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { selectPhotoCount } from '../../store/photos/photoSelectors';
import { restoreBackup, type RestoreError } from '../../store/photos/restoreBackup';
import { startRestoredPregnancy } from '../../store/photos/startRestoredPregnancy';
import { selectCurrentPregnancy } from '../../store/pregnanciesSlice';
import { ActionButton } from '../ui/ActionButton';
import { FormField } from '../ui/FormField';
import { InlineNotice } from '../ui/InlineNotice';
import { SheetMessage } from '../ui/SheetMessage';
import { showSnackbar } from '../ui/Snackbar';
import { TextBox } from '../ui/TextBox';
import { RestoredPregnancyFields } from './RestoredPregnancyFields';

/** Before onboarding it also starts a pregnancy, which closes the screen in place of `onRestored`. */
export function RestoreForm({ onRestored }: { onRestored(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectCurrentDate);
  const needsPregnancy = useAppSelector((state) => selectCurrentPregnancy(state) === null);
  const hasPhotos = useAppSelector((state) => selectPhotoCount(state) > 0);
  const [codeText, setCodeText] = useState('');
  const [pregnancy, setPregnancy] = useState<RestoredPregnancy | null>(null);
  const [codeError, setCodeError] = useState<RestoreError | 'invalidCode' | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  const isDueDateTooLate =
    pregnancy !== null && validatePregnancyDate('due', pregnancy.dueDate, today) === 'dueTooLate';
  const isDueDateMissing = needsPregnancy && pregnancy === null;
  const getDueDateError = (): string | null => {
    if (isDueDateTooLate) {
      return t('common.dateErrors.dueTooLate');
    }
    return isDueDateMissing && hasSubmitted ? t('photos.restore.dueDateMissing') : null;
  };

  const submitForm = async (): Promise<void> => {
    const recoveryCode = parseRecoveryCode(codeText);
    setHasSubmitted(true);
    setCodeError(recoveryCode === null ? 'invalidCode' : null);
    if (recoveryCode === null || isDueDateMissing || isDueDateTooLate) {
      return;
    }
    Keyboard.dismiss();
    setIsBusy(true);
    const result = await dispatch(restoreBackup(recoveryCode));
    setIsBusy(false);
    if ('error' in result) {
      setCodeError(result.error);
    } else if (pregnancy) {
      dispatch(startRestoredPregnancy(pregnancy));
      showSnackbar({ message: t('photos.restore.started', { count: result.photoCount }) });
    } else {
      onRestored();
    }
  };

  return (
    <>
      <SheetMessage
        icon="cloud-download-outline"
        title={t('photos.restore.heading')}
        message={t('photos.restore.body')}
      />
      <FormField
        label={t('photos.code.title')}
        error={codeError && t(`photos.restore.errors.${codeError}`)}
      >
        <TextBox
          label={t('photos.code.title')}
          placeholder={t('photos.restore.placeholder')}
          value={codeText}
          isInvalid={codeError !== null}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(text) => {
            setCodeText(text);
            setCodeError(null);
          }}
        />
      </FormField>
      {needsPregnancy && (
        <RestoredPregnancyFields
          value={pregnancy}
          error={getDueDateError()}
          onChange={setPregnancy}
        />
      )}
      {hasPhotos && <InlineNotice message={t('photos.restore.merge')} />}
      <ActionButton label={t('photos.restore.submit')} isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
