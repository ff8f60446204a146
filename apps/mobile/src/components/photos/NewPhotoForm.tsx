import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendarDate';
import { countCaptionCharacters, MAX_CAPTION_LENGTH, normalizeCaption } from '../../domain/photo';
import type { PickProblem } from '../../hooks/useAddPhotoFlow';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { PickedPhoto } from '../../services/photoServices';
import { selectCurrentDate } from '../../store/currentDateSlice';
import { selectIsOnline } from '../../store/photos/photoSelectors';
import { addPhoto } from '../../store/photos/photoThunks';
import { ActionButton } from '../ui/ActionButton';
import { DateField } from '../ui/DateField';
import { FieldError } from '../ui/FieldError';
import { FormField } from '../ui/FormField';
import { InlineNotice } from '../ui/InlineNotice';
import { SheetHeader } from '../ui/SheetHeader';
import { SheetMessage } from '../ui/SheetMessage';
import { showSnackbar } from '../ui/Snackbar';
import { TextBox } from '../ui/TextBox';
import { NewPhotoPreview } from './NewPhotoPreview';

interface NewPhotoFormProps {
  photo: PickedPhoto;
  /** Why the last attempt to change `photo` failed. */
  pickProblem: PickProblem | null;
  isConfirmingDiscard: boolean;
  onToggleDiscardQuestion(): void;
  onChangePhoto(): void;
  onDiscard(): void;
  onSaved(): void;
}

/** It also shows the discard question, so that the caption is still there if the user stays. */
export function NewPhotoForm({
  photo,
  pickProblem,
  isConfirmingDiscard,
  onToggleDiscardQuestion,
  onChangePhoto,
  onDiscard,
  onSaved,
}: NewPhotoFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const today = useAppSelector(selectCurrentDate);
  const isOnline = useAppSelector(selectIsOnline);
  const [captionText, setCaptionText] = useState('');
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  const takenAt = chosenDate ?? (photo.takenAt && photo.takenAt < today ? photo.takenAt : today);
  const dateError = takenAt > today ? t('photos.form.dateInFuture') : null;
  const captionError =
    countCaptionCharacters(captionText) > MAX_CAPTION_LENGTH
      ? t('photos.form.captionTooLong', { limit: MAX_CAPTION_LENGTH })
      : null;

  const savePhoto = async (): Promise<void> => {
    setSaveStatus('saving');
    const caption = normalizeCaption(captionText);
    try {
      await dispatch(addPhoto(photo.uri, { caption, takenAt, sizeBytes: photo.sizeBytes }));
    } catch {
      setSaveStatus('failed');
      return;
    }
    haptics.play('success');
    showSnackbar({ message: t('photos.form.saved') });
    onSaved();
  };

  if (isConfirmingDiscard) {
    return (
      <>
        <SheetMessage
          title={t('photos.form.discardTitle')}
          message={t('photos.form.discardBody')}
        />
        <ActionButton label={t('photos.form.keepEditing')} onPress={onToggleDiscardQuestion} />
        <ActionButton
          label={t('photos.form.discard')}
          variant="destructiveTonal"
          onPress={onDiscard}
        />
      </>
    );
  }
  return (
    <>
      <SheetHeader title={t('photos.form.title')} onClose={onToggleDiscardQuestion} />
      <NewPhotoPreview uri={photo.uri} takenAt={takenAt} onChangePhoto={onChangePhoto} />
      {pickProblem && <FieldError message={t(`photos.add.problems.${pickProblem}.body`)} />}
      <DateField
        label={t('photos.form.date')}
        value={takenAt}
        error={dateError}
        onChange={setChosenDate}
      />
      <FormField label={t('photos.form.caption')} error={captionError}>
        <TextBox
          label={t('photos.form.caption')}
          value={captionText}
          isInvalid={captionError !== null}
          returnKeyType="done"
          onChangeText={setCaptionText}
        />
      </FormField>
      {!isOnline && (
        <InlineNotice tone="warning" icon="cloud-off-outline" message={t('photos.form.offline')} />
      )}
      {saveStatus === 'failed' && <FieldError message={t('photos.form.saveFailed')} />}
      <ActionButton
        label={t('photos.form.save')}
        isDisabled={dateError !== null || captionError !== null}
        isBusy={saveStatus === 'saving'}
        onPress={savePhoto}
      />
    </>
  );
}
