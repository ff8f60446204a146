import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickProblem } from '../../hooks/useAddPhotoFlow';
import { useServices } from '../../hooks/useServices';
import type { PhotoSource } from '../../services/photoServices';
import { ActionButton } from '../ui/ActionButton';
import type { IconName } from '../ui/Icon';
import { ModalSheet } from '../ui/ModalSheet';
import { SheetMessage } from '../ui/SheetMessage';
import { showSnackbar } from '../ui/Snackbar';

const ICONS: Record<PickProblem, IconName> = {
  cameraDenied: 'camera-off-outline',
  libraryDenied: 'image-lock-outline',
  cameraUnavailable: 'camera-off-outline',
  unreadable: 'image-broken-variant',
  tooLarge: 'image-size-select-large',
};

interface PickProblemSheetProps {
  problem: PickProblem;
  onPick(source: PhotoSource): void;
  onClose(): void;
}

export function PickProblemSheet({
  problem,
  onPick,
  onClose,
}: PickProblemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const title = t(`photos.add.problems.${problem}.title`);
  const isDenied = problem === 'cameraDenied' || problem === 'libraryDenied';
  const nextSource = problem === 'libraryDenied' ? 'camera' : 'library';

  const openSettings = (): void => {
    onClose();
    links
      .openAppSettings()
      .catch(() => showSnackbar({ message: t('photos.add.settingsFailed'), icon: 'cog' }));
  };

  return (
    <ModalSheet label={title} onClose={onClose}>
      <SheetMessage
        icon={ICONS[problem]}
        tone={isDenied ? 'accent' : 'warning'}
        title={title}
        message={t(`photos.add.problems.${problem}.body`)}
      />
      {isDenied && <ActionButton label={t('photos.add.openSettings')} onPress={openSettings} />}
      <ActionButton
        label={t(`photos.add.${nextSource}`)}
        variant={isDenied ? 'tonal' : 'filled'}
        onPress={() => onPick(nextSource)}
      />
      <ActionButton label={t('common.cancel')} variant="plain" isCompact onPress={onClose} />
    </ModalSheet>
  );
}
