import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWarningAnnouncement } from '../../../hooks/useWarningAnnouncement';
import { CallButton } from '../../help/CallButton';
import { ActionButton } from '../../ui/ActionButton';
import { InlineNotice } from '../../ui/InlineNotice';
import { ModalSheet } from '../../ui/ModalSheet';
import { SheetMessage } from '../../ui/SheetMessage';

interface KickAdviceSheetProps {
  kickCount: number;
  onAcknowledge(): void;
}

/** Only its own button closes it: a tap outside or a back press does not. */
export function KickAdviceSheet({ kickCount, onAcknowledge }: KickAdviceSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('track.kicks.adviceTitle');
  const message = t('track.kicks.adviceMessage', { count: kickCount });
  useWarningAnnouncement(message);
  return (
    <ModalSheet label={title} isDismissible={false} onClose={() => undefined}>
      <SheetMessage icon="phone-in-talk" tone="critical" title={title} message={message} />
      <InlineNotice
        tone="critical"
        icon="alert-circle-outline"
        message={t('track.kicks.adviceWarning')}
      />
      <CallButton />
      <ActionButton label={t('track.kicks.acknowledge')} variant="tonal" onPress={onAcknowledge} />
    </ModalSheet>
  );
}
