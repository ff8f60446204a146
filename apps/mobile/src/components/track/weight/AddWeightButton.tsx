import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLayoutNarrow } from '../../../hooks/useIsLayoutNarrow';
import { ActionButton } from '../../ui/ActionButton';
import { IconButton } from '../../ui/IconButton';

export function AddWeightButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const label = t('track.weight.addTitle');
  return useIsLayoutNarrow() ? (
    <IconButton icon="plus" label={label} variant="tonal" onPress={onPress} />
  ) : (
    <ActionButton
      label={t('track.add')}
      accessibilityLabel={label}
      icon="plus"
      isCompact
      onPress={onPress}
    />
  );
}
