import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../ui/ActionButton';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetMessage } from '../ui/SheetMessage';

interface StopQuestionSheetProps {
  completedSteps: number;
  stepCount: number;
  onResume(): void;
  onStop(): void;
  onClose(): void;
}

export function StopQuestionSheet({
  completedSteps,
  stepCount,
  onResume,
  onStop,
  onClose,
}: StopQuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('exercise.stopQuestion.title');
  return (
    <ModalSheet label={title} onClose={onClose}>
      <SheetMessage
        title={title}
        message={t('exercise.stopQuestion.message', { count: completedSteps, total: stepCount })}
      />
      <ActionButton label={t('exercise.stopQuestion.resume')} icon="play" onPress={onResume} />
      <ActionButton
        label={t('exercise.stopQuestion.confirm')}
        variant="plain"
        isCompact
        onPress={onStop}
      />
    </ModalSheet>
  );
}
