import type { ReactElement, ReactNode } from 'react';

import { ModalSheet } from '../ui/ModalSheet';
import { SheetHeader } from '../ui/SheetHeader';

interface SettingSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A sheet that edits one setting. A stray tap outside it does not discard the input. */
export function SettingSheet({ title, onClose, children }: SettingSheetProps): ReactElement {
  return (
    <ModalSheet label={title} isDismissible={false} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      {children}
    </ModalSheet>
  );
}
