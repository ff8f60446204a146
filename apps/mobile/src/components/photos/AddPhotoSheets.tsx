import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AddPhotoFlow } from '../../hooks/useAddPhotoFlow';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetHeader } from '../ui/SheetHeader';
import { NewPhotoForm } from './NewPhotoForm';
import { PickProblemSheet } from './PickProblemSheet';
import { SourceButtons } from './SourceButtons';

interface AddPhotoSheetsProps {
  flow: AddPhotoFlow;
  onSaved(): void;
}

/** The sheet for the current step of `flow`. */
export function AddPhotoSheets({ flow, onSaved }: AddPhotoSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { draft, problem, pickPhoto, close } = flow;

  if (draft) {
    const toggleDiscardQuestion = (): void => setIsConfirmingDiscard(!isConfirmingDiscard);
    const closeForm = (): void => {
      setIsConfirmingDiscard(false);
      close();
    };
    return (
      <ModalSheet
        key="form"
        label={t('photos.form.title')}
        isDismissible={false}
        onClose={toggleDiscardQuestion}
      >
        <NewPhotoForm
          photo={draft.photo}
          pickProblem={problem}
          isConfirmingDiscard={isConfirmingDiscard}
          onToggleDiscardQuestion={toggleDiscardQuestion}
          onChangePhoto={() => pickPhoto(draft.source)}
          onDiscard={closeForm}
          onSaved={() => {
            closeForm();
            onSaved();
          }}
        />
      </ModalSheet>
    );
  }
  if (problem) {
    return <PickProblemSheet problem={problem} onPick={pickPhoto} onClose={close} />;
  }
  return flow.isChoosingSource ? (
    <ModalSheet key="source" label={t('photos.add.title')} onClose={close}>
      <SheetHeader title={t('photos.add.title')} onClose={close} />
      <SourceButtons onPick={pickPhoto} />
    </ModalSheet>
  ) : null;
}
