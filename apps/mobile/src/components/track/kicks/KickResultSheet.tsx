import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasReachedTarget, type KickSession } from '../../../domain/kickSession';
import { getDurationMs } from '../../../domain/timeSpan';
import { formatRoundedDuration } from '../../../i18n/trackText';
import { ActionButton } from '../../ui/ActionButton';
import { ModalSheet } from '../../ui/ModalSheet';
import { SheetMessage } from '../../ui/SheetMessage';
import { KickCallNotice } from './KickCallNotice';

interface KickResultSheetProps {
  session: KickSession;
  onUndoLastKick(): void;
  onClose(): void;
}

/** Reports the count with a neutral icon: a tick would imply that the baby is well. */
export function KickResultSheet({
  session,
  onUndoLastKick,
  onClose,
}: KickResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const isTargetReached = hasReachedTarget(session);
  const title = t(isTargetReached ? 'track.kicks.reachedTitle' : 'track.kicks.finishedTitle');
  return (
    // An eleventh tap lands on the backdrop, and must not dismiss the advice.
    <ModalSheet label={title} isDismissible={false} onClose={onClose}>
      <SheetMessage
        icon="foot-print"
        title={title}
        message={t('track.kicks.savedMessage', {
          kicks: t('track.kicks.kickCount', { count: session.count }),
          duration: formatRoundedDuration(getDurationMs(session)),
        })}
      />
      <KickCallNotice />
      <ActionButton label={t('common.done')} onPress={onClose} />
      {isTargetReached && (
        <ActionButton
          label={t('track.kicks.undoLastKick')}
          variant="plain"
          isCompact
          onPress={onUndoLastKick}
        />
      )}
    </ModalSheet>
  );
}
