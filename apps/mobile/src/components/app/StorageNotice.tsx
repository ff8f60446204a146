import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWarningAnnouncement } from '../../hooks/useWarningAnnouncement';
import { COLLECTION_NAMES, getCollection } from '../../store/persistence/collections';
import { selectStorageStatus } from '../../store/persistence/storageStatusSlice';
import {
  acknowledgeCorruption,
  loadStoredData,
  saveStoredData,
} from '../../store/persistence/storageThunks';
import { COMPACT_FONT_SCALE_LIMIT, createThemedStyles, spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';

/** A bar under the whole app that reports the most pressing storage problem. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { unreadableNames, corruptNames, hasWriteError } = useAppSelector(selectStorageStatus);

  if (hasWriteError) {
    return (
      <NoticeBar
        message={t('common.storage.writeFailed')}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(saveStoredData())}
      />
    );
  }
  if (unreadableNames.length > 0) {
    return (
      <NoticeBar
        message={t('common.storage.unreadable', { names: formatLabels(unreadableNames) })}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(loadStoredData())}
      />
    );
  }
  if (corruptNames.length > 0) {
    return (
      <NoticeBar
        message={t('common.storage.corrupt', { names: formatLabels(corruptNames) })}
        actionLabel={t('common.storage.acknowledge')}
        onAction={() => dispatch(acknowledgeCorruption())}
      />
    );
  }
  return null;
}

function formatLabels(names: string[]): string {
  const labels = COLLECTION_NAMES.filter((name) => names.includes(name)).map((name) =>
    getCollection(name).getLabel(),
  );
  return [...new Set(labels)].join(', ');
}

interface NoticeBarProps {
  message: string;
  actionLabel: string;
  onAction(): void;
}

function NoticeBar({ message, actionLabel, onAction }: NoticeBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useWarningAnnouncement(message);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      <AppText
        role="alert"
        variant="caption"
        color="warning"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.message}
      >
        {message}
      </AppText>
      <ActionButton label={actionLabel} variant="plain" isCompact onPress={onAction} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    backgroundColor: colors.warningSoft,
  },
  message: { flex: 1 },
}));
